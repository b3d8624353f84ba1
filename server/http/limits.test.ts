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
