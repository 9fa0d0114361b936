import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface FloatingCardProps {
  /** Scrolls when large text makes it taller than the screen. */
  children: ReactNode;
  controls: ReactNode;
}

export function FloatingCard({ children, controls }: FloatingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {controls}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    ...getFloatingStyle(colors),
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: spacing.xs },
}));
