import {expect, test} from 'vitest';
import {buildApi} from '../app';
import {serverForTests} from '../testing/server';
import {newUser} from '../testing/world';

const server = serverForTests();
const json = {'content-type': 'application/json'};

test.each([
  ['a body over 1 MB', JSON.stringify({a: 'x'.repeat(2 ** 20)}), 413],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 413],
  ['broken JSON', '{"displayName":', 422],
  ['a poisoned prototype', '{"__proto__":{"role":"editor"}}', 422],
])('%s is refused', async (_, body, status) => {
  const diver = await newUser(server);
  expect(await diver.patch('/me', body, json)).toMatchObject({
    status,
    body: {code: expect.any(String), message: expect.any(String)},
  });
});

test('one address gets 12,000 requests a minute, and others are not affected', async () => {
  const api = await buildApi({...server.context, rateLimits: true});
  const from = (remoteAddress: string) => api.inject({url: '/', remoteAddress});
  const first = await from('127.0.0.2');
  expect(first.headers['x-ratelimit-remaining']).toBe('11999');
  await Promise.all(Array.from({length: 11_999}, () => from('127.0.0.2')));
  expect((await from('127.0.0.2')).json().code).toBe('RATE_LIMIT');
  expect((await from('127.0.0.3')).statusCode).toBe(302);
  await api.close();
});

test('replies are not cached, and pages may load only our own scripts', async () => {
  const {headers} = await (await newUser(server)).get('/me');
  expect(headers['cache-control']).toBe('no-store');
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
  expect(headers['content-security-policy']).not.toContain('script-src');
});

test('an empty body, a null and a blank filter each mean "left out"', async () => {
  const diver = await newUser(server);
  const stranger = {email: 'new@example.com', password: 'x', country: null};
  expect((await diver.post('/auth/session', stranger)).body.code).toBe(
    'PROFILE_REQUIRED',
  );
  expect((await diver.patch('/me', {displayName: null})).status).toBe(422);
  expect((await diver.get('/sites?destination=&month')).status).toBe(200);
  expect((await diver.get('/sites/no-such-id')).status).toBe(404);
  expect((await diver.post('/me/deletion-request', '', json)).status).toBe(200);
});

test("a client's own spelling of ids and times is understood", async () => {
  const diver = await newUser(server);
  const {body} = await diver.put('/dive-logs/Local:17', {
    date: '2020-05-03',
    siteText: 'Sample reef',
    entryTime: '09:30:00',
    bottomMin: 40,
    maxDepthM: 12,
    updatedAt: '2020-05-03T12:00-0200',
  });
  expect(body).toMatchObject({
    id: 'Local:17',
    entryTime: '09:30',
    updatedAt: '2020-05-03T14:00:00.000Z',
  });
  const deletion = await diver.delete(
    '/dive-logs/Local:17?updatedAt=2020-05-03T17:00:00+02:00',
  );
  expect(deletion.body.updatedAt).toBe('2020-05-03T15:00:00.000Z');
});
