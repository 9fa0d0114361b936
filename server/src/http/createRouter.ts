import express, { type RequestHandler, type Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { limits } from '../limits.js';
import { createAuthentication } from '../middleware/authentication.js';
import type { Operation } from './defineOperation.js';
import { createTooLargeError } from './errors.js';
import { sendJson } from './sendJson.js';

/** Observes each JSON response before it is sent. Tests check it against the schema. */
export type ResponseListener = (operation: Operation, body: unknown) => void;

function countParameters({ path }: Operation): number {
  return path.split(':').length - 1;
}

/** The parsers enforce the limits too, but answer only after the whole body has arrived. */
function limitContentLength({ multipartParser }: Operation): RequestHandler {
  const maxBytes = limits.requestBody.maxBytes + (multipartParser ? limits.photo.maxBytes : 0);
  return (request, _response, next) => {
    next(Number(request.headers['content-length']) > maxBytes ? createTooLargeError() : undefined);
  };
}

export function createRouter(
  operations: Operation[],
  dependencies: Dependencies,
  onResponse?: ResponseListener,
): Router {
  const router = express.Router();
  const authenticate = createAuthentication(dependencies);
  const parseJson = express.json({ limit: limits.requestBody.maxBytes });

  // A literal path such as /routes/pins must be registered before /routes/:id.
  for (const operation of operations.toSorted((a, b) => countParameters(a) - countParameters(b))) {
    const middleware: RequestHandler[] = operation.isPublic ? [] : [authenticate];
    if (operation.body) {
      middleware.push(limitContentLength(operation), operation.multipartParser ?? parseJson);
    }
    router[operation.method](operation.path, ...middleware, async (request, response) => {
      const body = await operation.execute(dependencies, request, response);
      if (operation.response) {
        onResponse?.(operation, body);
        sendJson(response.status(operation.status ?? 200), body);
      } else if (!operation.responseContentType) {
        response.status(204).end();
      }
    });
  }
  return router;
}
