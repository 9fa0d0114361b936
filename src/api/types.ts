import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: object } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** Undefined for an operation without a body. */
export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body }
    ? Body extends { content: { 'multipart/form-data': unknown } }
      ? FormData
      : JsonContent<Body>
    : undefined;

export type RequestParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = RequestParameters<
  Method,
  Path
> &
  ([RequestBody<Method, Path>] extends [undefined]
    ? unknown
    : { body: RequestBody<Method, Path> }) & {
    signal?: AbortSignal;
    timeoutMs?: number;
  };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
