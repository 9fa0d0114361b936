import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing, touchTarget } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Without it, the chip is a label and not a control. */
  onPress?(): void;
  role?: 'checkbox' | 'radio' | 'button';
  accessibleName?: string;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
  role = 'checkbox',
  accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const iconName = icon ?? (isSelected ? 'check' : undefined);
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {iconName && <Icon name={iconName} size={18} color={color} />}
      {label !== '' && (
        <Text variant={isSelected ? 'smallStrong' : 'small'} color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minHeight: touchTarget.standard,
    minWidth: touchTarget.standard,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
