import type {User} from '@dive/domain/models/account';
import type {
  Booking,
  MoveRequest,
  PartyChange,
} from '@dive/domain/models/booking';
import {MAX_DIVERS} from '@dive/domain/models/package';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../../context';
import {found, invalidField, Refusal} from '../../refusal';
import {once} from '../housekeeping/once';
import {paymentOfTarget} from '../payments/queries';
import {refund} from '../payments/refunds';
import {transferPayment} from '../payments/transfer';
import {endBookings, freeSeats} from './ending';
import {withBooking} from './locking';
import {type Outing, outingOf, requireOnSale, requireSeats} from './outing';
import {outingForParty, type PartyFacts} from './partyFacts';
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
import {newBooking, takeLockedSeats} from './takeSeats';
import {leaveWaitlist} from './waitlist';

export interface Asker {
  user: User;
  key: string | null;
}

const own = (user: User, bookingId: string): SQL | undefined =>
  and(eq(bookings.id, bookingId), eq(bookings.userId, user.id));

async function readFor(
  {db, clock}: Context,
  query: {userId: string; bookingId: string; sessionId: string},
  companionIds: string[] = [],
): Promise<Outing & {extra: PartyFacts}> {
  const [row] = await outingForParty(db, {
    ...query,
    companionIds,
    sameSession: true,
    key: null,
    now: clock.now(),
  });
  return found(row, 'session');
}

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
  await withBooking(context, own(user, bookingId), async booking => {
    requireAction(booking, 'name', context.clock.now());
    const {extra: facts, ...outing} = await readFor(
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
  {user, key}: Asker,
  bookingId: string,
  seatNumber: number,
): Promise<Booking> {
  const request = ['drop', bookingId, seatNumber];
  await once(context, {userId: user.id, key, request}, () =>
    withBooking(context, own(user, bookingId), async booking => {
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

async function move(
  context: Context,
  user: User,
  booking: BookingRow,
  {sessionId, acknowledged}: MoveRequest,
): Promise<string> {
  const now = context.clock.now();
  requireAction(booking, 'move', now);
  const {offer} = await outingOf(context, booking.sessionId);
  const {extra: facts, ...target} = await readFor(context, {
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
  {user, key}: Asker,
  bookingId: string,
  to: MoveRequest,
): Promise<Booking> {
  const request = ['move', bookingId, to.sessionId];
  const movedToId = await once(context, {userId: user.id, key, request}, () =>
    withBooking(
      context,
      own(user, bookingId),
      booking => move(context, user, booking, to),
      [to.sessionId],
    ),
  );
  return bookingFor(context, user, movedToId);
}
