import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  displayName: string;
  avatarUrl?: string | null;
  size?: number;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ displayName, avatarUrl, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const fill = displayName.length % 2 === 0 ? styles.turquoiseFill : styles.yellowFill;
  const circleStyle = [styles.circle, fill, { width: size, height: size }];
  const initials = (
    <Text
      variant="button"
      color="onPrimary"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(displayName)}
    </Text>
  );
  if (avatarUrl) {
    return <Photo url={avatarUrl} fallback={initials} style={circleStyle} />;
  }
  return (
    <View aria-hidden style={circleStyle}>
      {initials}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  turquoiseFill: { backgroundColor: colors.primary },
  yellowFill: { backgroundColor: colors.illustrationSun },
}));
