import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { FormTextField } from '../common/forms/FormTextField';
import { Column } from '../common/Stack';
import { SwitchRow } from '../common/SwitchRow';
import type { EventFormValues } from './eventForm';

export function CapacityFields({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { field } = useController({ control, name: 'isCapacityLimited' });
  const { min, max } = limits.eventCapacity;
  return (
    <Column gap="md">
      <SwitchRow
        icon="account-multiple-outline"
        label="Limit the numbers"
        description={field.value ? 'First come, first served' : 'Unlimited: anyone can join'}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <FormTextField
          control={control}
          name="capacity"
          label="Capacity"
          hint={`From ${min} to ${max} people, not counting you.`}
          inputMode="numeric"
        />
      )}
    </Column>
  );
}
