import { findNearestFeatureName } from '../../gazetteer/findNearestFeatureName.js';
import { findNearestLocality } from '../../gazetteer/findNearestLocality.js';
import { joinLabel, type Place } from '../../gazetteer/place.js';
import { searchPlaces } from '../../gazetteer/searchPlaces.js';
import { defineOperation } from '../../http/defineOperation.js';
import { coordinateQuerySchema } from '../../schemas/query.js';
import { geocodeQuerySchema, placeListSchema, reverseGeocodeSchema } from './schemas.js';

function toPlaceResponse({ name, context, kind, lat, lng }: Place) {
  return { label: joinLabel(name, context), name, context, kind, lat, lng };
}

const geocode = defineOperation({
  operationId: 'geocode',
  summary: 'Find towns, streets, addresses, parks and postcodes; lat and lng favour nearby ones',
  method: 'get',
  path: '/geocode',
  query: geocodeQuerySchema,
  response: placeListSchema,
  async handler({ database, query: { q, lat, lng } }) {
    const near = lat === undefined || lng === undefined ? null : { lat, lng };
    const places = await searchPlaces(database, q, near);
    return { items: places.map(toPlaceResponse), nextCursor: null };
  },
});

const reverseGeocode = defineOperation({
  operationId: 'reverseGeocode',
  summary: 'Name a position',
  method: 'get',
  path: '/geocode/reverse',
  query: coordinateQuerySchema,
  response: reverseGeocodeSchema,
  async handler({ database, query }) {
    const [locality, featureName] = await Promise.all([
      findNearestLocality(database, query),
      findNearestFeatureName(database, query),
    ]);
    const areaName = locality?.name ?? null;
    return { areaName, label: joinLabel(featureName, areaName) || null };
  },
});

export const geocodeOperations = [geocode, reverseGeocode];
