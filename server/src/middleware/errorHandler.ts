import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, RateLimitError } from '../http/errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes for connection, rollback, resource and shutdown errors; socket and disk errors.
const TRANSIENT_CODE = /^(08|40|53|57)\w{3}$|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOSPC|DQUOT)$/;
// node-postgres gives these no code.
const TRANSIENT_MESSAGE = /Connection terminated|connection error|timeout exceeded/;

function toApiError(error: Error & { code?: unknown; status?: unknown }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser set `status` for malformed requests.
  if (error.status === 413) {
    return new ApiError(413, 'too_large', 'That is too large to upload.');
  }
  if (typeof error.status === 'number' && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', 'That request could not be read.');
  }
  // The referenced row was deleted between the access check and the write.
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', 'That is no longer available.');
  }
  if (TRANSIENT_CODE.test(String(error.code)) || TRANSIENT_MESSAGE.test(error.message)) {
    return new ApiError(503, 'unavailable', 'Pramble is busy. Please try again in a moment.');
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
