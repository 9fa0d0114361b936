import type Joi from 'joi';

/** Returns null for text that is absent, truncated, or does not match the schema. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: Joi.Schema<Value>,
): Value | null {
  if (text === null) {
    return null;
  }
  try {
    const result = schema.validate(JSON.parse(text));
    return result.error ? null : result.value;
  } catch {
    return null;
  }
}
