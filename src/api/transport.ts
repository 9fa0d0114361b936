import axios from 'axios';
import { convertAxiosError, isNetworkError, NetworkError } from './errors';
import type { HttpMethod } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: HttpMethod;
  /** A path as openapi.json writes it, such as "/routes/{id}". */
  pathTemplate: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  accessToken?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type SendRequest = (request: ApiRequest) => Promise<unknown>;

export function createTransport(
  apiUrl: string,
  onReachabilityChange: (isReachable: boolean) => void,
): SendRequest {
  // Array parameters are sent as repeated keys: surface=paved&surface=gravel.
  const http = axios.create({ baseURL: apiUrl, paramsSerializer: { indexes: null } });

  return async ({ pathTemplate, path = {}, accessToken, ...request }) => {
    try {
      const response = await http.request({
        method: request.method,
        url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(`${path[name]}`)),
        params: request.query,
        data: request.body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined,
        signal: request.signal,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      // The API answers with JSON or a 204. Taking a Wi-Fi sign-in page for a confirmation would
      // remove an unsent walk from the upload queue.
      if (response.status !== 204 && typeof response.data !== 'object') {
        throw new NetworkError(`status ${response.status} came without a JSON body`);
      }
      onReachabilityChange(true);
      return response.data;
    } catch (axiosError) {
      const error = convertAxiosError(axiosError);
      if (!request.signal?.aborted) {
        onReachabilityChange(!isNetworkError(error));
      }
      throw error;
    }
  };
}
