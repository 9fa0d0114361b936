import type { Schemas } from '../../api/types';
import type { MapIconName } from '../../styles/map/mapAssets';

interface KindLabel {
  label: string;
  icon: MapIconName;
}

export const OBSTACLE_LABELS: Record<Schemas['ObstacleKind'], KindLabel> = {
  steps: { label: 'Steps', icon: 'stairs' },
  stile: { label: 'Stile', icon: 'fence' },
  kissingGate: { label: 'Kissing gate', icon: 'gate' },
  ford: { label: 'Ford', icon: 'waves' },
};

/** In order of display. */
export const FACILITY_LABELS: Record<Schemas['FacilityKind'], KindLabel> = {
  toilets: { label: 'Toilets', icon: 'human-male-female' },
  babyChanging: { label: 'Baby changing', icon: 'human-baby-changing-table' },
  playground: { label: 'Playground', icon: 'slide' },
  cafe: { label: 'Café', icon: 'coffee' },
  bench: { label: 'Benches', icon: 'bench-back' },
  parking: { label: 'Parking', icon: 'parking' },
};
