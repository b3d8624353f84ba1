import type {PaymentStatus, PaymentTargets} from '@dive/domain/models/payment';
import {and, eq, inArray} from 'drizzle-orm';
import type {Context} from '../../context';
import {targetsOf} from './payables';
import {paymentOfTarget} from './queries';
import {payments, refunds} from './tables';

/** What became of the account's payment for these, if it made one. */
export async function statusOf(
  context: Context,
  userId: string,
  named: PaymentTargets,
): Promise<PaymentStatus> {
  const {db, gateway} = context;
  const ids = targetsOf(context, named).map(target => target.id);
  const rows = await Promise.all(
    ids.map(targetId => paymentOfTarget(db, {targetId})),
  );
  const own = rows
    .flat()
    .map(row => row.payment)
    .filter(payment => payment.userId === userId);
  const {test} = gateway;
  if (own.some(payment => payment.state === 'open')) {
    return {state: 'pending', paymentRef: null, test};
  }
  if (own[0] && own.length === ids.length) {
    return {state: 'paid', paymentRef: own[0].id, test};
  }
  const [returned] = await db
    .select({id: payments.id})
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(
      and(
        inArray(refunds.targetId, ids),
        eq(payments.userId, userId),
        eq(payments.state, 'returned'),
      ),
    )
    .limit(1);
  return returned
    ? {state: 'refunded', paymentRef: returned.id, test}
    : {state: 'unpaid', paymentRef: null, test};
}
