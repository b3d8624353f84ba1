import {expect, test} from 'vitest';
import {DAY, serverForTests} from '../../testing/server';

const server = serverForTests();
const signIn = (body: object) => server.client().post('/auth/session', body);
const profile = {displayName: 'Sample Diver', country: 'nl'};

test('an unknown address asks for a profile, and then makes a diver', async () => {
  const login = {email: ' New@Example.com ', password: 'sample-password'};
  expect(await signIn(login)).toMatchObject({
    status: 422,
    body: {code: 'PROFILE_REQUIRED'},
  });
  const {body} = await signIn({...login, ...profile, role: 'editor'});
  expect((await server.client(body.token).get('/me')).body).toMatchObject({
    email: 'new@example.com',
    role: 'diver',
    country: 'NL',
  });
  expect((await signIn({...login, password: 'another-one'})).status).toBe(401);
});

test('a token ends at sign-out, or after 90 unused days', async () => {
  const login = {email: 'two@example.com', password: 'sample-password'};
  const phone = server.client(
    (await signIn({...login, ...profile})).body.token,
  );
  const tablet = server.client((await signIn(login)).body.token);
  await phone.delete('/auth/session');
  expect((await phone.get('/me')).status).toBe(401);
  server.clock.advance(89 * DAY);
  expect((await tablet.get('/me')).status).toBe(200);
  server.clock.advance(91 * DAY);
  expect((await tablet.get('/me')).status).toBe(401);
});

test('the OpenAPI document is open, and made from the schemas', async () => {
  const {body} = await server.client().get('/openapi.json');
  expect(JSON.stringify(body.paths['/auth/session'].post)).toContain('email');
});
