import { ApiError } from '../api/errors';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failure that repeating the upload cannot fix. The message is shown to the user. */
export class UploadRefusal extends Error {}

/** Returns null for a failure that is worth retrying. */
export function getRefusalReason(error: unknown): string | null {
  if (error instanceof UploadRefusal) {
    return error.message;
  }
  if (!(error instanceof ApiError)) {
    return null;
  }
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status) ? error.message : null;
}
