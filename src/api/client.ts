import type { ApiRequest, SendRequest } from './transport';
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody } from './types';

type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type TypedMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<Method, Path>>
) => Promise<ResponseBody<Method, Path>>;

/** For example `api.get('/routes/{id}', { path: { id } })`. Rejects with ApiError or NetworkError. */
export type ApiClient = { [Method in HttpMethod]: TypedMethod<Method> };

export function createApiClient(sendRequest: SendRequest): ApiClient {
  function bindMethod<Method extends HttpMethod>(method: Method): TypedMethod<Method> {
    const sendUntyped = (pathTemplate: string, options?: Partial<ApiRequest>) =>
      sendRequest({ ...options, method, pathTemplate });
    return sendUntyped as unknown as TypedMethod<Method>;
  }
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
