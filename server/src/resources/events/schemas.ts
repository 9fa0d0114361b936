import { z } from 'zod';
import { limits } from '../../limits.js';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createPageSchema, timePageQuerySchema } from '../../schemas/pagination.js';
import { coordinateQuerySchema, createQueryNumberSchema } from '../../schemas/query.js';
import { routeSummarySchema } from '../routes/summary.js';
import { userSummarySchema } from '../users/userSummary.js';

const { eventCapacity, eventDurationMin, eventRadiusKm } = limits;

export const eventSummarySchema = z
  .object({
    id: idSchema,
    hostId: idSchema,
    title: z.string(),
    startsAt: timestampSchema,
    durationMin: z.int(),
    meetLat: latitudeSchema,
    meetLng: longitudeSchema,
    meetLabel: z.string(),
    capacity: z.int().nullable().meta({ description: 'Null is unlimited.' }),
    goingCount: z.int().meta({ description: 'Excludes the host.' }),
    status: z.enum(['scheduled', 'cancelled', 'finished']),
    isGoing: z.boolean(),
  })
  .meta({ id: 'EventSummary' });

export const eventSchema = z
  .object({
    ...eventSummarySchema.shape,
    description: z.string(),
    timeZone: z.string().meta({ description: 'The IANA time zone of the meeting point.' }),
    host: userSummarySchema,
    routeId: idSchema.nullable(),
    route: routeSummarySchema.or(z.null()),
    attendees: z.array(userSummarySchema).meta({ description: 'The first few to join.' }),
    hasBlockedAttendee: z.boolean().meta({ description: 'The viewer blocked an attendee.' }),
    isRemoved: z.boolean().meta({ description: 'The host removed the viewer.' }),
    shareUrl: z.string(),
  })
  .meta({ id: 'Event' });

export const eventPageSchema = createPageSchema('EventPage', eventSummarySchema);

export const nearbyEventsQuerySchema = z.object({
  ...coordinateQuerySchema.shape,
  radiusKm: createQueryNumberSchema(z.number().positive().max(eventRadiusKm.max)).default(
    eventRadiusKm.default,
  ),
  ...timePageQuerySchema.shape,
});

const eventFieldsSchema = z.object({
  title: createTextSchema('Title', limits.eventTitle),
  description: createTextSchema('Description', limits.eventDescription).optional(),
  startsAt: timestampSchema,
  durationMin: z
    .int(
      `An event lasts from ${eventDurationMin.min} minutes to ${eventDurationMin.max / 60} hours.`,
    )
    .min(eventDurationMin.min)
    .max(eventDurationMin.max),
  meetLat: latitudeSchema,
  meetLng: longitudeSchema,
  meetLabel: createTextSchema('Meeting point', limits.eventMeetLabel),
  routeId: idSchema.nullable().optional(),
  capacity: z
    .int(`Capacity is from ${eventCapacity.min} to ${eventCapacity.max}, or unlimited.`)
    .min(eventCapacity.min)
    .max(eventCapacity.max)
    .nullable()
    .optional(),
});

export const newEventSchema = eventFieldsSchema.extend({ id: idSchema }).meta({ id: 'NewEvent' });

export const eventUpdateSchema = eventFieldsSchema
  .partial()
  .refine(({ meetLat, meetLng }) => typeof meetLat === typeof meetLng, {
    path: ['meetLat'],
    error: 'A meeting point needs both a latitude and a longitude.',
  })
  .meta({ id: 'EventUpdate' });

export type Event = z.infer<typeof eventSchema>;
export type EventSummary = z.infer<typeof eventSummarySchema>;
export type NearbyEventsQuery = z.infer<typeof nearbyEventsQuerySchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
export type EventUpdate = z.infer<typeof eventUpdateSchema>;
