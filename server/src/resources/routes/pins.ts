import { sql } from 'kysely';
import { z } from 'zod';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { idSchema, latitudeSchema, longitudeSchema } from '../../schemas/common.js';
import { createQueryNumberSchema } from '../../schemas/query.js';
import { matchesFilters, routeFiltersSchema, toFilterValues } from './filters.js';

const MAX_UNGROUPED_PIN_COUNT = 200;
const MAX_GRID_SIDE = 16;

export const pinSearchSchema = z
  .object({
    west: createQueryNumberSchema(longitudeSchema),
    south: createQueryNumberSchema(latitudeSchema),
    east: createQueryNumberSchema(longitudeSchema),
    north: createQueryNumberSchema(latitudeSchema),
    ...routeFiltersSchema.shape,
  })
  .refine(({ west, south, east, north }) => west <= east && south <= north, {
    path: ['west'],
    error: 'That map area is not valid.',
  });

const routePinSchema = z
  .object({
    id: idSchema.meta({ description: 'For a group, the ID of one of its routes.' }),
    lat: latitudeSchema,
    lng: longitudeSchema,
    count: z.int().meta({ description: 'Above 1, the pin stands for a group of routes.' }),
    hasBuggyBadge: z.boolean(),
  })
  .meta({ id: 'RoutePin' });

export const routePinsSchema = z
  .object({ items: z.array(routePinSchema) })
  .meta({ id: 'RoutePins' });

type PinSearch = z.infer<typeof pinSearchSchema>;
type RoutePin = z.infer<typeof routePinSchema>;

/** A power of two, so that groups stay in place while the map pans. */
function getCellSizeDegrees(spanDegrees: number): number {
  const minCellSizeDegrees = 0.00001;
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees / MAX_GRID_SIDE, minCellSizeDegrees)));
}

/** Accounts for every match in the area: one pin each, or one per grid cell when there are many. */
export async function listRoutePins(
  { database, viewerId }: ViewerContext,
  search: PinSearch,
): Promise<RoutePin[]> {
  const { west, south, east, north } = search;
  const matches = database
    .selectFrom('routes')
    .where(
      sql<boolean>`routes.start_position <@ (SELECT
        box(project_to_mercator(${south}, ${west}), project_to_mercator(${north}, ${east})))`,
    )
    .where(matchesFilters(toFilterValues(viewerId, search), search.q));

  const pins = await matches
    .select(['id', 'startLat as lat', 'startLng as lng', sql.lit(1).as('count'), 'hasBuggyBadge'])
    .limit(sql.lit(MAX_UNGROUPED_PIN_COUNT + 1))
    .modifyEnd(search.q ? sql`` : asPreparedStatement)
    .execute();
  if (pins.length <= MAX_UNGROUPED_PIN_COUNT) {
    return pins;
  }
  return matches
    .select([
      sql<string>`(array_agg(id))[1]`.as('id'),
      sql<number>`round(avg(start_lat)::numeric, 5)::float8`.as('lat'),
      sql<number>`round(avg(start_lng)::numeric, 5)::float8`.as('lng'),
      sql<number>`count(*)::integer`.as('count'),
      sql<boolean>`bool_and(has_buggy_badge)`.as('hasBuggyBadge'),
    ])
    .groupBy(sql`floor(start_lat / ${getCellSizeDegrees(north - south)})`)
    .groupBy(sql`floor(start_lng / ${getCellSizeDegrees(east - west)})`)
    .execute();
}
