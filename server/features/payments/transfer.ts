import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {allocations, ledger, payments} from './tables';

/** Hands what is left of a payment to a successor. Call in a transaction. */
export async function transferPayment(
  {db, clock}: Context,
  fromId: string,
  toId: string,
): Promise<void> {
  const [row] = await db
    .select({share: allocations, payment: payments})
    .from(allocations)
    .innerJoin(payments, eq(payments.id, allocations.paymentId))
    .where(eq(allocations.targetId, fromId))
    .for('no key update', {of: allocations});
  if (!row) {
    throw new Error('Only something paid for can hand on its payment');
  }
  const {share, payment} = row;
  await db
    .update(allocations)
    .set({remaining: 0})
    .where(eq(allocations.targetId, fromId));
  await db.insert(allocations).values({...share, targetId: toId});
  const entry = {
    ...share,
    operatorId: payment.operatorId,
    method: payment.method,
    test: payment.test,
    kind: 'transfer' as const,
    at: clock.now(),
  };
  await db.insert(ledger).values([
    {...entry, amount: -share.remaining},
    {...entry, targetId: toId, amount: share.remaining},
  ]);
}
