import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';
import { parseInput } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

const uploadSchema = z.object({ id: idSchema, photo: z.instanceof(Buffer, { error: 'must be a file' }) });

const parseMultipart = multer({
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 1, fieldSize: 100 },
}).single('photo');

const toApiError = (error: unknown) =>
  error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'too_large', `photo: exceeds ${LIMITS.photoBytes} bytes`)
    : new ApiError(400, 'invalid_request', 'body: must be multipart/form-data with the parts id and photo');

export async function readPhotoUpload(request: Request, response: Response) {
  await new Promise<void>((resolve, reject) => {
    parseMultipart(request, response, (error: unknown) => (error ? reject(toApiError(error)) : resolve()));
  });
  return parseInput(uploadSchema, { id: request.body?.id, photo: request.file?.buffer });
}
