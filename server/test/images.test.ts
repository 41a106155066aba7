import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { createSolidImage, createTransparentLogo, getBrightness } from './support/images.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

async function uploadImage(content, filename = 'logo.jpg') {
  return createClient(await createUser(context))
    .post('/images')
    .attach('file', content, filename);
}

async function uploadAndDownload(content, query = {}) {
  const { body: image } = await uploadImage(content);
  const response = await createClient().get(image.url).query(query).expect(200);
  return response.body;
}

describe('accepted images', () => {
  test.each(['jpeg', 'png', 'webp'])('serves a %s upload as WebP', async (format) => {
    const content = await createSolidImage(40, 30).toFormat(format).toBuffer();

    const served = await uploadAndDownload(content);

    expect(await sharp(served).metadata()).toMatchObject({ format: 'webp', width: 40, height: 30 });
  });

  test('rotates a JPEG with EXIF orientation 6 upright', async () => {
    const content = await createSolidImage(40, 20)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const served = await uploadAndDownload(content);

    expect(await sharp(served).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  test('removes GPS tags', async () => {
    const content = await createSolidImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' } })
      .jpeg()
      .toBuffer();

    const served = await uploadAndDownload(content);

    expect(await sharp(content).metadata()).toHaveProperty('exif');
    expect(await sharp(served).metadata()).not.toHaveProperty('exif');
  });

  test.each([
    ['CMYK', () => createSolidImage(20, 20, '#808080').flatten().toColourspace('cmyk').jpeg()],
    ['16-bit', () => createSolidImage(20, 20, '#808080').toColourspace('rgb16').png()],
    ['grayscale', () => createSolidImage(20, 20, '#808080').toColourspace('b-w').png()],
  ])('keeps the brightness of a %s image', async (_name, createImage) => {
    const content = await createImage().toBuffer();

    const served = await uploadAndDownload(content);

    expect(await getBrightness(served, 10, 10)).toBeCloseTo(
      await getBrightness(content, 10, 10),
      -1,
    );
  });

  test('does not crop a wide logo', async () => {
    const served = await uploadAndDownload(await createTransparentLogo('#000000'));

    expect(await sharp(served).metadata()).toMatchObject({ width: 900, height: 100 });
  });

  test.each(['#000000', '#ffffff'])(
    'puts %s artwork on a contrasting background',
    async (color) => {
      const served = await uploadAndDownload(await createTransparentLogo(color));

      const contrast =
        (await getBrightness(served, 50, 50)) - (await getBrightness(served, 500, 50));

      expect(Math.abs(contrast)).toBeGreaterThan(200);
    },
  );

  test.each([
    [30_000, 1],
    [1, 30_000],
  ])('accepts the extreme shape %ix%i', async (width, height) => {
    const response = await uploadImage(await createSolidImage(width, height).png().toBuffer());

    expect(response.status).toBe(201);
  });
});

describe('serving', () => {
  test.each([
    [1, 96],
    [96, 96],
    [97, 192],
    [700, 768],
    [4000, 1536],
  ])('answers width %i with the variant of width %i', async (width, expectedWidth) => {
    const served = await uploadAndDownload(await createSolidImage(2000, 200).png().toBuffer(), {
      width,
    });

    expect(await sharp(served).metadata()).toMatchObject({ width: expectedWidth });
  });

  test('marks an image as immutable', async () => {
    const { body: image } = await uploadImage(await createSolidImage(8, 8).png().toBuffer());

    const response = await createClient().get(image.url);

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  test('does not let the answer for a missing image be cached', async () => {
    const response = await createClient().get(`/images/${randomUUID()}`).expect(404);

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('refused uploads', () => {
  const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

  test.each([
    ['HEIC', () => heicHeader],
    ['SVG', () => svg],
    ['GIF', () => createSolidImage(8, 8).gif().toBuffer()],
    ['empty', () => Buffer.alloc(0)],
    [
      'truncated',
      async () => (await createSolidImage(900, 900).jpeg().toBuffer()).subarray(0, 1500),
    ],
  ])('names the accepted formats for %s content named logo.jpg', async (_name, createContent) => {
    const response = await uploadImage(await createContent());

    expect(response.body).toMatchObject({
      status: 415,
      code: 'unsupported_image',
      detail: expect.stringContaining('JPEG, PNG or WebP'),
    });
  });

  test('refuses a file over 20 MB', async () => {
    const response = await uploadImage(Buffer.alloc(20 * 1024 * 1024 + 1));

    expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  test('refuses an image over 64 megapixels', async () => {
    const content = await createSolidImage(9000, 8000).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await uploadImage(content);

    expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  test.each([
    ['no body', (request) => request],
    ['another field name', (request) => request.attach('picture', Buffer.from('x'), 'logo.jpg')],
    [
      'a malformed body',
      (request) => request.type('multipart/form-data; boundary=x').send('--x\r\n'),
    ],
  ])('names the field file for %s', async (_name, addBody) => {
    const client = createClient(await createUser(context));

    const response = await addBody(client.post('/images'));

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'file' }] });
  });
});
