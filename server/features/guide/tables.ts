import {doublePrecision, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

export const destinations = pgTable('destinations', {
  id: uuid().primaryKey().defaultRandom(),
  /** Names an entry of the starter guide, such as "bali". */
  starterKey: text().unique('destinations_starter_key'),
  name: text().notNull(),
  country: text().notNull(),
  timeZone: text().notNull(),
  overview: text().notNull().default(''),
  regulations: text().notNull().default(''),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
});

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey().defaultRandom(),
    destinationId: uuid()
      .notNull()
      .references(() => destinations.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    minDepthM: doublePrecision().notNull(),
    maxDepthM: doublePrecision().notNull(),
    difficulty: text({enum: ['easy', 'moderate', 'advanced']}).notNull(),
    marineLife: text().array().notNull().default([]),
    typicalConditions: text().notNull().default(''),
    /** Divers see only what is published. */
    status: text({enum: ['draft', 'published', 'archived']})
      .notNull()
      .default('published'),
  },
  table => [index().on(table.destinationId)],
);
