import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import { PHOTO_UPLOAD_LIMIT } from '@freguesia/server/photos/upload-photo';
import { type Actor, createShop, createUser } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const shop = await createShop(server);

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } });
}

function submitPhoto(actor: Actor, content: Buffer | string) {
  const form = new FormData();
  form.set('file', new File([Buffer.from(content)], 'photo.jpg', { type: 'image/jpeg' }));
  return actor.api.request('POST', '/photos', form);
}

async function uploadPhoto(actor: Actor, image = createImage(8, 8).png()) {
  return (await submitPhoto(actor, await image.toBuffer())).body;
}

async function readMetadata(url: string) {
  return sharp(await server.api.get(url)).metadata();
}

async function getStatus(url: string) {
  return (await server.api.request('GET', url)).status;
}

test('a photo is re-encoded as a full size and a thumbnail', async () => {
  const photo = await uploadPhoto(shop.owner, createImage(1600, 800).jpeg());
  expect(await readMetadata(photo.url)).toMatchObject({ format: 'webp', width: 1280, height: 640 });
  expect(await readMetadata(photo.thumbnailUrl)).toMatchObject({ format: 'webp', width: 400, height: 200 });
});

test('a sideways phone photo comes out upright', async () => {
  const photo = await uploadPhoto(shop.owner, createImage(300, 200).withMetadata({ orientation: 6 }).jpeg());
  expect(await readMetadata(photo.url)).toMatchObject({ width: 200, height: 300 });
});

test('a photo loses its location', async () => {
  const image = createImage(30, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '25/1 25/1 40/1' } })
    .jpeg();
  expect(await sharp(await image.toBuffer()).metadata()).toHaveProperty('exif');
  const photo = await uploadPhoto(shop.owner, image);
  expect(await readMetadata(photo.url)).not.toHaveProperty('exif');
});

test('a photo is served with immutable caching', async () => {
  const { headers } = await server.api.request('GET', (await uploadPhoto(shop.owner)).url);
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['an empty file', ''],
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000)],
])('%s is refused as an invalid image', async (_, content) => {
  expect(await submitPhoto(shop.owner, content)).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_image' } },
  });
});

test('an image over the pixel limit is refused by its header', async () => {
  const jpeg = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frameOffset + 5);
  jpeg.writeUInt16BE(20_000, frameOffset + 7);
  expect((await submitPhoto(shop.owner, jpeg)).body.error.message).toContain('20000 × 20000');
});

test('a file over the byte limit is 413', async () => {
  expect((await submitPhoto(shop.owner, Buffer.alloc(LIMITS.photoBytes + 1))).status).toBe(413);
});

test("uploads past an account's rate limit are 429", async () => {
  const uploader = await createUser(server);
  await server.query('delete from rate_limits');
  await uploadPhoto(uploader);
  await server.query('update rate_limits set count = $1', [PHOTO_UPLOAD_LIMIT.maxCount]);
  expect((await uploadPhoto(uploader)).error.code).toBe('rate_limited');
});

test.each([
  ['photoId', `/items/${shop.item.id}`],
  ['logoPhotoId', `/businesses/${shop.business.id}`],
  ['coverPhotoId', `/businesses/${shop.business.id}`],
])("another user's photo as %s is 404", async (fieldName, path) => {
  const photo = await uploadPhoto(await createUser(server));
  expect((await shop.owner.api.request('PATCH', path, { [fieldName]: photo.id })).status).toBe(404);
});

test('an unused photo is kept for a day and then deleted', async () => {
  const photo = await uploadPhoto(shop.owner);
  await server.advanceClock(DAY_MS - HOUR_MS);
  expect(await getStatus(photo.url)).toBe(200);
  await server.advanceClock(HOUR_MS);
  expect(await getStatus(photo.url)).toBe(404);
});

test("an item carries its photo's URLs", async () => {
  const { id, url, thumbnailUrl } = await uploadPhoto(shop.owner);
  expect(await shop.owner.api.patch(`/items/${shop.item.id}`, { photoId: id })).toMatchObject({
    photoUrl: url,
    thumbnailUrl,
  });
});

test('the cleanup keeps item photos, logos and covers', async () => {
  const { owner } = shop;
  const { photoUrl } = await owner.api.patch(`/items/${shop.item.id}`, {
    photoId: (await uploadPhoto(owner)).id,
  });
  const { logoUrl, coverUrl } = await owner.api.patch(`/businesses/${shop.business.id}`, {
    logoPhotoId: (await uploadPhoto(owner)).id,
    coverPhotoId: (await uploadPhoto(owner)).id,
  });
  await server.advanceClock(2 * DAY_MS);
  expect(await Promise.all([photoUrl, logoUrl, coverUrl].map(getStatus))).toEqual([200, 200, 200]);
});
