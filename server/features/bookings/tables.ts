import {
  CANCEL_REASONS,
  type CentreMove,
  type Seat,
} from '@dive/domain/models/booking';
import {CERT_LEVELS} from '@dive/domain/models/common';
import {isNotNull, type SQL, sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, money} from '../../database/columns';
import {owner, users} from '../accounts/tables';
import {sessions} from '../packages/tables';

export type StoredSeat = Omit<Seat, 'age'> & {birthDate: string | null};

// Each index of holds names its own column, or the planner would take either
// for any question: both look empty to it.
const isHoldWith = (column: string): SQL =>
  sql.raw(`status = 'pending_payment' and ${column} is not null`);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull(),
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    /** These three are the session's, which cannot change while it is booked. */
    operatorId: uuid().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** Read it through `statusAt`: lapse and completion follow from the time. */
    status: text({
      enum: ['pending_payment', 'paid', 'confirmed', 'cancelled'],
    }).notNull(),
    divers: integer().notNull(),
    seats: jsonb().$type<StoredSeat[]>().notNull(),
    /** Whether the account's owner holds one of the seats. */
    bookerDives: boolean().notNull().default(true),
    flightAt: instant(),
    pricePerDiver: money().notNull(),
    total: money().notNull(),
    currency: text().notNull(),
    terms: text().notNull().default(''),
    paymentRef: uuid(),
    walkIn: boolean().notNull().default(false),
    walkInPhone: text(),
    /** The folded reference and names. */
    searchText: text().notNull().default(''),
    holdExpiresAt: instant(),
    holdExtended: boolean().notNull().default(false),
    /** An account has only so many, which bounds its holds even in a race. */
    holdSlot: integer(),
    idempotencyKey: text(),
    requestDigest: text(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    confirmedAt: instant(),
    /** When each dropped diver was dropped. */
    drops: jsonb().$type<string[]>().notNull().default([]),
    cancelledAt: instant(),
    cancelReason: text({enum: CANCEL_REASONS}),
    cancelNote: text().notNull().default(''),
    movedFromId: uuid(),
    movedToId: uuid(),
    centreMove: jsonb().$type<CentreMove>(),
  },
  table => [
    uniqueIndex('bookings_key')
      .on(table.userId, table.idempotencyKey)
      .where(isNotNull(table.idempotencyKey)),
    uniqueIndex('bookings_hold_slot')
      .on(table.userId, table.holdSlot)
      .where(isHoldWith('hold_slot')),
    index('bookings_holds')
      .on(table.sessionId, table.holdExpiresAt)
      .where(isHoldWith('hold_expires_at')),
    index().on(table.sessionId),
    index().on(table.userId, table.endAt, table.startAt),
    index('bookings_queue').on(
      table.operatorId,
      table.status,
      table.startAt,
      table.id,
      table.endAt,
    ),
    check(
      'bookings_total',
      sql`${table.divers} > 0 and ${table.total} = ${table.pricePerDiver} * ${table.divers}`,
    ),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

export const companions = pgTable(
  'companions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    name: text().notNull(),
    certLevel: text({enum: CERT_LEVELS}).notNull(),
    birthDate: date(),
    gearSizes: jsonb().$type<Seat['gearSizes']>().notNull().default({}),
  },
  table => [index().on(table.userId)],
);

/** What a companion's row holds, for the account's owner. */
export const diverDetails = pgTable('diver_details', {
  userId: owner().primaryKey(),
  birthDate: date(),
  phone: text(),
  gearSizes: jsonb().$type<Seat['gearSizes']>().notNull().default({}),
});

export const waitlist = pgTable(
  'waitlist',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    userId: owner(),
    divers: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.sessionId, table.userId]}),
    index().on(table.userId),
  ],
);
