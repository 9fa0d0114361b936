import { z } from 'zod';
import { PLACE_KINDS } from '../../gazetteer/place.js';
import { limits } from '../../limits.js';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../schemas/common.js';
import { coordinateQuerySchema } from '../../schemas/query.js';

export const geocodeQuerySchema = coordinateQuerySchema
  .partial()
  .extend({ q: createTextSchema('Search', limits.searchText) });

export const placeSchema = z
  .object({
    label: z.string().meta({ description: 'The name followed by the context.' }),
    name: z.string(),
    context: z.string().meta({ description: 'A county, or a suburb and town. May be empty.' }),
    kind: z.enum(PLACE_KINDS),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .meta({ id: 'Place' });

export const placeListSchema = z.object({ items: z.array(placeSchema), nextCursor: z.null() });

export const reverseGeocodeSchema = z
  .object({
    areaName: z.string().nullable().meta({ description: 'The nearest town or suburb.' }),
    label: z.string().nullable().meta({ description: 'The street or park, and the area name.' }),
  })
  .meta({ id: 'ReverseGeocode' });
