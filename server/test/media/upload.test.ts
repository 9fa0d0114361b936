import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { createUser, findRow } from '../support/factories.js';
import { createImage, postPhoto, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const jpeg = await createImage().jpeg().toBuffer();

async function downloadAsAvatar(user, avatarPhotoId: string, urlSuffix = '') {
  const { body } = await user.api.patch('/me').send({ avatarPhotoId });
  return sharp((await server.api.get(body.avatarUrl + urlSuffix).expect(200)).body);
}

async function uploadAndDownload(content: Buffer, urlSuffix = '') {
  const user = await createUser(server);
  return downloadAsAvatar(user, await uploadPhoto(user, content), urlSuffix);
}

describe('re-encoding', () => {
  test.each(['', '&size=thumbnail'])(
    'a photo uploaded with GPS metadata comes back upright and without it (URL suffix %j)',
    async urlSuffix => {
      // Orientation 6 displays the stored left edge, which is white, at the top.
      const original = await createImage(40, 30, 'black')
        .extend({ left: 20, background: 'white' })
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
        .jpeg()
        .toBuffer();
      expect((await sharp(original).metadata()).exif).toBeDefined();

      const photo = await uploadAndDownload(original, urlSuffix);

      const { width, height, exif, xmp, orientation } = await photo.metadata();
      const pixels = await photo.greyscale().raw().toBuffer();
      expect({ width, height, exif, xmp, orientation }).toEqual({ width: 30, height: 60 });
      expect(pixels.at(0)).toBeGreaterThan(200);
      expect(pixels.at(-1)).toBeLessThan(50);
    },
  );

  test.each([
    ['', 1600],
    ['&size=thumbnail', 640],
  ])('URL suffix %j gives a longest side of %i px', async (urlSuffix, expectedWidth) => {
    const original = await createImage(2000, 1000).png().toBuffer();

    const photo = await uploadAndDownload(original, urlSuffix);

    expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: expectedWidth });
  });
});

describe('client-generated ID', () => {
  test('a repeated upload keeps the first photo', async () => {
    const user = await createUser(server);
    const id = await uploadPhoto(user, jpeg);

    await postPhoto(user, await createImage(10, 10).jpeg().toBuffer(), id).expect(201);

    expect((await (await downloadAsAvatar(user, id)).metadata()).width).toBe(40);
  });

  test('concurrent repeats all succeed', async () => {
    const user = await createUser(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postPhoto(user, jpeg, id)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  });

  test('another user’s ID is a conflict', async () => {
    const id = await uploadPhoto(await createUser(server));

    const response = await postPhoto(await createUser(server), jpeg, id);

    expect(response.status).toBe(409);
  });
});

describe('refusals', () => {
  test.each([
    ['text', Buffer.from('not a photo')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length - 20)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('refuses %s', async (_description, content) => {
    const response = await postPhoto(await createUser(server), content);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  });

  test('refuses a file above the byte limit', async () => {
    const content = Buffer.alloc(limits.photo.maxBytes + 1);

    expect((await postPhoto(await createUser(server), content)).status).toBe(413);
  });

  test('refuses an image above the pixel limit', async () => {
    const content = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();

    expect((await postPhoto(await createUser(server), content)).status).toBe(413);
  });

  test('refuses a form without a file', async () => {
    const user = await createUser(server);

    const response = await user.api.post('/media').field('id', randomUUID());

    expect(response.body.fields).toEqual({ file: 'Choose a photo to upload.' });
  });

  test('refuses a malformed multipart body', async () => {
    const user = await createUser(server);

    const response = await user.api
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('-');

    expect(response.status).toBe(400);
  });

  test('answers 503 and keeps no row while the disk is full', async () => {
    const write = () => Promise.reject(Object.assign(new Error('full'), { code: 'ENOSPC' }));
    const instance = await server.startInstance({
      mediaStorage: { ...server.mediaStorage, write },
      environment: { LOG_LEVEL: 'silent' },
    });
    const id = randomUUID();

    await postPhoto(await createUser(instance), jpeg, id).expect(503);

    expect(await findRow(server, 'media', id)).toBeUndefined();
  });
});
