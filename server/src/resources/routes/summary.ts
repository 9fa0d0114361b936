import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { mappedObstaclesSchema } from '../../accessibility/schemas.js';
import type { Operand } from '../../database/compileOnce.js';
import {
  difficultySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  surfaceSchema,
} from '../../schemas/common.js';
import { encodedTrackSchema } from '../../schemas/track.js';

export const facilitySchema = z.enum(['playground', 'toilets', 'cafe']).meta({ id: 'Facility' });

export const routeSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    areaName: z.string(),
    startLat: latitudeSchema,
    startLng: longitudeSchema,
    distanceM: z.int().meta({ description: 'Rounded to 100 m, except for the owner.' }),
    difficulty: difficultySchema,
    surface: surfaceSchema,
    buggyFriendly: z.boolean().meta({ description: 'As set by the owner.' }),
    hasBuggyBadge: z.boolean().meta({ description: 'Set by the owner, or tagged in 3 reviews.' }),
    stepFree: z.boolean(),
    facilities: z.array(facilitySchema).meta({ description: 'From map data or review tags.' }),
    mappedObstacles: mappedObstaclesSchema,
    ratingAvg: z.number().meta({ description: '0 without reviews.' }),
    reviewCount: z.int(),
    isFavourite: z.boolean(),
    outline: encodedTrackSchema,
  })
  .meta({ id: 'RouteSummary' });

export type RouteSummary = z.infer<typeof routeSummarySchema>;

/** The summary of the calling query's `routes` row. The caller checks that the row is visible. */
export function selectRouteSummary(viewerId: Operand<string>): RawBuilder<RouteSummary> {
  return sql`json_build_object(
    'id', routes.id,
    'name', routes.name,
    'areaName', routes.area_name,
    'startLat', routes.start_lat,
    'startLng', routes.start_lng,
    'distanceM',
      CASE routes.owner_id WHEN ${viewerId} THEN routes.distance_m ELSE routes.shared_distance_m END,
    'difficulty', routes.difficulty,
    'surface', routes.surface,
    'buggyFriendly', routes.buggy_friendly,
    'hasBuggyBadge', routes.has_buggy_badge,
    'stepFree', routes.step_free,
    'facilities', routes.facilities,
    'mappedObstacles', routes.mapped_obstacles,
    'ratingAvg', routes.rating_avg,
    'reviewCount', routes.review_count,
    'isFavourite', EXISTS (
      SELECT FROM favourites AS own WHERE own.user_id = ${viewerId} AND own.route_id = routes.id),
    'outline', routes.outline)`;
}
