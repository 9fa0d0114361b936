import { addDays, setHours, startOfDay } from 'date-fns';
import Joi from 'joi';
import type { EventDetail } from '../../api/eventCache';
import { limits } from '../../api/generated/limits';
import type { RouteSummary } from '../../api/routes';
import type { Schemas } from '../../api/types';
import { measureDistanceM, type Coordinate } from '../../utils/geometry';
import { createTextSchema } from '../../utils/validation';

const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_CAPACITY = 10;
/** The largest radius around a home that is masked on shared tracks. */
const HOME_WARNING_RADIUS_M = 300;

export interface EventFormValues {
  title: string;
  description: string;
  startsAt: string;
  durationMin: number;
  meetingPoint: Coordinate | null;
  meetLabel: string;
  route: RouteSummary | null;
  isCapacityLimited: boolean;
  capacity: string;
}

export function createDefaultValues(event: EventDetail | null, nowMs: number): EventFormValues {
  const defaultStart = setHours(startOfDay(addDays(nowMs, 1)), DEFAULT_START_HOUR);
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    startsAt: event?.startsAt ?? defaultStart.toISOString(),
    durationMin: event?.durationMin ?? DEFAULT_DURATION_MIN,
    meetingPoint: event && { lat: event.meetLat, lng: event.meetLng },
    meetLabel: event?.meetLabel ?? '',
    route: event?.route ?? null,
    isCapacityLimited: Boolean(event?.capacity),
    capacity: String(event?.capacity ?? Math.max(DEFAULT_CAPACITY, event?.goingCount ?? 0)),
  };
}

function createCapacitySchema(goingCount: number): Joi.StringSchema {
  const { min, max } = limits.eventCapacity;
  const rangeMessage = `Enter a number from ${min} to ${max}.`;
  return Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const capacity = Number(text);
      if (!Number.isInteger(capacity) || capacity < min || capacity > max) {
        return helpers.message({ custom: rangeMessage });
      }
      if (capacity < goingCount) {
        const custom = `${goingCount} people are going, so the capacity can’t be lower.`;
        return helpers.message({ custom });
      }
      return text;
    })
    .messages({ 'string.empty': rangeMessage });
}

export function createEventSchema(
  event: EventDetail | null,
  getTimeMs: () => number,
): Joi.ObjectSchema<EventFormValues> {
  return Joi.object<EventFormValues>({
    title: createTextSchema({ ...limits.eventTitle, requiredMessage: 'Give your event a title.' }),
    description: createTextSchema(limits.eventDescription),
    // An event in progress can still be edited, provided that its start is unchanged.
    startsAt: Joi.string().custom((startsAt: string, helpers) =>
      startsAt === event?.startsAt || Date.parse(startsAt) > getTimeMs()
        ? startsAt
        : helpers.message({ custom: 'Choose a start time in the future.' }),
    ),
    durationMin: Joi.number(),
    meetingPoint: Joi.object().messages({ 'object.base': 'Choose where to meet.' }),
    meetLabel: createTextSchema({
      ...limits.eventMeetLabel,
      requiredMessage: 'Name the spot, so that people can find you.',
    }),
    route: Joi.object().allow(null),
    isCapacityLimited: Joi.boolean(),
    capacity: Joi.when('isCapacityLimited', {
      is: true,
      then: createCapacitySchema(event?.goingCount ?? 0),
    }),
  });
}

export function toEventBody(values: EventFormValues): Omit<Schemas['NewEvent'], 'id'> {
  const { title, description, startsAt, durationMin, meetingPoint, meetLabel } = values;
  if (!meetingPoint) {
    throw new Error('values.meetingPoint is null; validate the form first');
  }
  return {
    title,
    description,
    startsAt,
    durationMin,
    meetLat: meetingPoint.lat,
    meetLng: meetingPoint.lng,
    meetLabel,
    routeId: values.route?.id ?? null,
    capacity: values.isCapacityLimited ? Number(values.capacity) : null,
  };
}

export function isNearHome(
  point: Coordinate,
  { homeLat, homeLng }: Schemas['CurrentUser'],
): boolean {
  return (
    homeLat !== null &&
    homeLng !== null &&
    measureDistanceM(point, { lat: homeLat, lng: homeLng }) <= HOME_WARNING_RADIUS_M
  );
}
