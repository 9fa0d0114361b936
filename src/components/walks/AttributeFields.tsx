import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import type { WalkAttributes } from '../../utils/walkContent';
import { SingleChoiceChips } from '../common/ChipGroup';
import { FieldMessage } from '../common/forms/FieldMessage';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { DIFFICULTY_OPTIONS, SURFACE_OPTIONS } from '../routes/routeOptions';

const SECTION_TITLE = 'What was it like?';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface AttributeFieldProps {
  name: keyof WalkAttributes;
  label: string;
  options: readonly { value: string | boolean; label: string }[];
}

/** Pressing the selected chip clears the answer. */
function AttributeField({ name, label, options }: AttributeFieldProps): ReactElement {
  const { field, fieldState } = useController<WalkAttributes>({ name });

  function selectOption(optionLabel: string) {
    const value = options.find(option => option.label === optionLabel)?.value;
    field.onChange(value === field.value ? null : value);
  }

  return (
    <Column>
      <Text variant="smallStrong">{label}</Text>
      <SingleChoiceChips
        label={label}
        options={options.map(option => ({ value: option.label, label: option.label }))}
        value={options.find(option => option.value === field.value)?.label ?? null}
        onChange={selectOption}
      />
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

export function AttributeFields(): ReactElement {
  return (
    <Section title={SECTION_TITLE}>
      <AttributeField name="buggyFriendly" label="Buggy-friendly" options={YES_NO_OPTIONS} />
      <AttributeField name="stepFree" label="Step-free" options={YES_NO_OPTIONS} />
      <AttributeField name="surface" label="Surface" options={SURFACE_OPTIONS} />
      <AttributeField name="difficulty" label="Difficulty" options={DIFFICULTY_OPTIONS} />
    </Section>
  );
}

/** For the footer: chips cannot take focus, so their errors may be out of view. */
export function AttributeErrorSummary(): ReactElement | null {
  const { errors } = useFormState<WalkAttributes>();
  const hasError = errors.buggyFriendly || errors.stepFree || errors.surface || errors.difficulty;
  return hasError ? <FieldMessage error={`To publish, answer “${SECTION_TITLE}”`} /> : null;
}
