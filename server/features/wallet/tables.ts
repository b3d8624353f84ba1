import {CERT_LEVELS} from '@dive/domain/models/common';
import {WALLET_FILE_TYPES} from '@dive/domain/models/wallet';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {bytes, instant} from '../../database/columns';
import {owner, users} from '../accounts/tables';
import {bookings} from '../bookings/tables';

export const certifications = pgTable(
  'certifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    agency: text().notNull(),
    level: text({enum: CERT_LEVELS}).notNull(),
    number: text().notNull(),
    issuedOn: date().notNull(),
    files: uuid().array().notNull(),
  },
  table => [index().on(table.userId)],
);

export const walletFiles = pgTable(
  'wallet_files',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    type: text({enum: WALLET_FILE_TYPES}).notNull(),
    size: integer().notNull(),
    sealed: bytes().notNull(),
    /** False until a certification names it. */
    attached: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId),
    index('wallet_files_loose')
      .on(table.createdAt)
      .where(sql`not ${table.attached}`),
  ],
);

export const medicalRecords = pgTable('medical_records', {
  userId: owner().primaryKey(),
  sealed: bytes().notNull(),
});

export const medicalReads = pgTable(
  'medical_reads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    readerId: uuid().references(() => users.id, {onDelete: 'set null'}),
    readAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.readerId)],
);
