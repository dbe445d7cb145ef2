import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { getFileKey, getPhotoPath, hasKey, isRemoved } from './photoRows.js';
import { readPhotoUpload } from './readPhotoUpload.js';
import { savePhoto } from './savePhoto.js';
import { photos } from './tables.js';

const binarySchema = z.string().meta({ format: 'binary' });

const uploadRoute = defineRoute(
  {
    method: 'post',
    path: '/photos',
    summary: 'Store a JPEG or PNG under an id that the client makes. Repeating an id changes nothing',
    response: z
      .object({ id: z.string(), path: z.string().describe("The value for a shoot item's verifiedPhotoPath") })
      .meta({ id: 'Photo' }),
    errors: {
      400: 'invalid_request',
      403: 'quota_exceeded',
      409: 'photo_deleted',
      413: 'too_large',
      415: 'invalid_photo',
    },
    openApi: {
      request: {
        body: {
          required: true,
          content: { 'multipart/form-data': { schema: z.object({ id: idSchema, photo: binarySchema }) } },
        },
      },
    },
  },
  async ({ request, response, session }, dependencies) => {
    const { id, photo } = await readPhotoUpload(request, response);
    await savePhoto(dependencies, { ownerId: session.ownerId, id }, photo);
    return { id, path: getPhotoPath(id) };
  },
);

const downloadRoute = defineRoute(
  {
    method: 'get',
    path: '/photos/{id}',
    summary: "Read one of the account's photos",
    params: z.object({ id: idSchema }),
    errors: { 404: 'not_found' },
    openApi: {
      responses: { 200: { description: 'Success', content: { 'image/jpeg': { schema: binarySchema } } } },
    },
  },
  async ({ params, response, session }, { database, photoStore }) => {
    const key = { ownerId: session.ownerId, id: params.id };
    const rowCount = await database.$count(
      photos,
      and(hasKey(key), eq(photos.isStored, true), not(isRemoved)),
    );
    const content = rowCount > 0 ? await photoStore.get(getFileKey(key)) : undefined;
    if (!content) throw new ApiError(404, 'not_found', 'id: the account has no such photo');
    response.type('image/jpeg').send(content);
  },
);

export const photoRoutes = [uploadRoute, downloadRoute];
