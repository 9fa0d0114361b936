import type { ReactElement } from 'react';
import { Text } from '../Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** A field's error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <Text variant="small" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
