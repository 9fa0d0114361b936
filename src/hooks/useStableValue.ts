import { useMemo } from 'react';

/** Returns the previous `value` for as long as `key` is unchanged. The default key is its JSON. */
export function useStableValue<Value>(value: Value, key: string = JSON.stringify(value)): Value {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- key stands for value.
  return useMemo(() => value, [key]);
}
