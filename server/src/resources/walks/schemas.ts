import { z } from 'zod';
import { decodeTrack, measureTrackM } from '../../geometry/track.js';
import { limits } from '../../limits.js';
import {
  coordinateSchema,
  createPhotoIdsSchema,
  createTextSchema,
  difficultySchema,
  idSchema,
  surfaceSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { encodedTrackSchema, validateTrack } from '../../schemas/track.js';

const MAX_SECONDS = 2 ** 31 - 1;
const MAX_ELEVATION_GAIN_M = 1_000_000;
/** The phone measures before the polyline rounds each point to about a metre. */
const DISTANCE_TOLERANCE_RATIO = 0.25;

const attributeShape = {
  buggyFriendly: z.boolean().nullable(),
  stepFree: z.boolean().nullable(),
  surface: surfaceSchema.or(z.null()),
  difficulty: difficultySchema.or(z.null()),
};

export const timeOffsetsSchema = z
  .array(z.int().nullable())
  .meta({ description: 'Per point, seconds since startedAt. Empty when unknown.' });
export const altitudesSchema = z
  .array(z.number().nullable())
  .meta({ description: 'Per point. Empty when unknown.' });

/** A track before masking, with the ends that cropping removed. */
export const sourceTrackShape = {
  ...encodedTrackSchema.shape,
  uncroppedStart: coordinateSchema.or(z.null()).optional(),
  uncroppedEnd: coordinateSchema.or(z.null()).optional(),
};

const titleSchema = createTextSchema('Title', limits.walkTitle);

export const walkUpdateSchema = z
  .object({
    title: titleSchema,
    note: createTextSchema('Note', limits.walkNote).nullable(),
    photoIds: createPhotoIdsSchema(limits.walkPhotos),
    ...attributeShape,
  })
  .partial()
  .meta({ id: 'WalkUpdate' });
export type WalkUpdate = z.infer<typeof walkUpdateSchema>;

export const walkInputSchema = z
  .object({
    ...walkUpdateSchema.shape,
    ...sourceTrackShape,
    id: idSchema,
    title: titleSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    movingSeconds: z.int().min(0).max(MAX_SECONDS),
    distanceM: z
      .number()
      .min(limits.walkDistanceM.min, `A walk needs at least ${limits.walkDistanceM.min} m.`)
      .max(limits.walkDistanceM.max, `A walk can be up to ${limits.walkDistanceM.max / 1000} km.`),
    elevationGainM: z.int().min(0).max(MAX_ELEVATION_GAIN_M).nullish(),
    routeId: idSchema.nullish().meta({ description: 'The route that was followed.' }),
    timeOffsetsSeconds: timeOffsetsSchema.optional(),
    altitudesM: altitudesSchema.optional(),
  })
  .superRefine(validateTrack)
  .superRefine((walk, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const track = decodeTrack(walk);
    const pointCount = track.flat().length;
    if (Date.parse(walk.endedAt) < Date.parse(walk.startedAt)) {
      addIssue('endedAt', 'A walk can’t end before it starts.');
    }
    if (Math.abs(measureTrackM(track) / walk.distanceM - 1) > DISTANCE_TOLERANCE_RATIO) {
      addIssue('distanceM', 'The distance doesn’t match the track.');
    }
    for (const field of ['timeOffsetsSeconds', 'altitudesM'] as const) {
      if (walk[field]?.length && walk[field].length !== pointCount) {
        addIssue(field, `“${field}” needs one value for each point.`);
      }
    }
  })
  .meta({ id: 'WalkInput' });
export type WalkInput = z.infer<typeof walkInputSchema>;

const figureShape = {
  distanceM: z.number(),
  movingSeconds: z.int(),
  avgPaceSecPerKm: z.int().nullable(),
};

export const walkSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startedAt: timestampSchema,
    ...figureShape,
    ...encodedTrackSchema.shape,
    visibility: z.enum(['private', 'public']),
    publishedRouteId: idSchema.nullable(),
  })
  .meta({ id: 'WalkSummary' });
export type WalkSummary = z.infer<typeof walkSummarySchema>;

export const walkPageSchema = createPageSchema('WalkPage', walkSummarySchema);

export const walkSchema = z
  .object({
    ...walkSummarySchema.shape,
    ...attributeShape,
    isOwner: z.literal(true),
    ownerId: idSchema,
    status: z.literal('saved'),
    note: z.string().nullable(),
    endedAt: timestampSchema,
    elevationGainM: z.int().nullable(),
    routeId: idSchema.nullable(),
    photoIds: z.array(idSchema),
    photoUrls: z.array(z.string()),
    timeOffsetsSeconds: timeOffsetsSchema,
    altitudesM: altitudesSchema,
    uncroppedStart: coordinateSchema.or(z.null()),
    uncroppedEnd: coordinateSchema.or(z.null()),
    visibleTrack: encodedTrackSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Walk' });
export type Walk = z.infer<typeof walkSchema>;

export const maskedWalkSchema = z
  .object({
    isOwner: z.literal(false),
    id: idSchema,
    ownerId: idSchema,
    title: z.string(),
    ...figureShape,
    ...encodedTrackSchema.shape,
  })
  .meta({ id: 'MaskedWalk', description: 'Another user’s shared walk, with rounded figures.' });
export type MaskedWalk = z.infer<typeof maskedWalkSchema>;

export const walkTotalsSchema = z
  .object({ walkCount: z.int(), distanceM: z.number(), movingSeconds: z.number() })
  .meta({ id: 'WalkTotals' });
