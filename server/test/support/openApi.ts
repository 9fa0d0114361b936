/** Reads the committed openapi.json, so that tests cover each operation that clients are given. */
import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { z } from 'zod';

const documentText = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
const { paths, components } = JSON.parse(documentText);

function resolveReferences(node) {
  if (typeof node !== 'object' || node === null) {
    return node;
  }
  if (node.$ref) {
    return resolveReferences(components.schemas[node.$ref.split('/').at(-1)]);
  }
  return Array.isArray(node)
    ? node.map(resolveReferences)
    : Object.fromEntries(Object.entries(node).map(([key, item]) => [key, resolveReferences(item)]));
}

export const apiOperations = Object.entries(resolveReferences(paths)).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

export function getOperation(operationId: string) {
  return apiOperations.find(operation => operation.operationId === operationId);
}

/** An array repeats the parameter. URLSearchParams also accepts unpaired surrogates. */
function encodeQuery(query: object): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return String(
    new URLSearchParams(
      entries.flatMap(([name, value]) => [value].flat().map(item => [name, item])),
    ),
  );
}

function attachForm(request, body: object) {
  for (const [name, value] of Object.entries(body)) {
    if (Buffer.isBuffer(value)) {
      request.attach(name, value, 'photo.jpg');
    } else if (value !== undefined) {
      request.field(name, String(value));
    }
  }
  return request;
}

export function sendOperation(api, operationId: string, { params = {}, query = {}, body } = {}) {
  const { method, path, requestBody } = getOperation(operationId);
  // An empty segment would address another operation.
  const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed() || ' '),
  );
  const request = api[method](`${pathname}?${encodeQuery(query)}`);
  return requestBody?.content['multipart/form-data']
    ? attachForm(request, body ?? {})
    : request.send(body);
}

const responseSchemas = new Map();

/** The status and content type are documented, and a JSON body matches its schema. */
export function expectDocumentedResponse(operationId: string, { status, type, body }) {
  const { responses } = getOperation(operationId);
  const documented = status >= 400 ? responses.default : responses[status];
  expect(documented, `Status ${status} of ${operationId}`).toBeDefined();
  expect(Object.keys(documented.content ?? { '': null })).toContain(type);

  if (type === 'application/json') {
    const { schema } = documented.content[type];
    if (!responseSchemas.has(schema)) {
      responseSchemas.set(schema, z.fromJSONSchema(schema));
    }
    expect(responseSchemas.get(schema).safeParse(body).error?.issues).toBeUndefined();
  }
}
