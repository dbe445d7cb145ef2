import axios, { type AxiosResponse } from 'axios';
import { type Api, ApiError, type ApiSchemas } from './Api';

const DEFAULT_TIMEOUT_MS = 30_000;

function toApiError({
  status,
  data,
  headers,
}: AxiosResponse<Partial<ApiSchemas['ErrorResponse']> | undefined>): ApiError {
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  if (typeof data?.error?.code === 'string')
    return new ApiError(data.error.code, data.error.message, status, retryAfterMs);
  return new ApiError(
    'unexpected_response',
    `Response with status ${status} is not from the API`,
    status,
    retryAfterMs,
  );
}

export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,
    async request(method, path, { body, query, token, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client
        .request({ method, url: path, data: body, params: query, headers, timeout: timeoutMs })
        .catch((error: Error) => {
          throw new ApiError('no_network', error.message);
        });
      if (response.status === 204) return undefined;
      if (response.status === 200 && typeof response.data === 'object') return response.data;
      throw toApiError(response);
    },
  };
}
