import {expect, test} from 'vitest';
import {book, newPackage, newSession, ok} from '../../../testing/bookings';
import {newGearShop} from '../../../testing/gear';
import {HOUR, serverForTests} from '../../../testing/server';
import {newUser} from '../../../testing/world';
import {completeDeletion} from '../../privacy/deletion';

const server = serverForTests();

const ROUNDS = [1, 2, 3, 4, 5];

/** A diver on two boats of one day, with a wetsuit rented for the first. */
async function twoBoatsOneSuit() {
  const shop = await newGearShop(server);
  const offer = await newPackage(shop.centre);
  const boats = [
    await newSession(server, shop.centre, offer.id, {inMs: 62 * HOUR}),
    await newSession(server, shop.centre, offer.id, {inMs: 66 * HOUR}),
  ];
  const {id: bookingId} = await book(shop.diver, boats[0].id);
  await book(shop.diver, boats[1].id);
  await book(await newUser(server), boats[0].id);
  const day = boats[0].startAt.slice(0, 10);
  const {id: gearItemId} = await shop.list();
  const order = await shop.order(
    [{gearItemId, mode: 'rent', qty: 1, startDate: day, endDate: day}],
    {bookingId},
  );
  const callOff = ({id}: {id: string}) =>
    ok(shop.staff.post(`/sessions/${id}/cancel`, {reason: 'weather'}));
  return {shop, boats, order, callOff};
}

test('two boats called off at once refund the gear that they shared', async () => {
  for (const round of ROUNDS) {
    const {shop, boats, order, callOff} = await twoBoatsOneSuit();
    await Promise.all(boats.map(callOff));
    expect((await shop.read(order)).refunded, `round ${round}`).toBe(1500);
  }
});

test('an account is deleted while its boats are called off, and refunded once', async () => {
  for (const round of ROUNDS) {
    const {shop, boats, order, callOff} = await twoBoatsOneSuit();
    await ok(shop.diver.post('/me/deletion-request'));
    await Promise.all([
      completeDeletion(server.context, shop.diver.id),
      ...boats.map(callOff),
    ]);
    expect((await shop.read(order)).refunded, `round ${round}`).toBe(1500);
  }
});
