import cors, { type CorsOptions } from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { createRouter, type ResponseListener } from './http/createRouter.js';
import { createNotFoundError } from './http/errors.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRequestLog } from './middleware/requestLog.js';
import { operations } from './resources/index.js';

export interface AppOptions {
  /** Phones need no CORS headers, so none are sent by default. */
  cors?: CorsOptions;
  onResponse?: ResponseListener;
}

export function createApp(dependencies: Dependencies, options: AppOptions = {}): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  // JSON responses are never stored by HTTP caches, so hashing them would be wasted.
  app.set('etag', false);
  app.use(createRequestLog(dependencies.logger));
  // No request is authorised by a cookie, so embedding a response gains another origin nothing.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (options.cors) {
    app.use(cors(options.cors));
  }
  app.use(createRouter(operations, dependencies, options.onResponse));
  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
