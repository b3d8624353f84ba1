import type {
  MessageFacts,
  MessageKind,
  MessageSubject,
} from '@dive/domain/models/inbox';
import {isNull} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, sequence} from '../../database/columns';
import {owner} from '../accounts/tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: sequence(),
    userId: owner(),
    kind: text().$type<MessageKind>().notNull(),
    subject: text().$type<MessageSubject>().notNull(),
    subjectId: uuid().notNull(),
    facts: jsonb().$type<MessageFacts>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  table => [
    index().on(table.userId, table.position),
    index('messages_unread').on(table.userId).where(isNull(table.readAt)),
    index().on(table.subjectId),
  ],
);
