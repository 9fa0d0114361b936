import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { toSubstringPattern } from '../../database/expressions.js';
import { isRouteVisible } from '../../database/visibility.js';
import { limits } from '../../limits.js';
import { createTextSchema, difficultySchema, surfaceSchema } from '../../schemas/common.js';
import {
  createQueryListSchema,
  createQueryNumberSchema,
  queryBooleanSchema,
} from '../../schemas/query.js';
import { facilitySchema } from './summary.js';

const distanceLimitSchema = createQueryNumberSchema(z.int().min(0).max(limits.walkDistanceM.max));

export const routeFiltersSchema = z.object({
  q: createTextSchema('Search', limits.searchText).optional(),
  difficulty: createQueryListSchema(difficultySchema).optional(),
  surface: createQueryListSchema(surfaceSchema).optional(),
  buggy: queryBooleanSchema.optional(),
  stepFree: queryBooleanSchema.optional(),
  minDistanceM: distanceLimitSchema.optional(),
  maxDistanceM: distanceLimitSchema.optional(),
  facilities: createQueryListSchema(facilitySchema).optional(),
});

export type RouteFilters = z.infer<typeof routeFiltersSchema>;

/** Every word must occur in the name or the area name. Mirrors the routes.search_text column. */
function matchesSearchText(searchText: string): RawBuilder<boolean> {
  const words = searchText.replace(/[.'‘’]/g, '').split(/[\s,-]+/);
  const conditions = words.map(word => sql`routes.search_text LIKE ${toSubstringPattern(word)}`);
  return sql`${sql.join(conditions, sql` AND `)}`;
}

/** The SQL text is the same for every combination of filters, so that it can be prepared once. */
function matchesAttributes(filters: RouteFilters): RawBuilder<boolean> {
  const { difficulty = [], surface = [], facilities = [] } = filters;
  const { minDistanceM = 0, maxDistanceM = limits.walkDistanceM.max } = filters;
  return sql`
    routes.shared_distance_m BETWEEN ${minDistanceM} AND ${maxDistanceM}
    AND routes.difficulty = ANY (${difficulty.length > 0 ? difficulty : difficultySchema.options})
    AND routes.surface = ANY (${surface.length > 0 ? surface : surfaceSchema.options})
    AND (routes.has_buggy_badge OR NOT ${filters.buggy ?? false})
    AND (routes.step_free OR NOT ${filters.stepFree ?? false})
    AND routes.facilities @> ${facilities}`;
}

/** The `routes` row is visible to the viewer and passes every filter. */
export function matchesFilters(viewerId: string, filters: RouteFilters): RawBuilder<boolean> {
  // Given the separate conditions, the planner multiplies their selectivities, expects one row,
  // and sorts the whole area instead of reading the index in order. coalesce hides them from it.
  return sql`${isRouteVisible(viewerId)}
    AND coalesce(${matchesAttributes(filters)}, false)
    AND ${filters.q ? matchesSearchText(filters.q) : sql`true`}`;
}
