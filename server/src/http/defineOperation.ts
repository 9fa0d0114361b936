import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { getSession } from '../middleware/authentication.js';
import { createPhotoUrlSigner, type SignPhotoUrl } from '../resources/media/photoUrls.js';
import { parseInput } from './parseInput.js';
import type { SerializedJson } from './serializedJson.js';

type OptionalSchema = z.ZodType | undefined;
type OptionalObjectSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type JsonResult<Value> = Value | SerializedJson<Value>;
type HandlerResult<Schema> = Promise<
  Schema extends z.ZodType ? JsonResult<z.output<Schema>> : unknown
>;

interface Contract<Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete' | 'head';
  /** Express syntax: `/routes/:id`. */
  path: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without `response` or `responseContentType`, the operation answers 204. */
  response?: Result;
  /** Defaults to 200. */
  status?: 201;
  /** For a body other than JSON, which the handler writes to `httpResponse` itself. */
  responseContentType?: string;
  /** With `responseContentType`: when the handler answers 204 instead. */
  noContentDescription?: string;
  /** Parses a multipart body in place of the JSON parser, after authentication. */
  multipartParser?: RequestHandler;
}

export interface Viewer {
  viewerId: string;
  sessionId: string;
  signPhotoUrl: SignPhotoUrl;
}

/** What a service needs from an authenticated request. Every handler's argument satisfies it. */
export type ViewerContext = Dependencies & Viewer;

interface RequestContext<Params, Query, Body> extends Dependencies {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  httpRequest: Request;
  httpResponse: Response;
}

type AnyContract = Contract<
  OptionalObjectSchema,
  OptionalObjectSchema,
  OptionalSchema,
  OptionalSchema
>;

export interface Operation extends AnyContract {
  isPublic: boolean;
  execute(dependencies: Dependencies, request: Request, response: Response): Promise<unknown>;
}

function parseOptional<Schema extends OptionalSchema>(schema: Schema | undefined, input: unknown) {
  return (schema && parseInput(schema, input)) as Parsed<Schema>;
}

/** Declares an operation that needs no access token. */
export function definePublicOperation<
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>({
  handler,
  ...contract
}: Contract<Params, Query, Body, Result> & {
  handler(context: RequestContext<Params, Query, Body>): HandlerResult<NoInfer<Result>>;
}): Operation {
  return {
    ...contract,
    isPublic: true,
    execute: (dependencies, httpRequest, httpResponse) =>
      handler({
        ...dependencies,
        params: parseOptional(contract.params, httpRequest.params),
        query: parseOptional(contract.query, httpRequest.query),
        body: parseOptional(contract.body, httpRequest.body ?? {}),
        httpRequest,
        httpResponse,
      }),
  };
}

/** Declares an authenticated operation once, for routing, validation and openapi.json. */
export function defineOperation<
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>({
  handler,
  ...contract
}: Contract<Params, Query, Body, Result> & {
  handler(context: RequestContext<Params, Query, Body> & Viewer): HandlerResult<NoInfer<Result>>;
}): Operation {
  const operation = definePublicOperation({
    ...contract,
    handler(context) {
      const { userId, sessionId } = getSession(context.httpResponse);
      const signPhotoUrl = createPhotoUrlSigner(context.config, userId);
      return handler({ ...context, viewerId: userId, sessionId, signPhotoUrl });
    },
  });
  return { ...operation, isPublic: false };
}
