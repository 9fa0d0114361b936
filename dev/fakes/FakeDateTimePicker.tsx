import { format, isValid, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { TextField } from '../../src/components/common/forms/TextField';
import type { DateTimePickerProps } from '../../src/services/pickers';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field, labelled "Date picker" or "Time picker", in place of the system's picker. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, PATTERNS[mode]));

  function changeText(nextText: string) {
    setText(nextText);
    const parsed = parse(nextText, PATTERNS[mode], value);
    if (nextText.length === PATTERNS[mode].length && isValid(parsed)) {
      if (mode === 'date') {
        parsed.setHours(value.getHours(), value.getMinutes());
      }
      onChange(parsed);
    }
  }

  return (
    <TextField
      label={mode === 'date' ? 'Date picker' : 'Time picker'}
      hint={PATTERNS[mode]}
      value={text}
      onChangeText={changeText}
    />
  );
}
