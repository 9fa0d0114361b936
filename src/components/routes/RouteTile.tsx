import type { ReactElement } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import type { RouteSummary } from '../../api/routes';
import { useUnits } from '../../context/UserScopeContext';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatDistanceWithUnit } from '../../utils/formatMeasurements';
import { ConflictBadge } from '../accessibility/ConflictBadge';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TrackThumbnail } from '../map/TrackThumbnail';
import { AccessBadges } from './AccessBadges';
import { AverageRating } from './AverageRating';
import { listTerrainLabels } from './routeOptions';

export const ROUTE_TILE_HEIGHT = 108;
/** On a narrower screen, a thumbnail would wrap every line of the text. */
const MIN_WIDTH_FOR_THUMBNAIL = 340;

interface RouteTileProps {
  route: RouteSummary;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A route in one compact row. */
export function RouteTile({ route, onPress, style }: RouteTileProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL;
  const details = [
    formatDistanceWithUnit(route.distanceM, useUnits()),
    ...listTerrainLabels(route),
  ];
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, style]}>
      {hasThumbnail && <TrackThumbnail track={route.outline} style={styles.thumbnail} />}
      <Column isFlexible gap="xs" style={styles.body}>
        <Text variant="subheading" numberOfLines={2}>
          {route.name}
        </Text>
        <Row isWrapping style={styles.details}>
          <Text variant="small" color="textMuted">
            {details.join(' · ')}
          </Text>
          {route.reviewCount > 0 && <AverageRating route={route} isCompact />}
        </Row>
        <Row gap="xs" isWrapping>
          <AccessBadges route={route} />
          <ConflictBadge route={route} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    ...getPanelStyle(colors),
    flexDirection: 'row',
    minHeight: ROUTE_TILE_HEIGHT,
    overflow: 'hidden',
  },
  thumbnail: { width: '26%' },
  body: { justifyContent: 'center', padding: spacing.md },
  details: { rowGap: 0 },
}));
