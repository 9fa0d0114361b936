import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string().meta({ description: 'Shown to the user.' }),
    fields: z.record(z.string(), z.string()).optional().meta({ description: 'Message by field.' }),
  })
  .meta({ id: 'ApiError' });

/** A refusal. `message` and the values of `fields` are shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterMs: number) {
    const minutes = Math.ceil(retryAfterMs / 60_000);
    const delay = minutes > 1 ? `${minutes} minutes` : 'a minute';
    super(429, 'rate_limited', `Too many attempts. Please try again in ${delay}.`);
  }
}

/** Also for content that the viewer may not see, so that its existence is not revealed. */
export function createNotFoundError(subject: string): ApiError {
  return new ApiError(404, 'not_found', `This ${subject} is no longer available.`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** A client-generated ID that belongs to something else. */
export function createIdConflictError(): ApiError {
  return new ApiError(409, 'id_conflict', 'That could not be saved. Please create it again.');
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { [field]: message });
}

export function createTooLargeError(): ApiError {
  return new ApiError(413, 'too_large', 'That is too large to upload.');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

export function createUnavailableError(): ApiError {
  return new ApiError(503, 'unavailable', 'Pramble is busy. Please try again in a moment.');
}
