import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {newReference} from '../../adapters/secrets';
import type {Context} from '../../context';
import {statement} from '../../database/statements';
import {endLapsedHolds} from './ending';
import type {Outing} from './outing';
import {seatColumns} from './seating';
import type {BookingRow, StoredSeat} from './tables';

/** A booking at today's price and terms, unless `values` brings older ones. */
export function newBooking(
  {session, offer, centre}: Outing,
  seats: StoredSeat[],
  values: Partial<BookingRow> & Pick<BookingRow, 'status' | 'createdAt'>,
  bookerName?: string,
): BookingRow {
  const {reference = newReference(), pricePerDiver = offer.pricePerDiver} =
    values;
  return {
    id: randomUUID(),
    reference,
    userId: null,
    sessionId: session.id,
    operatorId: centre.id,
    startAt: session.startAt,
    endAt: session.endAt,
    ...seatColumns({reference, pricePerDiver}, seats, bookerName),
    flightAt: null,
    pricePerDiver,
    currency: offer.currency,
    terms: centre.terms,
    paymentRef: null,
    walkIn: false,
    walkInPhone: null,
    holdExpiresAt: null,
    holdExtended: false,
    holdSlot: null,
    idempotencyKey: null,
    requestDigest: null,
    paidAt: null,
    confirmedAt: null,
    drops: [],
    cancelledAt: null,
    cancelReason: null,
    cancelNote: '',
    movedFromId: null,
    movedToId: null,
    centreMove: null,
    ...values,
  };
}

const insertIfSeated = statement<
  Omit<BookingRow, 'seats'> & {seats: string},
  {id: string}
>(
  'take_seats',
  p => sql`
    with seated as (
      update sessions set seats_taken = seats_taken + ${p.divers}::int
      where id = ${p.sessionId} and seats_taken + ${p.divers}::int <= capacity
        and cancelled_at is null
        and start_at = ${p.startAt} and end_at = ${p.endAt}
      returning id, operator_id, start_at, end_at
    )
    insert into bookings (session_id, operator_id, start_at, end_at, id,
      reference, user_id, status, divers, seats, booker_dives, flight_at,
      price_per_diver, total, currency, terms, payment_ref, walk_in,
      walk_in_phone, search_text, hold_expires_at, hold_slot, idempotency_key,
      request_digest, created_at, paid_at, confirmed_at, moved_from_id)
    select seated.*, ${p.id}, ${p.reference}, ${p.userId}, ${p.status},
      ${p.divers}, ${p.seats}::text::jsonb, ${p.bookerDives}, ${p.flightAt},
      ${p.pricePerDiver}, ${p.total}, ${p.currency}, ${p.terms},
      ${p.paymentRef}, ${p.walkIn}, ${p.walkInPhone}, ${p.searchText},
      ${p.holdExpiresAt}, ${p.holdSlot}, ${p.idempotencyKey},
      ${p.requestDigest}, ${p.createdAt}, ${p.paidAt}, ${p.confirmedAt},
      ${p.movedFromId}
    from seated returning id`,
);

/**
 * The only way onto a session, and one statement, so it needs no transaction.
 * False if the seats are gone or the session changed since it was read.
 */
export async function takeSeats(
  {db}: Context,
  booking: BookingRow,
): Promise<boolean> {
  const seats = JSON.stringify(booking.seats);
  return (await insertIfSeated(db, {...booking, seats})).length > 0;
}

/** Inside `withSessions`, where only a hold that lapsed this instant can be in the way. */
export async function takeLockedSeats(
  context: Context,
  booking: BookingRow,
): Promise<void> {
  if (await takeSeats(context, booking)) {
    return;
  }
  await endLapsedHolds(context, [booking.sessionId]);
  if (!(await takeSeats(context, booking))) {
    throw new Error('The seats of a locked session were lost');
  }
}
