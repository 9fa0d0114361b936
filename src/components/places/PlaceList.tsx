import type { ReactElement } from 'react';
import type { Place } from '../../api/places';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  town: 'city-variant-outline',
  suburb: 'home-group',
  neighbourhood: 'home-group',
  park: 'tree-outline',
  street: 'road-variant',
  address: 'home-outline',
  postcode: 'map-marker-outline',
};

interface PlaceListProps {
  places: Place[];
  onSelect(place: Place): void;
}

export function PlaceList({ places, onSelect }: PlaceListProps): ReactElement {
  return (
    <Panel isFlush role="group" aria-label="Places">
      {places.map(place => (
        <ListRow
          key={`${place.kind} ${place.label} ${place.lat}`}
          icon={PLACE_ICONS[place.kind]}
          label={place.name}
          description={place.context}
          accessory={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </Panel>
  );
}
