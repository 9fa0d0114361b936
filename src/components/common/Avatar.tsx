import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  displayName: string;
  avatarUrl?: string | null;
  size?: number;
}

const FILL_COLORS: ColorName[] = ['avatarMint', 'avatarYellow', 'avatarPeach', 'avatarBlue'];

/** The same name always has the same colour. */
function getFillColor(displayName: string): ColorName {
  const checksum = Array.from(displayName).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return FILL_COLORS[checksum % FILL_COLORS.length] as ColorName;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ displayName, avatarUrl, size = 40 }: AvatarProps): ReactElement {
  const backgroundColor = useTheme().colors[getFillColor(displayName)];
  const circleStyle = [styles.circle, { width: size, height: size, backgroundColor }];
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

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
