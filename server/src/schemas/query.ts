/** Query strings carry only text. These wrappers convert it and document the converted type. */
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './common.js';

/** Unlike z.coerce.number(), refuses an empty value, which would become 0. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

/** Accepts `name=a,b` and `name=a&name=b`. */
export function createQueryListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.preprocess(
    value => (typeof value === 'string' ? value.split(',').filter(Boolean) : value),
    z.array(itemSchema),
  );
}

export const queryBooleanSchema = z.stringbool().meta({ type: 'boolean' });

export const coordinateQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
