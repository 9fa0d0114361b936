import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
