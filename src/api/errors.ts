import { isAxiosError } from 'axios';
import type { Schemas } from './types';

/** The server answered with an error status. Its message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No answer arrived. A write may still have been committed. */
export class NetworkError extends Error {
  constructor(reason: string) {
    super(`The request received no response: ${reason}`);
    this.name = 'NetworkError';
  }
}

/** A write to the phone's storage failed. */
export class StorageError extends Error {}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ApiError']> | undefined>(error)) {
    return error;
  }
  const { response } = error;
  // A body without our error code comes from a proxy or a captive portal, not from the API.
  if (typeof response?.data?.code !== 'string') {
    return new NetworkError(error.message);
  }
  const { code, message = UNEXPECTED_ERROR_MESSAGE, fields } = response.data;
  return new ApiError(response.status, code, message, fields);
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function isNotFoundError(error: unknown): boolean {
  return hasStatus(error, 404);
}

/** For a deletion, which has succeeded when its target is already gone. */
export function ignoreNotFoundError(error: unknown): void {
  if (!isNotFoundError(error)) {
    throw error;
  }
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof NetworkError;
}

/** The one place that turns an error into words for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof StorageError) {
    return 'That couldn’t be saved on your phone. Free up some storage and try again.';
  }
  return isNetworkError(error)
    ? 'Can’t reach Pramble. Check your connection and try again.'
    : UNEXPECTED_ERROR_MESSAGE;
}
