import { z } from 'zod';
import { accessibilityReportSchema } from '../../accessibility/schemas.js';
import { limits } from '../../limits.js';
import {
  createPhotoIdsSchema,
  createTextSchema,
  difficultySchema,
  idSchema,
  surfaceSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { encodedTrackSchema } from '../../schemas/track.js';
import { reviewSchema } from '../reviews/schemas.js';
import { userSummarySchema } from '../users/userSummary.js';
import { routeSummarySchema } from './summary.js';

export const routeSchema = routeSummarySchema
  .extend({
    ...encodedTrackSchema.shape,
    isPartlyHidden: z.boolean(),
    elevationGainM: z.int().nullable(),
    accessibility: z.union([accessibilityReportSchema, z.null()]),
    tagCounts: z.record(z.string(), z.int()).meta({ description: 'Review count by ReviewTag.' }),
    photoUrls: z.array(z.string()).meta({ description: 'The owner’s photos.' }),
    photoIds: z.array(idSchema).optional().meta({ description: 'For the owner only.' }),
    reviewPhotoUrls: z.array(z.string()).meta({ description: 'From the newest reviews.' }),
    owner: userSummarySchema.or(z.null()).meta({ description: 'Null is “Former member”.' }),
    ownReview: reviewSchema.or(z.null()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Route' });

export const routeUpdateSchema = z
  .object({
    name: createTextSchema('Route name', limits.routeName),
    areaName: createTextSchema('Area', limits.areaName),
    difficulty: difficultySchema,
    surface: surfaceSchema,
    buggyFriendly: z.boolean(),
    stepFree: z.boolean(),
    photoIds: createPhotoIdsSchema(limits.walkPhotos),
  })
  .partial()
  .meta({ id: 'RouteUpdate' });

export type Route = z.infer<typeof routeSchema>;
export type RouteUpdate = z.infer<typeof routeUpdateSchema>;
