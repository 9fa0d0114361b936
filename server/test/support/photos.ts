import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createPhotoUrlSigner } from '../../src/resources/media/photoUrls.js';
import type { TestServer } from './testServer.js';

export function createImage(width = 40, height = 30, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function postPhoto(user, content: Buffer, id: string = randomUUID()) {
  return user.api.post('/media').field('id', id).attach('file', content, 'photo.jpg');
}

/** Uploads through the API, so the photo has files, and returns its ID. */
export async function uploadPhoto(user, content?: Buffer): Promise<string> {
  const file = content ?? (await createImage().jpeg().toBuffer());
  return (await postPhoto(user, file).expect(201)).body.id;
}

/** The URL that a response to `viewer` would carry. */
export function signPhotoUrl(server: TestServer, viewer, photoId: string) {
  return createPhotoUrlSigner(server.config, viewer.id)(photoId);
}
