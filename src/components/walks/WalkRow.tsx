import type { ReactElement } from 'react';
import { useUnits } from '../../context/UserScopeContext';
import type { ListedWalk } from '../../hooks/walks/useMyWalks';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatDistanceWithUnit, formatDuration, formatPace } from '../../utils/formatMeasurements';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TrackThumbnail } from '../map/TrackThumbnail';
import { UploadBadge } from '../uploads/UploadBadge';
import { formatWalkDate } from './describeWalk';
import { SharingBadges } from './SharingBadges';

const THUMBNAIL_SIZE = 88;

export function WalkRow({ walk, onPress }: { walk: ListedWalk; onPress(): void }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { distanceM, movingSeconds, upload } = walk;
  const isPosted = walk.visibility === 'public';
  const isPublished = walk.publishedRouteId !== null;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <TrackThumbnail track={walk} style={styles.thumbnail} />
      <Column isFlexible gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {walk.title}
        </Text>
        <Text variant="small" color="textMuted">
          {formatWalkDate(walk.startedAt)}
        </Text>
        <Text variant="small">
          <Text variant="smallStrong">{formatDistanceWithUnit(distanceM, units, 2)}</Text>
          {movingSeconds > 0 &&
            ` · ${formatDuration(movingSeconds)} · ${formatPace(movingSeconds, distanceM, units)}\u00A0min/${units}`}
        </Text>
        {(upload || isPosted || isPublished) && (
          <Row isWrapping gap="xs">
            {upload && <UploadBadge upload={upload} />}
            <SharingBadges isPublished={isPublished} isPosted={isPosted} />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

export function WalkRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton repeatCount={4}>
      <Row style={styles.row}>
        <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radius.input} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="85%" />
        </Column>
      </Row>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    ...getPanelStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.input,
  },
}));
