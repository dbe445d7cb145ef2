import express, { type Request, type Response } from 'express';
import { ApiError } from './ApiError.js';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

export function readJsonBody(
  request: Request,
  response: Response,
  maxBytes = DEFAULT_MAX_BODY_BYTES,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    express.json({ limit: maxBytes })(request, response, (error?: { status?: number }) => {
      if (!error) resolve(request.body);
      else if (error.status === 413)
        reject(new ApiError(413, 'too_large', `body: exceeds ${maxBytes} bytes`));
      else reject(new ApiError(400, 'invalid_request', 'body: must be a JSON object in UTF-8'));
    });
  });
}
