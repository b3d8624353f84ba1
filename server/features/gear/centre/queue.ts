import {
  type CentreGearOrder,
  type GearCounts,
  type GearQueue,
  type GearQueueQuery,
  OPEN_GEAR_STATUSES,
  type Shortage,
} from '@dive/domain/models/gearConsole';
import {isInShop, nextGearSteps} from '@dive/domain/rules/gearStatus';
import {foldText} from '@dive/domain/rules/text';
import {and, count, eq, inArray, isNotNull, like} from 'drizzle-orm';
import type {Context} from '../../../context';
import {containing, only, prepared} from '../../../database/statements';
import {pageOfOrders} from '../orders/list';
import {itemIdsOf} from '../orders/plan';
import {presentOrders} from '../orders/present';
import {onlyIf, type Order, readOrder} from '../orders/read';
import {readItems} from '../stock/shelves';
import {shortagesOf} from '../stock/shortages';
import {gearOrders} from '../tables';

const countByStatus = prepared<{operatorId: string}>()(
  'gear_queue_counts',
  (db, p) =>
    db
      .select({status: gearOrders.status, orders: count()})
      .from(gearOrders)
      .where(
        and(
          eq(gearOrders.operatorId, p.operatorId),
          inArray(gearOrders.status, OPEN_GEAR_STATUSES),
        ),
      )
      .groupBy(gearOrders.status),
);

export async function countOrders(
  {db}: Context,
  operatorId: string,
): Promise<GearCounts> {
  const counts = {paid: 0, confirmed: 0, ready: 0, dispatched: 0, returned: 0};
  const rows = await countByStatus(db, {operatorId});
  return {
    ...counts,
    ...Object.fromEntries(rows.map(row => [row.status, row.orders])),
  };
}

async function shortagesAmong(
  context: Context,
  orders: Order[],
): Promise<Shortage[]> {
  const waiting = orders.filter(order => isInShop(order.status));
  const [first] = waiting;
  if (!first) {
    return [];
  }
  const items = await readItems(
    context,
    itemIdsOf(waiting.flatMap(order => order.lines)),
  );
  return shortagesOf(context, first.shop, items);
}

/** For orders of one centre. Pass its shortages if they are at hand. */
export async function presentForCentre(
  context: Context,
  orders: Order[],
  known?: Shortage[],
): Promise<CentreGearOrder[]> {
  const [presented, shortages] = await Promise.all([
    presentOrders(context, orders),
    known ?? shortagesAmong(context, orders),
  ]);
  return presented.map(order => ({
    ...order,
    nextSteps: nextGearSteps(order),
    shortages: shortages.filter(short => short.orderId === order.id),
  }));
}

export async function showToCentre(
  context: Context,
  operatorId: string,
  id: string,
): Promise<CentreGearOrder> {
  const order = await readOrder(context, id);
  onlyIf(order.operatorId === operatorId, order);
  return only(await presentForCentre(context, [order]));
}

export async function listQueue(
  context: Context,
  operatorId: string,
  {status, q, date, booking, ...paging}: GearQueueQuery,
): Promise<GearQueue> {
  const words = q ? foldText(q).split(' ') : [];
  const where = and(
    eq(gearOrders.operatorId, operatorId),
    isNotNull(gearOrders.paidAt),
    status && eq(gearOrders.status, status),
    date ? eq(gearOrders.day, date) : undefined,
    booking ? eq(gearOrders.bookingId, booking) : undefined,
    ...words.map(word => like(gearOrders.searchText, word && containing(word))),
  );
  const open = OPEN_GEAR_STATUSES.some(candidate => candidate === status);
  const [{items, next}, counts] = await Promise.all([
    pageOfOrders(context, where, open, paging),
    countOrders(context, operatorId),
  ]);
  return {
    items: await presentForCentre(context, items),
    next,
    counts,
  };
}
