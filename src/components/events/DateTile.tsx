import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from '../common/Text';
import { TONE_COLORS } from '../common/tones';

export const DATE_TILE_SIZE = 54;

interface DateTileProps {
  startsAt: string;
  isMuted: boolean;
}

/** Decorative: the text or label beside it carries the full date. */
export function DateTile({ startsAt, isMuted }: DateTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[isMuted ? 'neutral' : 'accent'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Text variant="captionStrong" color={content}>
        {format(startsAt, 'EEE').toUpperCase()}
      </Text>
      <Text variant="heading" color={content}>
        {format(startsAt, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radius.input,
  },
});
