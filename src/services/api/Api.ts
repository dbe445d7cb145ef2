import type { components, paths } from './generated/schema';

export type ApiSchemas = components['schemas'];
export type ApiPath = keyof paths;
export type ApiMethod = 'get' | 'post' | 'put' | 'delete';

type Json<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends { requestBody: Json<infer Body> } ? Body : FormData;

export type ApiResponse<Path extends ApiPath, Method extends ApiMethod> = paths[Path][Method] extends {
  responses: { 200: Json<infer Body> };
}
  ? Body
  : void;

export type RequestOptions<Body = unknown> = {
  body?: Body;
  query?: Record<string, string | undefined>;
  token?: string;
  timeoutMs?: number;
};

/** Sends one request to the Kitcall server. Every failure is an `ApiError`. */
export type Api = {
  baseUrl: string;
  request<Path extends ApiPath, Method extends ApiMethod>(
    method: Method,
    path: Path,
    options?: RequestOptions<RequestBody<paths[Path][Method]>>,
  ): Promise<ApiResponse<Path, Method>>;
};

/**
 * `code` is the server's error code, `no_network` if no reply came, or `unexpected_response` if the
 * reply was not the API's, as from a proxy or a captive portal.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export const hasErrorCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

/** True if the server gave no answer of its own, as opposed to a refusal. */
export const isServerUnreachable = (error: unknown): boolean =>
  error instanceof ApiError &&
  (error.status === undefined || error.status >= 500 || error.code === 'unexpected_response');
