import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radius, spacing, touchTarget } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-outline',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Row style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={content} />
      <Column isFlexible style={styles.message}>
        <Text variant="small" color={content} role="alert" aria-live="polite">
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="smallStrong" color={content} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.input },
  message: { paddingVertical: 10 },
  action: {
    minHeight: touchTarget.standard,
    minWidth: touchTarget.standard,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
