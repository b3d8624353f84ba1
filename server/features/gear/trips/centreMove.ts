import {inArray} from 'drizzle-orm';
import type {Context} from '../../../context';
import {itemIdsOf} from '../orders/plan';
import {lockItems} from '../stock/shelves';
import {gearOrderLines, gearOrders} from '../tables';

/** Locks the bookings' orders, and then every item in them. */
export async function beforeCentreMove(
  context: Context,
  bookingIds: string[],
): Promise<void> {
  const {db} = context;
  const orders = await db
    .select({id: gearOrders.id, operatorId: gearOrders.operatorId})
    .from(gearOrders)
    .where(inArray(gearOrders.bookingId, bookingIds))
    .orderBy(gearOrders.id)
    .for('no key update');
  const [first] = orders;
  if (first) {
    const ids = orders.map(({id}) => id);
    const lines = await db
      .select({gearItemId: gearOrderLines.gearItemId})
      .from(gearOrderLines)
      .where(inArray(gearOrderLines.orderId, ids));
    await lockItems(context, {id: first.operatorId}, itemIdsOf(lines));
  }
}
