import {randomBytes, randomUUID} from 'node:crypto';
import {
  MAX_CERTIFICATIONS,
  MAX_IMAGE_BYTES,
  MAX_PDF_BYTES,
  WALLET_QUOTA,
} from '@dive/domain/models/wallet';
import {MEGABYTE} from '@dive/domain/rules/units';
import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {installSampleWallet} from '../../content/samples/wallet';
import {fileForm, locatedJpeg} from '../../testing/files';
import {DAY, HOUR, serverForTests} from '../../testing/server';
import {SAMPLE_CARD as CARD, samplePdf} from '../../testing/wallet';
import {newCentre, newUser} from '../../testing/world';
import {certifications, walletFiles} from './tables';

const server = serverForTests();

type Diver = Awaited<ReturnType<typeof newUser>>;

const send = (diver: Diver, bytes: Buffer | string, name?: string) =>
  diver.post('/files', fileForm(bytes, name));
const upload = async (diver: Diver, bytes: Buffer = samplePdf()) =>
  (await send(diver, bytes)).body.id as string;
const statusOf = async (diver: Diver, id: string) =>
  (await diver.get(`/files/${id}`)).status;
const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), {raw: {width, height, channels: 3}});

describe('files', () => {
  test('the content decides the type, and an image loses its location', async () => {
    const diver = await newUser(server);
    const photo = await locatedJpeg();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const {body} = await send(diver, photo, 'card.pdf');
    const file = await diver.get(`/files/${body.id}`);
    expect(file.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect((await sharp(file.bytes).metadata()).exif).toBeUndefined();
  });

  test('a PDF of 10 MB comes back whole, and only to its owner', async () => {
    const diver = await newUser(server);
    const pdf = samplePdf();
    const full = Buffer.concat([pdf], MAX_PDF_BYTES);
    const id = await upload(diver, full);
    expect((await diver.get(`/files/${id}`)).bytes.equals(full)).toBe(true);
    const {staff} = await newCentre(server);
    const editor = await newUser(server, {role: 'editor'});
    for (const other of [await newUser(server), staff, editor]) {
      expect(await statusOf(other, id)).toBe(404);
    }
    expect((await server.client().get(`/files/${id}`)).status).toBe(401);
  });

  test('an image that grows when redrawn still ends within 2 MB', async () => {
    const diver = await newUser(server);
    const rough = await noise(2200, 2000).jpeg({quality: 30}).toBuffer();
    const file = await diver.get(`/files/${await upload(diver, rough)}`);
    expect(file.status).toBe(200);
    expect(file.bytes.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  });

  test.each([
    ['a web page', () => '<html><script></script>', 'WALLET_FILE_TYPE'],
    ['an empty file', () => '', 'WALLET_FILE_TYPE'],
    ['a WebP', () => noise(8, 8).webp().toBuffer(), 'WALLET_FILE_TYPE'],
    ['a cut PDF', () => samplePdf().subarray(0, 200), 'DAMAGED_PDF'],
    [
      'a cut JPEG',
      async () => (await noise(99, 99).jpeg().toBuffer()).subarray(0, 900),
      'BAD_IMAGE',
    ],
    ['a 3 MB image', () => noise(1000, 1000).png().toBuffer(), 'TOO_LARGE'],
    [
      'a PDF over 10 MB',
      () => Buffer.concat([samplePdf()], MAX_PDF_BYTES + 1),
      'TOO_LARGE',
    ],
  ])('%s is refused', async (_, make, code) => {
    const reply = await send(await newUser(server), await make(), 'card.jpg');
    expect(reply.body.code).toBe(code);
  });

  test('uploads that race cannot pass the quota together', async () => {
    const diver = await newUser(server);
    await server.db
      .update(walletFiles)
      .set({size: WALLET_QUOTA.megabytes * MEGABYTE - samplePdf().length})
      .where(eq(walletFiles.id, await upload(diver)));
    const replies = await Promise.all(
      [1, 2, 3].map(() => send(diver, samplePdf())),
    );
    expect(replies.map(({status}) => status).sort()).toEqual([200, 409, 409]);
  });

  test('a file that no certification uses goes after a day', async () => {
    const diver = await newUser(server);
    const [used, loose] = [await upload(diver), await upload(diver)];
    await diver.post('/certifications', {...CARD, files: [used]});
    server.clock.advance(DAY - HOUR);
    await server.runJobs();
    expect(await statusOf(diver, loose)).toBe(200);
    server.clock.advance(2 * HOUR);
    await server.runJobs();
    expect(await statusOf(diver, loose)).toBe(404);
    expect(await statusOf(diver, used)).toBe(200);
  });
});

describe('certifications', () => {
  test("the account's level follows the highest card", async () => {
    const diver = await newUser(server);
    const level = async () => (await diver.get('/me')).body.certLevel;
    const add = async (change: object) =>
      `/certifications/${(await diver.post('/certifications', {...CARD, ...change})).body.id}`;
    const higher = await add({level: 'rescue'});
    const lower = await add({files: null});
    expect(await level()).toBe('rescue');
    await diver.put(higher, {...CARD, level: 'advanced'});
    expect(await level()).toBe('advanced');
    await diver.delete(higher);
    expect(await level()).toBe('open_water');
    await diver.delete(lower);
    expect(await level()).toBe('none');
  });

  test('a file goes with the last certification that uses it', async () => {
    const diver = await newUser(server);
    const [front, back] = [await upload(diver), await upload(diver)];
    const add = async (files: string[]) =>
      `/certifications/${(await diver.post('/certifications', {...CARD, files})).body.id}`;
    const [first, second] = [await add([front, back]), await add([front])];
    expect((await diver.put(first, CARD)).body.files).toEqual([front, back]);
    await diver.put(first, {...CARD, files: []});
    expect(await statusOf(diver, back)).toBe(404);
    expect(await statusOf(diver, front)).toBe(200);
    await diver.delete(second);
    expect(await statusOf(diver, front)).toBe(404);
  });

  test('bad input changes nothing', async () => {
    const [diver, other] = [await newUser(server), await newUser(server)];
    const five = await Promise.all([1, 2, 3, 4, 5].map(() => upload(diver)));
    for (const change of [
      {files: five},
      {files: [await upload(other)]},
      {files: [randomUUID()]},
      {issuedOn: '2027-03-03'},
      {agency: ' '},
      {level: 'master'},
    ]) {
      const reply = await diver.post('/certifications', {...CARD, ...change});
      expect(reply.status).toBe(422);
    }
    expect((await diver.get('/certifications')).body.items).toEqual([]);
    expect((await diver.get('/me')).body.certLevel).toBe('none');
  });

  test("another's card is not found, and a repeated request adds one card", async () => {
    const [diver, other] = [await newUser(server), await newUser(server)];
    const key = {'idempotency-key': randomUUID()};
    const {body} = await diver.post('/certifications', CARD, key);
    await diver.post('/certifications', CARD, key);
    const url = `/certifications/${body.id}`;
    expect((await other.put(url, CARD)).status).toBe(404);
    expect((await other.delete(url)).status).toBe(404);
    expect((await diver.get('/certifications')).body.items).toEqual([body]);
  });

  test('a wallet holds only so many', async () => {
    const diver = await newUser(server);
    await server.db
      .insert(certifications)
      .values(
        Array(MAX_CERTIFICATIONS).fill({...CARD, userId: diver.id, files: []}),
      );
    const reply = await diver.post('/certifications', CARD);
    expect(reply.body.code).toBe('TOO_MANY_CERTIFICATIONS');
  });

  test('the sample diver gets one card with both sides, however often the demo starts', async () => {
    const diver = await newUser(server);
    const world = {
      diverId: diver.id,
      operatorUserId: '',
      editorId: '',
      centres: [],
    };
    await installSampleWallet(server.context, world);
    await installSampleWallet(server.context, world);
    const {body} = await diver.get('/me/wallet');
    expect(body.certifications).toMatchObject([{level: 'open_water'}]);
    expect(body.files).toMatchObject([
      {type: 'image/png'},
      {type: 'image/png'},
    ]);
  });
});

test('"Download my data" holds the whole wallet', async () => {
  const diver = await newUser(server);
  const id = await upload(diver);
  await diver.post('/certifications', {...CARD, files: [id]});
  await diver.put('/me/medical', {allergies: 'Latex'});
  expect((await diver.get('/me/export')).body).toMatchObject({
    certifications: [CARD],
    certificationFiles: [{id, base64: samplePdf().toString('base64')}],
    medicalRecord: {allergies: 'Latex'},
    medicalRecordReaders: [],
  });
});
