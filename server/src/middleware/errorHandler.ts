import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import {
  ApiError,
  createTooLargeError,
  RateLimitError,
  createUnavailableError,
} from '../http/errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
// Connection, rollback, resource and shutdown errors, and a write to a standby during failover.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)\w{3}$|^25006$/;
// Such as ECONNRESET, EAI_AGAIN and ENOSPC. Node's ERR_ codes are programming errors.
const SYSTEM_ERROR_CODE = /^E(?!RR_)[A-Z_]+$/;
// node-postgres gives these no code.
const TRANSIENT_MESSAGE = /Connection terminated|connection error|timeout exceeded/;

type UnknownError = Error & { code?: unknown; status?: unknown };

/** A failure of the database, the network or the disk, which a later retry may not meet. */
function isTransient(error: UnknownError): boolean {
  const code = String(error.code);
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    SYSTEM_ERROR_CODE.test(code) ||
    TRANSIENT_MESSAGE.test(error.message)
  );
}

function toApiError(error: UnknownError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser set `status` for malformed requests.
  if (error.status === 413) {
    return createTooLargeError();
  }
  if (typeof error.status === 'number' && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', 'That request could not be read.');
  }
  // The referenced row was deleted between the access check and the write.
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', 'That is no longer available.');
  }
  if (isTransient(error)) {
    return createUnavailableError();
  }
  return new ApiError(500, 'internal_error', 'Something went wrong. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, fields } = toApiError(error);
    if (status >= 500) {
      logger.error({ error, route: request.route?.path }, 'Request failed');
    }
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(Math.ceil(error.retryAfterMs / 1000)));
    }
    response.set('Cache-Control', 'no-store');
    response.status(status).type('json').json({ code, message, fields });
  };
}
