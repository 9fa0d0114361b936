import type { ReactElement } from 'react';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';

interface ModeButtonProps {
  targetMode: 'list' | 'map';
  onPress(): void;
}

export function ModeButton({ targetMode, onPress }: ModeButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Button
      variant="inverse"
      size="small"
      label={targetMode === 'map' ? 'Map' : 'List'}
      icon={targetMode === 'map' ? 'map-outline' : 'format-list-bulleted'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
