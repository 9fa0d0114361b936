import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Operands } from '../../database/compileOnce.js';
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

/** An absent filter becomes a value that accepts every route, so that the SQL text never varies. */
export function toFilterValues(viewerId: string, filters: RouteFilters) {
  return {
    viewerId,
    difficulties: filters.difficulty?.length ? filters.difficulty : difficultySchema.options,
    surfaces: filters.surface?.length ? filters.surface : surfaceSchema.options,
    facilities: filters.facilities ?? [],
    needsBuggyBadge: filters.buggy ?? false,
    needsStepFree: filters.stepFree ?? false,
    minDistanceM: filters.minDistanceM ?? 0,
    maxDistanceM: filters.maxDistanceM ?? limits.walkDistanceM.max,
  };
}

export type FilterValues = ReturnType<typeof toFilterValues>;

/** The `routes` row is visible to the viewer and passes every filter. */
export function matchesFilters(
  values: Operands<FilterValues>,
  searchText?: string,
): RawBuilder<boolean> {
  // Given the separate conditions, the planner multiplies their selectivities, expects one row,
  // and sorts the whole area instead of reading the index in order. coalesce hides them from it.
  return sql`${isRouteVisible(values.viewerId)}
    AND routes.shared_distance_m BETWEEN ${values.minDistanceM} AND ${values.maxDistanceM}
    AND coalesce(
      routes.difficulty = ANY (${values.difficulties})
      AND routes.surface = ANY (${values.surfaces})
      AND (routes.has_buggy_badge OR NOT ${values.needsBuggyBadge})
      AND (routes.step_free OR NOT ${values.needsStepFree})
      AND routes.facilities @> ${values.facilities}, false)
    AND ${searchText ? matchesSearchText(searchText) : sql`true`}`;
}
