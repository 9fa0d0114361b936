import type { Schemas } from '../../src/api/types';
import type { Handlers } from './handlerTypes';

const STORED_PLACES: Omit<Schemas['Place'], 'label'>[] = [
  { kind: 'town', name: 'Newport', context: 'Wales', lat: 51.588, lng: -2.998 },
  { kind: 'town', name: 'Newport', context: 'Isle of Wight', lat: 50.701, lng: -1.291 },
  { kind: 'park', name: 'Belle Vue Park', context: 'Newport', lat: 51.579, lng: -3.002 },
];

export function createInMemoryPlaces() {
  const handlers: Handlers = {
    'GET /geocode': ({ query }) => {
      const text = query.get('q')?.toLowerCase() ?? '';
      const items = STORED_PLACES.filter(({ name }) => name.toLowerCase().startsWith(text)).map(
        place => ({ ...place, label: `${place.name}, ${place.context}` }),
      );
      return { items, nextCursor: null };
    },
    'GET /geocode/reverse': () => ({ areaName: 'Kluuvi', label: 'Kaisaniemen puisto, Kluuvi' }),
  };
  return { handlers };
}
