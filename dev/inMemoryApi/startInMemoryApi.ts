import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createUnauthorizedRefusal } from './accounts';
import {
  Refusal,
  requireFound,
  type Handlers,
  type InMemoryRequest,
  type OperationName,
} from './handlerTypes';
import { attachInMemoryRealtime, type InMemoryRealtime } from './realtime';
import { createInMemoryResources } from './resources';

/** "lostResponse" runs the handler first; "lostRequest" does not. */
export type ScriptedFailure = Refusal | 'lostRequest' | 'lostResponse';

export interface InMemoryApi extends ReturnType<typeof createInMemoryResources> {
  url: string;
  realtime: InMemoryRealtime;
  /** Assign to an entry to replace it for one test. */
  handlers: Handlers;
  listRequests(operation: OperationName): InMemoryRequest[];
  /** Each call queues one failure for the operation's next request. */
  failNext(operation: OperationName, failure: ScriptedFailure): void;
  close(): Promise<void>;
}

function matchOperation(handlers: Handlers, requestLine: string) {
  const operations = Object.keys(handlers) as OperationName[];
  // "/routes/pins" takes precedence over "/routes/{id}".
  operations.sort((first, second) => Number(first.includes('{')) - Number(second.includes('{')));
  for (const operation of operations) {
    const match = requestLine.match(`^${operation.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (match) {
      return { operation, path: { ...match.groups } };
    }
  }
  return undefined;
}

async function readBody(request: IncomingMessage): Promise<unknown> {
  const contentType = request.headers['content-type'] ?? '';
  const content = await buffer(request);
  if (contentType.startsWith('multipart/')) {
    const headers = { 'content-type': contentType };
    return new Response(new Uint8Array(content), { headers }).formData();
  }
  return content.length > 0 ? JSON.parse(content.toString()) : undefined;
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export async function startInMemoryApi(): Promise<InMemoryApi> {
  const resources = createInMemoryResources();
  const handlers: Handlers = Object.assign(
    {},
    ...Object.values(resources).map(resource => resource.handlers),
  );
  const requests: (InMemoryRequest & { operation: OperationName })[] = [];
  const failures = new Map<OperationName, ScriptedFailure[]>();

  async function handleRequest(httpRequest: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams: query } = new URL(httpRequest.url ?? '', 'http://localhost');
    const { operation, path } = requireFound(
      matchOperation(handlers, `${httpRequest.method} ${pathname}`),
    );
    const accessToken = httpRequest.headers.authorization?.replace('Bearer ', '') ?? null;
    const request = { operation, path, query, accessToken, body: await readBody(httpRequest) };
    requests.push(request);

    const failure = failures.get(operation)?.shift();
    if (failure instanceof Refusal) {
      throw failure;
    }
    if (!pathname.startsWith('/auth/') && !resources.accounts.accessTokens.has(accessToken ?? '')) {
      throw createUnauthorizedRefusal();
    }
    const handler = handlers[operation] as (request: InMemoryRequest) => unknown;
    const body = failure === 'lostRequest' ? undefined : await handler(request);
    if (failure) {
      response.destroy();
    } else {
      sendJson(response, body === undefined ? 204 : 200, body);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error =>
      error instanceof Refusal
        ? sendJson(response, error.status, error.body)
        : sendJson(response, 500, { code: 'internal_error', message: String(error) }),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const realtime = attachInMemoryRealtime(server, resources.accounts);

  return {
    ...resources,
    handlers,
    realtime,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listRequests: operation => requests.filter(request => request.operation === operation),
    failNext: (operation, failure) =>
      void failures.set(operation, [...(failures.get(operation) ?? []), failure]),
    async close() {
      void realtime.server.close();
      server.close();
      server.closeAllConnections();
    },
  };
}
