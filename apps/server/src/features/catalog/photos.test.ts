import { limits } from '@shopbell/contracts';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { addItem, plainPicture, upload } from '../../../../../test/support/commerce';
import { call } from '../../../../../test/support/rawCall';
import { sharedTestServer } from '../../../../../test/support/testServer';

const world = sharedTestServer();

const send = async (bytes) => upload(world.url, await world.admin(), await bytes);

async function stored(picture: sharp.Sharp) {
  const { body } = await send(picture.toBuffer());
  const response = await fetch(world.url + new URL(body.photoUrl).pathname);
  return sharp(await response.arrayBuffer());
}

test('a photo is turned upright, scaled down and stripped of its metadata', async () => {
  const leftHalf = await plainPicture(2000, 2000, 'black').png().toBuffer();
  const photo = await stored(
    plainPicture(4000, 2000, 'white')
      .composite([{ input: leftHalf, gravity: 'west' }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '52/1 31/1 0/1' } })
      .jpeg(),
  );

  const { format, width, height, exif, icc, orientation } = await photo.metadata();
  expect({ format, width, height, exif, icc, orientation }).toEqual({
    format: 'jpeg',
    width: 640,
    height: 1280,
  });
  const pixels = await photo.greyscale().raw().toBuffer();
  expect({ topRight: pixels[width - 1], bottomLeft: pixels.at(-width) }).toEqual({
    topRight: 0,
    bottomLeft: 255,
  });
});

test.each(['png', 'webp', 'gif'] as const)(
  'a small %s is known by its content and kept at its size',
  async (format) => {
    const photo = await stored(plainPicture(30, 20).toFormat(format));
    expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 30, height: 20 });
  },
);

test.each([
  ['an empty file', () => ''],
  ['a web page', () => '<html><script>alert(1)</script></html>'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a TIFF', () => plainPicture().tiff().toBuffer()],
  ['half a JPEG', async () => (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 900)],
])('%s named photo.jpg is refused', async (_, make) => {
  const { status, body } = await send(make());
  expect([status, body.error.fields.file]).toEqual([400, expect.stringContaining('not a JPEG')]);
});

test('a small file that claims too many pixels is refused unread', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) jpeg.writeUInt16BE(20_000, frameHeader + side);
  const { status, body } = await send(jpeg);
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('million pixels')]);
});

test('15 MB is taken, and a byte more is not', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const statusAt = async (size) => (await send(Buffer.concat([jpeg], size))).status;
  expect(await statusAt(limits.photoBytes)).toBe(201);
  expect(await statusAt(limits.photoBytes + 1)).toBe(413);
  expect(await statusAt(limits.photoBytes + 1024 ** 2)).toBe(413);
});

test('a body with no file says what to send', async () => {
  const { body } = await call(world.url, 'POST /uploads', (await world.admin()).token, {});
  expect(body.error.fields.file).toContain('multipart');
});

test('an item keeps its photo through other edits, until it is taken off', async () => {
  const shop = await world.openShop();
  const { photoUrl } = (await send(plainPicture().png().toBuffer())).body;
  const { id } = await addItem(shop, { photoUrl });
  const edit = (body) => shop.admin.api.catalog.update({ id, body });
  expect(await edit({ name: 'Spelt' })).toMatchObject({ photoUrl });
  expect(await edit({ photoUrl: null })).toMatchObject({ photoUrl: null });
});

test('someone removed from their last project cannot upload', async () => {
  const shop = await world.openShop();
  const sam = await shop.hire('Sam');
  await shop.admin.api.members.remove({ id: shop.id, userId: sam.id });
  const photo = await plainPicture(8, 8, 'white').png().toBuffer();
  expect((await upload(world.url, sam, photo)).status).toBe(403);
});
