import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Row } from './Stack';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value extends string, Selection> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Selection;
}

export function SingleChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value, Value | null> & { onChange(value: Value): void }): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function MultipleChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value, readonly Value[]> & { onChange(value: Value[]): void }): ReactElement {
  return (
    <Row isWrapping role="group" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={value.includes(option.value)}
          onPress={() => onChange(toggleItem(value, option.value))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { rowGap: 2 } });
