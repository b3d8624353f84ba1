import {PAYMENT_GRACE_MS} from '@dive/domain/rules/holds';
import {sql} from 'drizzle-orm';
import type {Claim, Payable} from '../../context';
import {statement} from '../../database/statements';

// It writes only when the hold is about to end, which is seldom.
const claimHold = statement<
  {id: string; userId: string; now: Date; graceEnd: Date},
  Claim
>(
  'claim_booking',
  p => sql`
    with extended as (
      update bookings set hold_expires_at = ${p.graceEnd}, hold_extended = true
      where id = ${p.id} and (user_id = ${p.userId}
        and status = 'pending_payment' and not hold_extended
        and hold_expires_at > ${p.now} and hold_expires_at < ${p.graceEnd}) is true
    )
    select b.operator_id as "operatorId", b.currency, b.total,
      b.status = 'pending_payment' and b.hold_expires_at > ${p.now}
        and (select status = 'approved' from operators where id = b.operator_id)
        as live
    from bookings b
    where b.id = ${p.id} and (b.user_id = ${p.userId}) is true`,
);

// Here and above, "is true" keeps the planner to the primary key: the indexes
// of holds look tiny to it, however busy they are.
const payHold = statement<
  {id: string; total: number; paymentRef: string; now: Date},
  {id: string}
>(
  'pay_booking',
  p => sql`
    with paid as (
      update bookings
      set status = 'paid', payment_ref = ${p.paymentRef}, paid_at = ${p.now}
      where id = ${p.id} and (status = 'pending_payment'
        and hold_expires_at > ${p.now} and total = ${p.total}) is true
      returning id, session_id, user_id
    ), no_longer_waiting as (
      delete from waitlist where session_id = (select session_id from paid)
        and user_id = (select user_id from paid)
    )
    select id from paid`,
);

export const bookingPayable: Payable = {
  kind: 'booking',
  async claim({db}, target) {
    const graceEnd = new Date(target.now.getTime() + PAYMENT_GRACE_MS);
    return (await claimHold(db, {...target, graceEnd}))[0];
  },
  markPaid: async ({db}, target) => (await payHold(db, target)).length > 0,
};
