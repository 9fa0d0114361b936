import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/errors.js';
import { limits } from '../../limits.js';

const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: limits.photo.maxBytes, files: 1, fields: 4, fieldSize: 256 },
}).single('file');

function toUploadError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const maxMegabytes = limits.photo.maxBytes / 1_000_000;
    return new ApiError(413, 'too_large', `A photo can be up to ${maxMegabytes} MB.`);
  }
  return new ApiError(400, 'invalid_request', 'That upload could not be read.');
}

/** Puts the form's text fields, and the content of its `file` part, in `request.body`. */
export const parseUpload: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, (error?: unknown) => {
    request.body = { ...request.body, file: request.file?.buffer };
    next(error ? toUploadError(error) : undefined);
  });
};
