import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface PanelProps extends ViewProps {
  /** Removes the padding, for rows or pictures that reach the edge. */
  isFlush?: boolean;
}

export function Panel({ isFlush = false, style, ...props }: PanelProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, !isFlush && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  panel: { ...getPanelStyle(colors), overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
