import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { limits } from '../../api/generated/limits';
import { useUnits } from '../../context/UserScopeContext';
import { useUploads } from '../../hooks/useUploads';
import { formatDistanceWithUnit } from '../../utils/formatMeasurements';
import { Banner } from '../common/Banner';
import { ConnectionBanner } from '../common/ConnectionBanner';

export const NO_ROUTES_MESSAGE = 'No routes match — clear filters or record your own.';

interface SearchNoticesProps {
  isRadiusExpanded: boolean;
  /** Applies to each notice. */
  style?: StyleProp<ViewStyle>;
}

export function SearchNotices({ isRadiusExpanded, style }: SearchNoticesProps): ReactElement {
  const navigation = useNavigation();
  // The route may have been removed, which leaves no other way to the draft.
  const refusedReviews = useUploads('review').filter(upload => upload.status === 'refused');
  const units = useUnits();
  const defaultRadius = formatDistanceWithUnit(limits.routeRadiusM.default, units, 0);
  const expandedRadius = formatDistanceWithUnit(limits.routeRadiusM.expanded, units, 0);
  return (
    <>
      <ConnectionBanner contentName="routes" style={style} />
      {refusedReviews.map(({ id, payload: { routeId, routeName } }) => (
        <Banner
          key={id}
          tone="danger"
          message={`Your review of ${routeName} wasn’t uploaded.`}
          action={{ label: 'View', onPress: () => navigation.navigate('Route', { routeId }) }}
          style={style}
        />
      ))}
      {isRadiusExpanded && (
        <Banner
          tone="accent"
          icon="map-marker-radius-outline"
          message={`Nothing within ${defaultRadius}, so we looked up to ${expandedRadius} away.`}
          style={style}
        />
      )}
    </>
  );
}
