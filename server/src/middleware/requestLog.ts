import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL: query strings and tile paths contain locations. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const { method, route } = request;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method, route: route?.path, status: response.statusCode, durationMs },
        'Request',
      );
    });
    next();
  };
}
