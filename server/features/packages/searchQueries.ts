import type {PackageCard, PackageSearch} from '@dive/domain/models/package';
import type {Span} from '@dive/domain/rules/suitability';
import {type SQL, sql} from 'drizzle-orm';
import type {Db} from '../../database/database';
import {only, type Statement, statement} from '../../database/statements';
import {
  anySession,
  candidates,
  CLOSED,
  INDEXED,
  type Indexed,
  matches,
  opaque,
  type Params,
  PLACES,
  type SearchParams,
} from './matchQueries';
import {seatsLeftOf} from './seats';

export type SearchRow = Omit<PackageCard, 'startAt' | 'endAt' | 'days'> & {
  startMs: number;
  endMs: number;
  meetings: Span[] | null;
  timeZone: string;
};

interface Found {
  rows: SearchRow[];
  total: number;
}

const isInPlace = (used: Indexed[]): boolean =>
  PLACES.some(place => used.includes(place));

interface Order {
  key: SQL;
  /** The key that the last page ended on. */
  last: (p: Params) => SQL;
  /** The matches past the last page, in order, read only as far as needed. */
  walk: (p: Params, used: Indexed[], when: SQL) => SQL;
}

const BY_PRICE: Order = {
  key: sql`m.currency, m.price_per_diver, m.id`,
  last: p => sql`${opaque(p.afterCurrency, 'text')},
    ${opaque(p.afterPrice, 'bigint')}, ${opaque(p.afterId, 'uuid')}`,
  walk(p, used, when) {
    const found = candidates(p, used, true);
    // A place has few packages: `offset 0` has them found first, and then sorted.
    const inOrder = isInPlace(used)
      ? sql`select * from (${found} offset 0) m order by ${BY_PRICE.key}`
      : found;
    return sql`
      select * from (${matches(p, inOrder)}) m
      where ${when} and (${BY_PRICE.key}) > (${BY_PRICE.last(p)})
      order by ${BY_PRICE.key}`;
  },
};

/**
 * Sessions that the page may lie among: it ends no later than the sample's own
 * would. A place's are found through its centres, not among everyone's.
 */
function sessionsToWalk(p: Params, used: Indexed[]): SQL {
  const lastStart = sql`(select max(start_at) from sample_page)`;
  return isInPlace(used)
    ? sql`
      select start_at, package_id, day, cancelled_at from sessions
      where operator_id = any(array(
          select distinct operator_id from (${candidates(p, used)}) p))
        and day between (select ${p.afterStart}::timestamptz::date - 1)
          and ${lastStart}::date + 1
        and start_at between ${opaque(p.afterStart, 'timestamptz')} and ${lastStart}
      offset 0`
    : sql`select * from sessions where start_at <= ${lastStart}`;
}

const BY_DATE: Order = {
  key: sql`m.start_at, m.id`,
  last: p =>
    sql`${opaque(p.afterStart, 'timestamptz')}, ${opaque(p.afterId, 'uuid')}`,
  // Without a limit of unknown size, the planner fetches and sorts the whole range.
  walk: (p, used, when) => sql`
    select m.* from (
      select distinct start_at, package_id from (${sessionsToWalk(p, used)}) s
      where (start_at, package_id) > (${BY_DATE.last(p)})
        and cancelled_at is null and day >= ${opaque(p.from, 'date')}
      order by start_at, package_id limit (select null::int)
    ) walked cross join lateral (
      ${matches(p, candidates(p, used))} where p.id = walked.package_id limit 1
    ) m
    where ${when} and m.start_at = walked.start_at
    order by walked.start_at, walked.package_id`,
};

/**
 * Takes a sample of the matches, which is also the count. If that is all of
 * them, it is sorted. If not, they are common enough that a walk in sort order
 * soon fills the page. Either way the work follows the page, not the tables.
 */
function sampleThenPage(p: Params, used: Indexed[], order: Order): SQL {
  const limit = opaque(p.limit, 'int');
  const isPartial = sql`(select total from counted) = ${p.sample}::int`;
  return sql`
    sample as materialized (
      ${matches(p, candidates(p, used))}
      where ${anySession(p)} limit ${opaque(p.sample, 'int')}
    ), counted as materialized (
      select count(*)::int as total from sample
    ), sample_page as materialized (
      select * from sample m where (${order.key}) > (${order.last(p)})
      order by ${order.key} limit ${limit}
    ), page as (
      select * from sample_page where not ${isPartial}
      union all (${order.walk(p, used, isPartial)} limit ${limit})
    )`;
}

/** Packages can be put in price order before any session is read, so one walk gives the page and the count. */
function cheapestPage(p: Params, used: Indexed[]): SQL {
  return sql`
    sample as materialized (
      ${BY_PRICE.walk(p, used, anySession(p))}
      limit (select ${p.sample}::int - ${p.seen}::int)
    ), counted as (
      select ${p.seen}::int + count(*)::int as total from sample
    ), page as (
      select * from sample m order by ${BY_PRICE.key} limit ${opaque(p.limit, 'int')}
    )`;
}

// Cheaper than an instant's text, to write and to read.
const inMs = (instant: string): SQL =>
  sql.raw(`round(date_part('epoch', ${instant}) * 1000)`);

const cardOf = (p: Params): SQL => sql`
  select p.id, p.operator_id as "operatorId", p.site_id as "siteId",
    p.destination_id as "destinationId", p.type, p.title, p.currency,
    p.price_per_diver as "pricePerDiver", p.active, p.photo_id as "photoId",
    p.required_cert_level as "requiredCertLevel",
    p.planned_depth_m as "plannedDepthM", p.description,
    (select name from operators where id = p.operator_id) as "operatorName",
    d.name as "destinationName", d.time_zone as "timeZone",
    sessions.id as "sessionId", ${inMs('sessions.start_at')} as "startMs",
    ${inMs('sessions.end_at')} as "endMs", sessions.meetings,
    ${seatsLeftOf(p.now)} as "seatsLeft"
  from sessions, packages p cross join lateral (
    select name, time_zone from destinations where id = p.destination_id limit 1
  ) d
  where p.ctid = m.package_row and sessions.ctid = m.session_row limit 1`;

/** The page comes as one JSON value, which spares the API's one thread 400 fields. */
function searchSql(p: Params, used: Indexed[], order: Order): SQL {
  const paging =
    order === BY_PRICE && !used.includes('word')
      ? cheapestPage(p, used)
      : sampleThenPage(p, used, order);
  return sql`
    with ${CLOSED}, ${paging}
    select total, to_json(array(
      select card from page m cross join lateral (${cardOf(p)}) card
      order by ${order.key}
    )) as rows
    from counted`;
}

const statements = new Map<string, Statement<SearchParams, Found[]>>();

/** There is one prepared statement for each sort and set of indexed filters. */
export async function findPackages(
  db: Db,
  params: SearchParams,
  sort: PackageSearch['sort'],
): Promise<Found> {
  const used = INDEXED.filter(filter => params[filter] !== null);
  const name = ['packages', sort, ...used].join('_');
  const search =
    statements.get(name) ??
    statement<SearchParams, Found>(name, p =>
      searchSql(p, used, sort === 'price' ? BY_PRICE : BY_DATE),
    );
  statements.set(name, search);
  return only(await search(db, params));
}
