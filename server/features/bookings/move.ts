import type {User} from '@dive/domain/models/account';
import type {Booking, MoveRequest} from '@dive/domain/models/booking';
import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {invalidField} from '../../refusal';
import {once} from '../housekeeping/once';
import {transferPayment} from '../payments/transfer';
import {endBookings} from './ending';
import {ownBooking, withBooking} from './locking';
import {outingOf, requireOnSale, requireSeats} from './outing';
import {outingForChange} from './partyFacts';
import {bookingFor} from './reading';
import {confirmWarnings} from './seating';
import {requireAction} from './steps';
import {type BookingRow, bookings} from './tables';
import {newBooking, takeLockedSeats} from './takeSeats';
import {leaveWaitlist} from './waitlist';

async function move(
  context: Context,
  user: User,
  booking: BookingRow,
  {sessionId, acknowledged}: MoveRequest,
): Promise<string> {
  const now = context.clock.now();
  requireAction(booking, 'move', now);
  const {offer} = await outingOf(context, booking.sessionId);
  const {extra: facts, ...target} = await outingForChange(context, {
    userId: user.id,
    bookingId: booking.id,
    sessionId,
  });
  if (target.offer.id !== offer.id || sessionId === booking.sessionId) {
    throw invalidField(
      'sessionId',
      'otherSession',
      'Choose another session of the same package.',
    );
  }
  requireOnSale(target, now);
  requireSeats(target, booking.divers);
  const party = booking.seats.map(seat => ({
    ...seat,
    certLevel: seat.who === 'booker' ? user.certLevel : seat.certLevel,
    attendance: null,
  }));
  const seats = await confirmWarnings(context, target, party, {
    acknowledged,
    flightAt: booking.flightAt?.toISOString(),
    overlapping: facts.overlapping,
  });
  const {reference, pricePerDiver, currency, terms, flightAt} = booking;
  const successor = newBooking(
    target,
    seats,
    {
      // The centre has yet to confirm the new date.
      status: 'paid',
      createdAt: now,
      userId: user.id,
      movedFromId: booking.id,
      paymentRef: booking.paymentRef,
      paidAt: booking.paidAt,
      reference,
      pricePerDiver,
      currency,
      terms,
      flightAt,
    },
    user.displayName,
  );
  await takeLockedSeats(context, successor);
  await endBookings(context, eq(bookings.id, booking.id), {
    reason: 'moved',
    movedToId: successor.id,
  });
  await transferPayment(context, booking.id, successor.id);
  await leaveWaitlist(context, user.id, sessionId);
  return successor.id;
}

/** Gives the new booking, which keeps the reference and the price paid. */
export async function moveBooking(
  context: Context,
  user: User,
  key: string | null,
  bookingId: string,
  to: MoveRequest,
): Promise<Booking> {
  const request = ['move', bookingId, to.sessionId];
  const movedToId = await once(context, {userId: user.id, key, request}, () =>
    withBooking(
      context,
      ownBooking(user, bookingId),
      booking => move(context, user, booking, to),
      [to.sessionId],
    ),
  );
  return bookingFor(context, user, movedToId);
}
