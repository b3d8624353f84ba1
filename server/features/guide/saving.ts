import {
  and,
  eq,
  getTableColumns,
  inArray,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {Context} from '../../context';
import {batches} from '../../database/statements';
import {invalidField} from '../../refusal';
import {stopSellingAt} from '../packages/archivedSites';
import {indexSites, learnWords, splitWords} from './indexing';
import {
  type DestinationEntry,
  destinationRow,
  type SiteEntry,
  siteRow,
} from './rows';
import {destinations, sites} from './tables';

/** Edits take turns, since one can rewrite many rows of the search index. */
export async function lockGuide({db}: Context): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('guide'))`);
}

/** Inserts or replaces rows. As JSON, since the builder is slow with many. */
function upsert(
  table: typeof destinations | typeof sites,
  rows: object[],
): SQL {
  const keys = Object.keys(getTableColumns(table)).filter(
    key => key !== 'siteCount',
  );
  const names = keys.map(toSnakeCase);
  const list = (prefix: string): SQL =>
    sql.raw(names.map(name => `${prefix}"${name}"`).join());
  const json = JSON.stringify(
    rows.map(row =>
      Object.fromEntries(
        keys.map((key, at) => [names[at], row[key as keyof typeof row]]),
      ),
    ),
  );
  return sql`
    insert into ${table} (${list('')})
    select ${list('')}
    from json_populate_recordset(null::${table}, ${json}::text::json)
    on conflict (id) do update set (${list('')}) = (${list('excluded.')})`;
}

export async function recountSites(
  {db}: Context,
  destinationIds: string[],
): Promise<void> {
  await db
    .update(destinations)
    .set({
      siteCount: sql`(select count(*) from sites
        where destination_id = destinations.id and status = 'published')`,
    })
    .where(inArray(destinations.id, destinationIds));
}

/** Makes them searchable too. An entry with a known id replaces that row. */
export async function addDestinations(
  context: Context,
  entries: DestinationEntry[],
): Promise<string[]> {
  const rows = entries.map(destinationRow);
  for (const batch of batches(rows)) {
    await context.db.execute(upsert(destinations, batch));
    await learnWords(
      context,
      batch.flatMap(row => splitWords(row.words)),
    );
  }
  return rows.map(row => row.id);
}

/** Call it before the rows are saved, to find those that become archived. */
async function closeSites(
  context: Context,
  rows: {id: string; status: string}[],
): Promise<void> {
  const ids = rows.flatMap(({id, status}) => (status === 'archived' ? id : []));
  if (ids.length === 0) {
    return;
  }
  const closing = await context.db
    .select({id: sites.id, name: sites.name})
    .from(sites)
    .where(and(inArray(sites.id, ids), ne(sites.status, 'archived')));
  for (const site of closing) {
    await stopSellingAt(context, site);
  }
}

/** Makes them searchable too. An entry with a known id replaces that row. */
export async function addSites(
  context: Context,
  entries: SiteEntry[],
): Promise<string[]> {
  const destinationIds = [...new Set(entries.map(each => each.destinationId))];
  const parents = await context.db
    .select({id: destinations.id, words: destinations.words})
    .from(destinations)
    .where(inArray(destinations.id, destinationIds));
  if (parents.length < destinationIds.length) {
    throw invalidField('destinationId', 'destination', 'No such destination.');
  }
  const wordsOf = new Map(parents.map(each => [each.id, each.words]));
  const ids: string[] = [];
  for (const batch of batches(entries)) {
    const rows = batch.map(entry =>
      siteRow(entry, wordsOf.get(entry.destinationId) ?? ''),
    );
    await closeSites(context, rows);
    await context.db.execute(upsert(sites, rows));
    await indexSites(context, rows);
    ids.push(...rows.map(row => row.id));
  }
  await recountSites(context, destinationIds);
  return ids;
}

/** Sites are found by their destination's name and country too. */
export async function reindexSitesOf(
  context: Context,
  destinationId: string,
): Promise<void> {
  await addSites(
    context,
    await context.db
      .select()
      .from(sites)
      .where(eq(sites.destinationId, destinationId)),
  );
}
