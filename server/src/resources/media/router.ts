import { defineOperation, definePublicOperation } from '../../http/defineOperation.js';
import { createNotFoundError } from '../../http/errors.js';
import { idParamsSchema } from '../../schemas/common.js';
import { runRateLimited } from '../auth/rateLimits.js';
import { parseUpload } from './parseUpload.js';
import { isPhotoUrlValid } from './photoUrls.js';
import { findVisiblePhoto } from './queries.js';
import { photoQuerySchema, photoUploadSchema, uploadedPhotoSchema } from './schemas.js';
import { getPhotoKey, savePhoto } from './service.js';

const uploadPhoto = defineOperation({
  operationId: 'uploadPhoto',
  summary: 'Upload a JPEG, PNG or WebP photo, to be attached by its ID',
  method: 'post',
  path: '/media',
  multipartParser: parseUpload,
  body: photoUploadSchema,
  response: uploadedPhotoSchema,
  status: 201,
  async handler(context) {
    const { id, file } = context.body;
    await runRateLimited(context, 'dailyUploadsByUser', context.viewerId, () =>
      savePhoto(context, { id, ownerId: context.viewerId }, file),
    );
    return { id };
  },
});

// Image views send no access token; the signature identifies the viewer instead.
const getPhoto = definePublicOperation({
  operationId: 'getPhoto',
  summary: 'Download a photo by its signed URL',
  method: 'get',
  path: '/media/:id',
  params: idParamsSchema,
  query: photoQuerySchema,
  responseContentType: 'image/jpeg',
  async handler({ config, database, mediaStorage, params, query, httpResponse }) {
    const photo =
      isPhotoUrlValid(config, params.id, query) &&
      (await findVisiblePhoto(database, query.viewer, params.id));
    const content = photo && (await mediaStorage.read(getPhotoKey(photo, query.size)));
    if (!content) {
      throw createNotFoundError('photo');
    }
    const maxAgeSeconds = query.expires - Math.floor(Date.now() / 1000);
    httpResponse.set('Cache-Control', `private, max-age=${maxAgeSeconds}, immutable`);
    httpResponse.type('image/jpeg').send(content);
  },
});

export const mediaOperations = [uploadPhoto, getPhoto];
