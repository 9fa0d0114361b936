import { z } from 'zod';
import { mappedObstaclesSchema } from '../../accessibility/schemas.js';
import { limits } from '../../limits.js';
import {
  createPhotoIdsSchema,
  createTextSchema,
  difficultySchema,
  idSchema,
  surfaceSchema,
} from '../../schemas/common.js';
import { encodedTrackSchema, validateTrack } from '../../schemas/track.js';
import { sourceTrackShape } from '../walks/schemas.js';

const publicEndsShape = {
  isStartPublic: z.boolean().default(false),
  isEndPublic: z.boolean().default(false),
};

export const routeInputSchema = z
  .object({
    id: idSchema,
    sourceWalkId: idSchema,
    name: createTextSchema('Name', limits.routeName),
    areaName: createTextSchema('Area', limits.areaName)
      .optional()
      .meta({ description: 'Defaults to the locality nearest to the visible start.' }),
    buggyFriendly: z.boolean('Say whether the route is buggy-friendly.'),
    stepFree: z.boolean('Say whether the route is step-free.'),
    surface: surfaceSchema,
    difficulty: difficultySchema,
    photoIds: createPhotoIdsSchema(limits.walkPhotos).default([]),
    ...publicEndsShape,
  })
  .meta({ id: 'RouteInput' });
export type RouteInput = z.infer<typeof routeInputSchema>;

/** Takes a track and not a walk's ID, because Save walk previews before it uploads. */
export const routePreviewInputSchema = z
  .object({ ...sourceTrackShape, ...publicEndsShape })
  .superRefine(validateTrack)
  .meta({ id: 'PublishPreviewInput' });

const visibleRouteShape = { ...encodedTrackSchema.shape, isPartlyHidden: z.boolean() };

export const routePreviewSchema = z
  .object({ ...visibleRouteShape, mappedObstacles: mappedObstaclesSchema })
  .meta({ id: 'PublishPreview' });

export const publishedRouteSchema = z
  .object({ id: idSchema, areaName: z.string(), distanceM: z.int(), ...visibleRouteShape })
  .meta({ id: 'PublishedRoute' });
export type PublishedRoute = z.infer<typeof publishedRouteSchema>;
