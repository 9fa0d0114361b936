import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
