import type {User} from '@dive/domain/models/account';
import type {Booking, PartyChange} from '@dive/domain/models/booking';
import {MAX_DIVERS} from '@dive/domain/models/package';
import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {invalidField, Refusal} from '../../refusal';
import {once} from '../housekeeping/once';
import {paymentOfTarget} from '../payments/queries';
import {refund} from '../payments/refunds';
import {freeSeats} from './ending';
import {ownBooking, withBooking} from './locking';
import {type Outing, requireOnSale, requireSeats} from './outing';
import {outingForChange} from './partyFacts';
import {bookingFor} from './reading';
import {
  confirmWarnings,
  flightOf,
  isSamePerson,
  seatColumns,
  seatParty,
} from './seating';
import {requireAction, wrongStatus} from './steps';
import {type BookingRow, bookings, type StoredSeat} from './tables';

const SEAT_NUMBERS = Array.from({length: MAX_DIVERS}, (_, index) => index + 1);

/** Whoever stays keeps their seat's number, warnings and check-in. */
function reseat(before: StoredSeat[], wanted: StoredSeat[]): StoredSeat[] {
  const vacated = before.filter(old => !wanted.some(s => isSamePerson(s, old)));
  const numbers = [
    ...vacated.map(({number}) => number),
    ...SEAT_NUMBERS.filter(number =>
      before.every(old => old.number !== number),
    ),
  ];
  return wanted
    .map(seat => {
      const old = before.find(other => isSamePerson(other, seat));
      return old
        ? {
            ...seat,
            number: old.number,
            warnings: old.warnings,
            attendance: old.attendance,
          }
        : {...seat, number: numbers.shift() ?? seat.number};
    })
    .sort((one, other) => one.number - other.number);
}

async function requireResizable(
  context: Context,
  booking: BookingRow,
  outing: Outing,
  divers: number,
): Promise<void> {
  if (booking.status !== 'pending_payment') {
    throw wrongStatus(booking.status);
  }
  if ((await paymentOfTarget(context.db, {targetId: booking.id})).length > 0) {
    throw new Refusal('PAYMENT_PENDING', 'That booking is being paid for.');
  }
  if (divers > booking.divers) {
    requireOnSale(outing, context.clock.now());
    const seatsLeft = outing.seatsLeft + booking.divers;
    requireSeats({...outing, seatsLeft}, divers);
  }
}

/** Follows a change of a locked booking's seats through to its session and its gear. */
async function settleSeats(
  context: Context,
  {id: bookingId, sessionId, seats: before}: BookingRow,
  seats: StoredSeat[],
): Promise<void> {
  if (seats.length !== before.length) {
    await freeSeats(context, sessionId, before.length - seats.length);
  }
  const dropped = before
    .map(({number}) => number)
    .filter(number => seats.every(seat => seat.number !== number));
  for (const feature of dropped.length > 0 ? context.features : []) {
    await feature.onSeatsDropped?.(context, {bookingId, seats: dropped});
  }
}

export async function nameSeats(
  context: Context,
  user: User,
  bookingId: string,
  choice: PartyChange,
): Promise<Booking> {
  await withBooking(context, ownBooking(user, bookingId), async booking => {
    requireAction(booking, 'name', context.clock.now());
    const {extra: facts, ...outing} = await outingForChange(
      context,
      {userId: user.id, bookingId, sessionId: booking.sessionId},
      choice.companionIds ?? [],
    );
    const {divers = booking.divers} = choice;
    if (divers !== booking.divers) {
      await requireResizable(context, booking, outing, divers);
    }
    const seats = await confirmWarnings(
      context,
      outing,
      reseat(booking.seats, seatParty(user, choice, divers, facts)),
      {...choice, overlapping: facts.overlapping},
    );
    await context.db
      .update(bookings)
      .set({
        ...seatColumns(booking, seats, user.displayName),
        flightAt: flightOf(choice, outing),
      })
      .where(eq(bookings.id, bookingId));
    await settleSeats(context, booking, seats);
  });
  return bookingFor(context, user, bookingId);
}

export async function dropDiver(
  context: Context,
  user: User,
  key: string | null,
  bookingId: string,
  seatNumber: number,
): Promise<Booking> {
  const request = ['drop', bookingId, seatNumber];
  await once(context, {userId: user.id, key, request}, () =>
    withBooking(context, ownBooking(user, bookingId), async booking => {
      const now = context.clock.now();
      const seats = booking.seats.filter(({number}) => number !== seatNumber);
      if (seats.length === booking.divers) {
        throw invalidField('seat', 'seat', 'The booking has no such seat.');
      }
      requireAction(booking, 'drop', now);
      await context.db
        .update(bookings)
        .set({
          ...seatColumns(booking, seats, user.displayName),
          drops: [...booking.drops, now.toISOString()],
        })
        .where(eq(bookings.id, bookingId));
      await settleSeats(context, booking, seats);
      await refund(context, bookingId, booking.pricePerDiver);
      return bookingId;
    }),
  );
  return bookingFor(context, user, bookingId);
}
