import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing, touchTarget } from '../../styles/tokens';
import type { ChoiceOption } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Segments are equal until enlarged text needs a second row. The 1% absorbs pixel rounding.
  const minWidth = `${100 / options.length - 1}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'accent' : 'textMuted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {
    ...getPanelStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sheet,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: touchTarget.standard, padding: 3 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sheet,
  },
  selectedPill: { backgroundColor: colors.accentSurface },
}));
