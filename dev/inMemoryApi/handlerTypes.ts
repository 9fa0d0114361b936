import type { ApiPath, HttpMethod, RequestBody, ResponseBody, Schemas } from '../../src/api/types';

export interface InMemoryRequest<Body = unknown, Path = Record<string, string>> {
  path: Path;
  query: URLSearchParams;
  /** Parsed JSON, or FormData for a multipart request. */
  body: Body;
  accessToken: string | null;
}

type PathParameters<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParameters<Rest>
  : unknown;

type Handler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: InMemoryRequest<RequestBody<Method, Path>, PathParameters<Path>>,
) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>;

type MethodHandlers<Method extends HttpMethod> = {
  [Path in ApiPath<Method> as `${Uppercase<Method>} ${Path}`]?: Handler<Method, Path>;
};

/** Handlers by operation, such as "GET /routes/{id}", typed by the generated API types. */
export type Handlers = MethodHandlers<'get'> &
  MethodHandlers<'post'> &
  MethodHandlers<'put'> &
  MethodHandlers<'patch'> &
  MethodHandlers<'delete'>;

export type OperationName = keyof Handlers;

/** Throw it from a handler to answer with an error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError'],
  ) {
    super(body.message);
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Refusal(404, { code: 'not_found', message: 'This is no longer available.' });
  }
  return value;
}
