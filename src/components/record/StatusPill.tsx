import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/palettes';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

export interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export function StatusPill({ label, icon, color }: StatusAppearance): ReactElement {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  pill: {
    ...getFloatingStyle(colors),
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
