import {expect, test} from 'vitest';
import {serverForTests} from '../../testing/server';
import {newDestination, newUser} from '../../testing/world';

const server = serverForTests();

test('approval makes the applicant an operator, on the token they have', async () => {
  const diver = await newUser(server);
  const editor = await newUser(server, {role: 'editor'});
  const {body} = await diver.post('/operators', {
    name: 'X',
    destinationId: (await newDestination(server)).id,
    shopAddressText: 'a',
    currency: 'USD',
    phone: '+1 202 555 0100',
  });
  expect(body.status).toBe('pending');
  expect((await editor.post(`/operators/${body.id}/approve`)).body.status).toBe(
    'approved',
  );
  expect((await diver.get('/me')).body).toMatchObject({
    role: 'operator',
    operatorId: body.id,
  });
});
