import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

const EMAIL_OR_COORDINATE = /[^\s<>]+@[^\s<>/]+\.[a-z]{2,}|-?\d{1,3}\.\d{3,}/gi;

/** Driver errors carry row values and recipients in other properties, which are left out. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_OR_COORDINATE, '[redacted]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors as `logger.error({ error }, 'message')`. Never log request input. */
export function createLogger(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.logLevel, serializers: { error: serializeError } }, destination);
}
