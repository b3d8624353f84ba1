import type {User} from '@dive/domain/models/account';
import type {Booking, TripsQuery} from '@dive/domain/models/booking';
import type {Page} from '@dive/domain/models/common';
import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {Context} from '../../context';
import {timeKey} from '../../database/cursorKeys';
import {pageOfRows, readCursor} from '../../database/paging';
import {found} from '../../refusal';
import {users} from '../accounts/tables';
import {movementsOf} from '../payments/movements';
import {outingsOf} from './outing';
import {type BookingRecord, presentBooking} from './present';
import {bookings, diverDetails} from './tables';

/** Not cancelled, and not a lapsed hold. */
export function isLive(now: Date): SQL {
  return sql`(${bookings.status} in ('paid', 'confirmed')
    or ${bookings.status} = 'pending_payment' and ${bookings.holdExpiresAt} > ${now})`;
}

export function isUpcoming(now: Date): SQL {
  return sql`(${gt(bookings.endAt, now)} and ${isLive(now)})`;
}

/** The account's own booking, or one with the centre where it works. */
export function visibleTo(user: User, bookingId: string): SQL | undefined {
  return and(
    eq(bookings.id, bookingId),
    or(
      eq(bookings.userId, user.id),
      user.role === 'operator' && user.operatorId
        ? eq(bookings.operatorId, user.operatorId)
        : undefined,
    ),
  );
}

export function recordsWhere(
  {db}: Context,
  where: SQL | undefined,
  {order = [], limit}: {order?: SQL[]; limit?: number} = {},
): Promise<BookingRecord[]> {
  const query = db
    .select({
      booking: bookings,
      booker: {displayName: users.displayName, certLevel: users.certLevel},
      phone: diverDetails.phone,
    })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.userId))
    .leftJoin(diverDetails, eq(diverDetails.userId, bookings.userId))
    .where(where)
    .orderBy(...order);
  return limit ? query.limit(limit) : query;
}

export async function presentAll(
  context: Context,
  records: BookingRecord[],
): Promise<Booking[]> {
  const rows = records.map(({booking}) => booking);
  const outing = await outingsOf(
    context,
    rows.map(({sessionId}) => sessionId),
  );
  const movements = await movementsOf(
    context,
    rows.map(({id, sessionId}) => ({id, timeZone: outing(sessionId).timeZone})),
  );
  return records.map(record =>
    presentBooking(
      record,
      outing(record.booking.sessionId),
      movements.filter(({targetId}) => targetId === record.booking.id),
      context.clock.now(),
    ),
  );
}

export async function bookingFor(
  context: Context,
  user: User,
  bookingId: string,
): Promise<Booking> {
  const records = await recordsWhere(context, visibleTo(user, bookingId));
  return found((await presentAll(context, records))[0], 'booking');
}

export async function listTrips(
  context: Context,
  userId: string,
  {when, cursor, limit}: TripsQuery,
): Promise<Page<Booking>> {
  const upcoming = isUpcoming(context.clock.now());
  const forward = when === 'upcoming';
  const time = forward ? 'startAt' : 'endAt';
  const key = [bookings[time], bookings.id];
  const after = readCursor(cursor, timeKey);
  const records = await recordsWhere(
    context,
    and(
      eq(bookings.userId, userId),
      when &&
        (forward ? upcoming : and(not(upcoming), isNotNull(bookings.paidAt))),
      after &&
        sql`(${key[0]}, ${key[1]}) ${sql.raw(forward ? '>' : '<')}
          (${after[0]}, ${after[1]})`,
    ),
    {
      order: key.map(column => (forward ? column.getSQL() : desc(column))),
      limit: limit + 1,
    },
  );
  const {items, next} = pageOfRows(records, limit, ({booking}) => [
    booking[time],
    booking.id,
  ]);
  return {items: await presentAll(context, items), next};
}
