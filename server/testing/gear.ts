import {ok} from './bookings';
import type {Client, TestServer} from './server';
import {GOOD_CARD, newCentre, newUser} from './world';

export const may = (day: number) => `2027-05-${String(day).padStart(2, '0')}`;

export const rent = (
  item: {id: string},
  from: number,
  to: number,
  qty = 1,
) => ({
  gearItemId: item.id,
  mode: 'rent',
  qty,
  startDate: may(from),
  endDate: may(to),
});

export const buy = (item: {id: string}, qty = 1) => ({
  gearItemId: item.id,
  mode: 'buy',
  qty,
});

/** A centre in Bali's zone, a diver, and the calls that most gear tests make. */
export async function newGearShop(
  server: TestServer,
  values: Parameters<typeof newCentre>[1] = {},
) {
  const centre = await newCentre(server, values);
  const {staff} = centre;
  const diver = await newUser(server);
  const hold = (lines: object[], rest: object = {}, as: Client = diver) =>
    as.post('/gear-orders', {fulfilment: 'pickup', lines, ...rest});
  const pay = (targets: object, as: Client = diver) =>
    as.post('/payments', {...targets, card: GOOD_CARD});
  const read = (order: {id: string}) =>
    ok(staff.get(`/centre/gear-orders/${order.id}`));
  return {
    centre,
    staff,
    diver,
    hold,
    pay,
    read,
    list: (item: object = {}) =>
      ok(
        staff.post('/gear-items', {
          name: 'Wetsuit',
          category: 'wetsuit',
          rentPerDay: 1500,
          salePrice: 20000,
          stock: 1,
          ...item,
        }),
      ),
    async order(lines: object[], rest: object = {}) {
      const held = await ok(hold(lines, rest));
      await ok(pay({gearOrderId: held.id}));
      return read(held);
    },
    async handOver(order: {id: string}) {
      await ok(staff.post(`/gear-orders/${order.id}/confirm`));
      await ok(staff.post(`/gear-orders/${order.id}/ready`));
      return ok(
        staff.post(`/gear-orders/${order.id}/dispatch`, {acceptShort: true}),
      );
    },
    async free(item: {id: string}, from: number, to = from) {
      const path = `/gear-items/${item.id}?from=${may(from)}&to=${may(to)}`;
      return (await ok(diver.get(path))).available;
    },
    async configure(change: object) {
      const {settings} = await ok(staff.get('/centre/gear-settings'));
      return ok(staff.put('/centre/gear-settings', {...settings, ...change}));
    },
    async inbox() {
      const {items} = await ok(diver.get('/inbox?limit=100'));
      return items.map((message: {kind: string}) => message.kind).reverse();
    },
    /** Sets the clock to a time at the centre. */
    at: (day: number, time = '09:00') =>
      server.clock.set(`${may(day)}T${time}:00+08:00`),
  };
}
