import {ROLES, UNITS} from '@dive/domain/models/account';
import {CERT_LEVELS} from '@dive/domain/models/common';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../database/columns';
import {operators} from '../centres/tables';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique('users_email'),
    passwordHash: text().notNull(),
    role: text({enum: ROLES}).notNull().default('diver'),
    displayName: text().notNull(),
    country: text().notNull(),
    units: text({enum: UNITS}).notNull().default('metric'),
    /** Kept by the wallet, so that a hold needs no look at the cards. */
    certLevel: text({enum: CERT_LEVELS}).notNull().default('none'),
    operatorId: uuid().references(() => operators.id),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
  },
  table => [index().on(table.operatorId)],
);

export const tokens = pgTable(
  'tokens',
  {
    digest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    usedAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
