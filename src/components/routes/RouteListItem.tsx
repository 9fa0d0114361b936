import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { RouteSummary } from '../../api/routes';
import { useUnits } from '../../context/UserScopeContext';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing, touchTarget } from '../../styles/tokens';
import { formatDistanceWithUnit, formatEstimatedTime } from '../../utils/formatMeasurements';
import type { Coordinate } from '../../utils/geometry';
import { formatDistanceAway } from '../../utils/routes';
import { ConflictBadge } from '../accessibility/ConflictBadge';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TrackThumbnail } from '../map/TrackThumbnail';
import { AccessBadges } from './AccessBadges';
import { FavouriteButton } from './FavouriteButton';
import { AverageRating } from './AverageRating';
import { FACILITY_OPTIONS, listTerrainLabels, selectOptions } from './routeOptions';

const THUMBNAIL_HEIGHT = 168;
const THUMBNAIL_PADDING = { top: 24 };
/** Larger badges would cover the track, so they move beneath the text. */
const MAX_OVERLAY_FONT_SCALE = 1.3;

interface RouteListItemProps {
  route: RouteSummary;
  origin: Coordinate | null;
}

export function RouteListItem({ route, origin }: RouteListItemProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const isOverlaid = useWindowDimensions().fontScale <= MAX_OVERLAY_FONT_SCALE;
  const details = [formatEstimatedTime(route.distanceM), ...listTerrainLabels(route)];
  return (
    <View testID="route-list-item" style={styles.item}>
      <Touchable onPress={() => navigation.navigate('Route', { routeId: route.id })}>
        <TrackThumbnail
          track={route.outline}
          padding={isOverlaid ? THUMBNAIL_PADDING : undefined}
          style={styles.thumbnail}
        />
        <Column gap="xs" style={styles.body}>
          <Row gap="md" style={styles.titleRow}>
            <Text variant="subheading" numberOfLines={2} style={styles.flexibleText}>
              {route.name}
            </Text>
            <AverageRating route={route} isCompact />
          </Row>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {route.areaName}
            {origin && ` · ${formatDistanceAway(route, origin, units)}`}
          </Text>
          <Row isWrapping style={styles.detailRow}>
            <Text variant="small" style={styles.shrinkingText}>
              <Text variant="bodyStrong">{formatDistanceWithUnit(route.distanceM, units)}</Text>
              {` · ${details.join(' · ')}`}
            </Text>
            <FacilityIcons route={route} />
          </Row>
        </Column>
        {/* Last in the tree, so that a screen reader starts with the name. */}
        <Row gap="xs" isWrapping style={isOverlaid ? styles.overlaidBadges : styles.badges}>
          <AccessBadges route={route} tone="solid" />
          <ConflictBadge route={route} />
        </Row>
      </Touchable>
      <FavouriteButton route={route} style={styles.favourite} />
    </View>
  );
}

function FacilityIcons({ route }: { route: RouteSummary }): ReactElement | null {
  const options = selectOptions(FACILITY_OPTIONS, route.facilities);
  return options.length === 0 ? null : (
    <Row accessible role="img" aria-label={options.map(option => option.label).join(', ')}>
      {options.map(({ icon }) => (
        <Icon key={icon} name={icon} size={18} color="accent" />
      ))}
    </Row>
  );
}

export function RouteListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton repeatCount={3}>
      <Panel isFlush>
        <SkeletonBlock height={THUMBNAIL_HEIGHT} borderRadius={0} />
        <Column gap="md" style={styles.body}>
          <SkeletonBlock width="62%" height={18} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="74%" height={14} />
        </Column>
      </Panel>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  item: { ...getPanelStyle(colors), overflow: 'hidden' },
  thumbnail: { height: THUMBNAIL_HEIGHT },
  body: { paddingHorizontal: 14, paddingVertical: spacing.md },
  titleRow: { alignItems: 'flex-start' },
  detailRow: { justifyContent: 'space-between', rowGap: spacing.xs },
  flexibleText: { flex: 1 },
  shrinkingText: { flexShrink: 1 },
  badges: { paddingHorizontal: 14, paddingBottom: spacing.md },
  overlaidBadges: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: touchTarget.standard + spacing.md,
  },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
