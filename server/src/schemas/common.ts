import { z } from 'zod';

const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const MIN_NONZERO_DEGREES = 1e-12;

interface LengthLimit {
  minLength?: number;
  maxLength: number;
}

/** Text exactly as sent, measured in code points. `label` starts each error message. */
export function createVerbatimTextSchema(
  label: string,
  { minLength = 0, maxLength }: LengthLimit,
  baseSchema = z.string(`${label} is required.`),
) {
  const tooShortMessage =
    minLength === 1 ? `${label} is required.` : `${label} needs at least ${minLength} characters.`;
  return baseSchema
    .refine(text => !UNSTORABLE_CHARACTER.test(text), `${label} has a character we can’t save.`)
    .refine(text => [...text].length >= minLength, tooShortMessage)
    .refine(text => [...text].length <= maxLength, `${label} can be up to ${maxLength} characters.`)
    .meta({ minLength, maxLength });
}

/** User-written text: trimmed and in NFC. Example: `createTextSchema('Title', limits.walkTitle)`. */
export function createTextSchema(label: string, limit: LengthLimit) {
  const baseSchema = z.string(`${label} is required.`).trim().normalize('NFC');
  return createVerbatimTextSchema(label, limit, baseSchema);
}

/** Lower-cased, as PostgreSQL returns it, so that IDs compare equal in JavaScript too. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL raises an underflow error for arithmetic on values very close to zero. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const coordinateSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Coordinate' });

function isSupportedTime(text: string): boolean {
  const year = new Date(text).getUTCFullYear();
  return year >= 1970 && year < 2200;
}

/** An ISO 8601 instant, converted to UTC: PostgreSQL refuses offsets above 15:59. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedTime, 'That date is out of range.')
  .overwrite(text => new Date(text).toISOString());

export const difficultySchema = z.enum(['easy', 'moderate', 'hard']).meta({ id: 'Difficulty' });
export const surfaceSchema = z.enum(['paved', 'gravel', 'grass', 'mixed']).meta({ id: 'Surface' });

export function createPhotoIdsSchema({ maxCount }: { maxCount: number }) {
  return z
    .array(idSchema)
    .max(maxCount, `Add up to ${maxCount} photos.`)
    .overwrite(photoIds => [...new Set(photoIds)]);
}
