import {sql} from 'drizzle-orm';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {fileForm, locatedJpeg} from '../../testing/files';
import {DAY, serverForTests} from '../../testing/server';
import {newCentre} from '../../testing/world';
import {sweepUnusedPhotos} from './sweep';

const server = serverForTests();

test('a photo is public, resized, and loses its location', async () => {
  const {staff} = await newCentre(server);
  const original = await locatedJpeg(2560, 1280);
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const {body} = await staff.post('/photos', fileForm(original));
  for (const [size, width] of Object.entries({full: 1280, thumb: 320})) {
    const {bytes} = await server
      .client()
      .get(`/photos/${body.id}?size=${size}`);
    const served = await sharp(bytes).metadata();
    expect([served.width, served.exif]).toEqual([width, undefined]);
  }
});

test('what is not a usable image is refused with its cause', async () => {
  const {staff} = await newCentre(server);
  const huge = await sharp({
    create: {width: 9000, height: 9000, channels: 3, background: 'white'},
  })
    .jpeg({quality: 1})
    .toBuffer();
  const uploads = [
    ['BAD_IMAGE', fileForm('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['BAD_IMAGE', fileForm((await locatedJpeg()).subarray(0, 300))],
    ['IMAGE_TOO_LARGE', fileForm(huge)],
    ['TOO_LARGE', fileForm(Buffer.alloc(11 * 2 ** 20))],
    ['FILE_REQUIRED', {file: 'photo.jpg'}],
  ] as const;
  for (const [code, payload] of uploads) {
    expect((await staff.post('/photos', payload)).body.code).toBe(code);
  }
});

test("a centre's photos have a quota, which a sweep of the unused ones frees", async () => {
  const {id: operatorId, staff} = await newCentre(server);
  const jpeg = await locatedJpeg();
  const upload = async () => (await staff.post('/photos', fileForm(jpeg))).body;
  const statusOf = async ({id}: {id: string}) =>
    (await staff.get(`/photos/${id}`)).status;
  const [used, unused] = [await upload(), await upload()];
  await staff.post('/packages', {
    type: 'course',
    title: 'Sample course',
    pricePerDiver: 100,
    photoId: used.id,
  });
  // Made in the database, where it is stored compressed.
  await server.db.execute(sql`
    insert into photos (operator_id, thumb, "full", created_at)
    select ${operatorId}, '', repeat(repeat('x', 1024), 10 * 1024)::bytea,
      ${server.clock.now().toISOString()}
    from generate_series(1, 50)`);
  expect((await upload()).code).toBe('PHOTOS_FULL');

  await sweepUnusedPhotos(server.context);
  expect(await statusOf(unused)).toBe(200);
  server.clock.advance(DAY + 1);
  await sweepUnusedPhotos(server.context);
  expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 404]);
  expect(await statusOf(await upload())).toBe(200);
});
