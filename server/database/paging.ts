import type {Page} from '@dive/domain/models/common';
import type {z} from 'zod';
import {invalidField} from '../refusal';

/** The sort key that the last page ended on, checked like any other input. */
export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'cursor', 'The cursor is not from this list.');
  }
}

/** Takes up to `limit + 1` rows: the extra one shows that there are more. */
export function pageOfRows<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** `pageOfRows`, with each row made into a reply's item. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const {items, next} = pageOfRows(rows, limit, keyOf);
  return {items: items.map(row => present(row)), next};
}
