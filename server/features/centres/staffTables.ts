import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../database/columns';
import {owner, users} from '../accounts/tables';
import {operators} from './tables';

/** Who asked for a pending or declined centre. Approval ends it. */
export const applications = pgTable('applications', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  operatorId: uuid()
    .notNull()
    .unique('applications_operator')
    .references(() => operators.id, {onDelete: 'cascade'}),
});

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    digest: text().notNull().unique('invitations_digest'),
    ending: text().notNull(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    invitedBy: owner(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.operatorId), index().on(table.invitedBy)],
);
