import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { Operation } from './defineOperation.js';
import { errorSchema } from './errors.js';

function describeSuccess(operation: Operation): RouteConfig['responses'] {
  const description = 'Success';
  if (operation.response) {
    const content = { 'application/json': { schema: operation.response } };
    return { [operation.status ?? 200]: { description, content } };
  }
  if (operation.responseContentType) {
    const { responseContentType, noContentDescription } = operation;
    return {
      200: { description, content: { [responseContentType]: {} } },
      ...(noContentDescription && { 204: { description: noContentDescription } }),
    };
  }
  return { 204: { description } };
}

function describeOperation(operation: Operation): RouteConfig {
  const bodyType = operation.multipartParser ? 'multipart/form-data' : 'application/json';
  return {
    operationId: operation.operationId,
    summary: operation.summary,
    method: operation.method,
    path: operation.path.replace(/:(\w+)/g, '{$1}'),
    security: operation.isPublic ? [] : [{ accessToken: [] }],
    request: {
      params: operation.params,
      query: operation.query,
      body: operation.body && {
        required: true,
        content: { [bodyType]: { schema: operation.body } },
      },
    },
    responses: {
      ...describeSuccess(operation),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(operations: Operation[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  operations.forEach(operation => registry.registerPath(describeOperation(operation)));
  const generator = new OpenApiGeneratorV31(registry.definitions, {
    sortComponents: 'alphabetically',
  });
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pramble API', version: '1.0.0' },
  });
}
