import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { createQueryNumberSchema } from '../../schemas/query.js';

export const photoSizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const photoUploadSchema = z.object({
  id: idSchema,
  file: z
    .custom<Buffer>(Buffer.isBuffer, 'Choose a photo to upload.')
    .meta({ type: 'string', format: 'binary' }),
});

export const uploadedPhotoSchema = z.object({ id: idSchema }).meta({ id: 'UploadedPhoto' });

export const photoQuerySchema = z.object({
  viewer: idSchema,
  expires: createQueryNumberSchema(z.int()),
  signature: z.string(),
  size: z.enum(photoSizes).default('full'),
});
