import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  typography,
  type TextVariant,
} from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typeStyle = typography[variant];
  const maxScale = Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / typeStyle.fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      // Unlike View, Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[typeStyle, { color: colors[color] }, isCentered && centeredStyle, style]}
      {...props}
    />
  );
}

const centeredStyle = { textAlign: 'center' } as const;
