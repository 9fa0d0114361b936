import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RouteOrSummary } from '../../api/routes';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { RetryBanner } from '../common/RetryBanner';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { ROUTE_TILE_HEIGHT, RouteTile } from '../routes/RouteTile';

export function SelectedRouteTile({ query }: { query: RouteOrSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: route, error, refetch } = query;
  if (route) {
    const openRoute = () => navigation.navigate('Route', { routeId: route.id });
    return <RouteTile route={route} onPress={openRoute} style={styles.floating} />;
  }
  if (error) {
    return <RetryBanner error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.floating}>
      <Skeleton>
        <SkeletonBlock height={ROUTE_TILE_HEIGHT} />
      </Skeleton>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  floating: { ...getFloatingStyle(colors), borderRadius: radius.card },
}));
