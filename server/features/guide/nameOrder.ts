import type {Page} from '@dive/domain/models/common';
import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {nameKey} from '../../database/cursorKeys';
import {pageOfRows, readCursor} from '../../database/paging';

/** The rows after the cursor, in a list that is ordered by these two columns. */
export function afterName(
  cursor: string | undefined,
  sortName: SQLWrapper,
  rowId: SQLWrapper,
): SQL | undefined {
  const key = readCursor(cursor, nameKey);
  return key && sql`(${sortName}, ${rowId}) > (${key[0]}, ${key[1]}::uuid)`;
}

export function pageByName<Row extends {id: string; sortName: string}>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return pageOfRows(rows, limit, row => [row.sortName, row.id]);
}
