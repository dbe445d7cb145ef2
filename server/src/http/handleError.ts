import type { ErrorRequestHandler } from 'express';
import { ApiError } from './ApiError.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError)
    return new ApiError(400, 'invalid_request', 'path: has invalid percent-encoding');
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, code, message, headers } = toApiError(error);
  if (status === 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) response.destroy();
  else response.status(status).set(headers).json({ error: { code, message } });
};
