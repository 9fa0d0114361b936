import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibilityMarkers } from '../../components/accessibility/useAccessibilityMarkers';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Stack';
import { FloatingCard } from '../../components/record/FloatingCard';
import { LiveMap } from '../../components/record/LiveMap';
import { RecordingNotice } from '../../components/record/RecordingNotice';
import { RouteGuidance } from '../../components/record/RouteGuidance';
import { StartCard } from '../../components/record/StartCard';
import { StatusPills } from '../../components/record/StatusPills';
import { WalkControls } from '../../components/record/WalkControls';
import { WalkFigures } from '../../components/record/WalkFigures';
import { useFollowedRoute } from '../../hooks/recording/useFollowedRoute';
import { useMapFollowing } from '../../hooks/recording/useMapFollowing';
import { useRecorderState } from '../../hooks/recording/useRecorder';
import { useRecordingPermissions } from '../../hooks/recording/useRecordingPermissions';
import type { TabParameters } from '../../navigation/parameters';
import { spacing } from '../../styles/tokens';

/** On a shorter screen, full-size figures beneath a route's guidance would cover the map. */
const COMPACT_HEIGHT = 700;

type RecordScreenProps = BottomTabScreenProps<TabParameters, 'Record'>;

/** Renders on a user's action. Only the map and the figures inside it render on a fix. */
export function RecordScreen({ route, navigation }: RecordScreenProps): ReactElement {
  const headerTop = useSafeAreaInsets().top + spacing.md;
  const isShortScreen = useWindowDimensions().height < COMPACT_HEIGHT;
  const status = useRecorderState(state => state.status);
  const permissions = useRecordingPermissions();
  const clearRouteId = useCallback(
    () => navigation.setParams({ routeId: undefined }),
    [navigation],
  );
  const followedRoute = useFollowedRoute(route.params?.routeId, clearRouteId);
  const markers = useAccessibilityMarkers(followedRoute?.route?.accessibility);
  const [isFollowing, setIsFollowing] = useMapFollowing(status, followedRoute?.id);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <LiveMap
        guideTrack={followedRoute?.track}
        markers={markers}
        isFollowing={isFollowing}
        onUserMove={() => setIsFollowing(false)}
        padding={{ top: headerTop + headerHeight, bottom: cardHeight }}
      />
      <Column
        gap="sm"
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { marginTop: headerTop }]}
      >
        <StatusPills isLocationUsable={permissions && permissions.locationIssue === null} />
        {permissions && <RecordingNotice {...permissions} />}
      </Column>
      <View style={styles.mapControls}>
        {!isFollowing && status !== 'finished' && (
          <IconButton
            icon="crosshairs-gps"
            label="Centre the map on me"
            variant="floating"
            color="accent"
            onPress={() => setIsFollowing(true)}
          />
        )}
      </View>
      <View onLayout={event => setCardHeight(event.nativeEvent.layout.height)} style={styles.card}>
        {status === 'idle' ? (
          <StartCard
            locationIssue={permissions?.locationIssue ?? null}
            followedRoute={followedRoute}
          />
        ) : (
          <FloatingCard controls={<WalkControls />}>
            {followedRoute && <RouteGuidance followedRoute={followedRoute} />}
            <WalkFigures isCompact={isShortScreen && followedRoute !== null} />
          </FloatingCard>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  mapControls: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, padding: spacing.md, paddingTop: spacing.xs },
});
