import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useUnits } from '../../context/UserScopeContext';
import { Text } from '../common/Text';
import { FACILITY_LABELS } from './accessibilityLabels';
import { describePositions } from './describeReport';
import { WaypointRow } from './WaypointRow';

export function FacilityList({
  facilities,
}: {
  facilities: Schemas['RouteFacility'][];
}): ReactElement {
  const units = useUnits();
  if (facilities.length === 0) {
    return (
      <Text variant="small" color="textMuted">
        No toilets, playgrounds, cafés or benches mapped nearby.
      </Text>
    );
  }
  return (
    <>
      {Object.entries(FACILITY_LABELS).map(([kind, { label, icon }]) => {
        const distancesM = facilities
          .filter(facility => facility.kind === kind)
          .map(({ distanceM }) => distanceM);
        return (
          distancesM.length > 0 && (
            <WaypointRow
              key={kind}
              icon={icon}
              color="accent"
              label={label}
              position={describePositions(distancesM, units)}
            />
          )
        );
      })}
    </>
  );
}
