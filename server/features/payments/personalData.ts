import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {ledger, payments} from './tables';

export async function collectPayments(
  {db}: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    payments: await db
      .select({
        paymentRef: payments.id,
        for: ledger.targetKind,
        id: ledger.targetId,
        kind: ledger.kind,
        amount: ledger.amount,
        currency: payments.currency,
        at: ledger.at,
      })
      .from(payments)
      .innerJoin(ledger, eq(ledger.paymentId, payments.id))
      .where(eq(payments.userId, userId))
      .orderBy(ledger.position),
  };
}
