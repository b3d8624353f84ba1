import {sql} from 'drizzle-orm';
import type {TestServer} from './server';

export interface StoredRow {
  table: string;
  row: Record<string, unknown>;
}

/** Remembers every table, so that each of many requests can meet the same data. */
export async function checkpoint({db}: TestServer) {
  const query = async <Row>(text: string) =>
    ((await db.execute(sql.raw(text))) as unknown as {rows: Row[]}).rows;
  const tables = await query<{name: string; columns: string}>(`
    select table_name::text as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by 1`);
  const forEach = (
    write: (table: (typeof tables)[number]) => string,
    glue: string,
  ) => tables.map(write).join(glue);
  const run = (statements: string) =>
    query(`do $$ begin ${statements}; end $$`);

  await run(`
    drop schema if exists saved cascade; create schema saved;
    ${forEach(({name}) => `create table saved."${name}" as table public."${name}"`, ';')}`);
  const rowsOf = ({name}: {name: string}) =>
    `select '${name}' as "table", to_jsonb(t) as row from public."${name}" t`;
  await run(`
    create view saved.everything as ${forEach(rowsOf, ' union all ')};
    create table saved.before as table saved.everything`);

  return {
    rows: () => query<StoredRow>('table saved.everything'),

    /** Goes back, and gives the rows that had been added and removed. A changed row is both. */
    async undo() {
      const changes = await query<StoredRow & {added: boolean}>(`
        with now as (table saved.everything)
        select *, true as added from (table now except table saved.before) a union all
        select *, false from (table saved.before except table now) r`);
      const changed = tables.filter(({name}) =>
        changes.some(({table}) => table === name),
      );
      if (changed.length > 0) {
        // A replica runs no triggers, so neither foreign keys nor the ledger object.
        await run(`
          set local session_replication_role = replica;
          ${changed.map(({name, columns}) => `delete from public."${name}"; insert into public."${name}" (${columns}) select ${columns} from saved."${name}"`).join(';')}`);
      }
      return {
        added: changes.filter(({added}) => added),
        removed: changes.filter(({added}) => !added),
      };
    },
  };
}

export type Checkpoint = Awaited<ReturnType<typeof checkpoint>>;
