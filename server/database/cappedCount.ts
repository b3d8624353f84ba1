import {COUNT_CAP} from '@dive/domain/models/centre';
import {type Column, type SQL, sql} from 'drizzle-orm';

/** Counts rows up to `COUNT_CAP`. Going by `next`, the index's next column, keeps it to that index. */
export function cappedCount(where: SQL | undefined, next: Column): SQL<number> {
  return sql`(select count(*)::int from (
    select from ${next.table} where ${where}
    order by ${next} limit ${sql.raw(String(COUNT_CAP))}) counted)`;
}
