import { expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { encodePhoto } from '../../src/resources/media/encodePhoto.js';
import { createImage } from '../support/photos.js';

async function createLargestPhoto() {
  return Buffer.concat([await createImage().jpeg().toBuffer()], limits.photo.maxBytes);
}

function encodeBurst(photo) {
  return Promise.allSettled(Array.from({ length: 9 }, () => encodePhoto(photo)));
}

test('refuses a photo with a retryable status when the backlog is full', async () => {
  const results = await encodeBurst(await createLargestPhoto());

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 503 } },
  ]);
});

test('accepts a photo again once the backlog has drained', async () => {
  const photo = await createLargestPhoto();
  await encodeBurst(photo);

  expect(await encodePhoto(photo)).toMatchObject({ width: 40, height: 30 });
});
