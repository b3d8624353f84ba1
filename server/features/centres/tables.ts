import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../database/columns';
import {destinations} from '../guide/tables';

export const operators = pgTable(
  'operators',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    destinationId: uuid()
      .notNull()
      .references(() => destinations.id),
    status: text({
      enum: ['pending', 'approved', 'suspended', 'declined'],
    }).notNull(),
    shopAddressText: text().notNull(),
    payoutAccountRef: text().notNull().default(''),
    currency: text().notNull(),
    phone: text().notNull(),
    /** Shown at Checkout; a booking keeps the text that was accepted. */
    terms: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.destinationId)],
);
