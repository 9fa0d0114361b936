import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { radius, spacing, touchTarget } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'accent', outline: 'accent' },
  link: { content: 'accent' },
  danger: { content: 'onDanger', fill: 'danger' },
  dangerLink: { content: 'danger' },
  inverse: { content: 'onInverse', fill: 'inverse' },
} satisfies Record<string, VariantColors>;

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const MIN_HEIGHTS = { small: touchTarget.standard, medium: 52, large: touchTarget.recording };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces the label for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, outline }: VariantColors = VARIANTS[variant];
  const isLink = !fill && !outline;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        { minHeight: isLink ? MIN_HEIGHTS.small : MIN_HEIGHTS[size] },
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlined, { borderColor: colors[outline] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text
        variant={isLink ? 'bodyStrong' : 'button'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
