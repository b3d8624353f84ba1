import {and, eq} from 'drizzle-orm';
import type {Context} from '../../../context';
import {gearOrders} from '../tables';

/** Paid orders that the centre has yet to confirm. */
export async function countWaitingGearOrders(
  {db}: Context,
  operatorId: string,
): Promise<number> {
  return db.$count(
    gearOrders,
    and(eq(gearOrders.operatorId, operatorId), eq(gearOrders.status, 'paid')),
  );
}
