import { z } from 'zod';
import { limits } from '../../limits.js';
import {
  createPhotoIdsSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { encodedTrackSchema } from '../../schemas/track.js';
import { userSummarySchema } from '../users/userSummary.js';

const postedWalkSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    distanceM: z.int().meta({ description: 'Rounded to 100 m.' }),
    movingSeconds: z.int().meta({ description: 'Rounded to the minute.' }),
    avgPaceSecPerKm: z.int().nullable(),
    ...encodedTrackSchema.shape,
  })
  .meta({ id: 'PostedWalk' });
export type PostedWalk = z.infer<typeof postedWalkSchema>;

const postedRouteSchema = z
  .object({ id: idSchema, name: z.string(), distanceM: z.int(), ...encodedTrackSchema.shape })
  .meta({ id: 'PostedRoute' });

export const postSchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    author: userSummarySchema,
    walkId: idSchema.nullable(),
    walk: z.union([postedWalkSchema, z.null()]),
    route: z.union([postedRouteSchema, z.null()]),
    caption: z.string(),
    photoUrls: z.array(z.string()),
    areaName: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = createPageSchema('PostPage', postSchema);

export const newPostSchema = z
  .object({
    id: idSchema,
    caption: createTextSchema('Caption', limits.postCaption).default(''),
    walkId: idSchema.nullish(),
    routeId: idSchema.nullish(),
    photoIds: createPhotoIdsSchema(limits.postPhotos).default([]),
    lat: latitudeSchema.nullish().meta({
      description: 'With lng, locates a post without a walk or route. Only its locality is kept.',
    }),
    lng: longitudeSchema.nullish(),
  })
  .refine(({ walkId, routeId, photoIds }) => walkId || routeId || photoIds.length > 0, {
    path: ['photoIds'],
    message: 'Add a walk or a photo.',
  })
  .meta({ id: 'NewPost' });
export type NewPost = z.infer<typeof newPostSchema>;
