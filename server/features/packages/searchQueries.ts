import type {PackageCard, PackageSearch} from '@dive/domain/models/package';
import type {Span} from '@dive/domain/rules/suitability';
import {type Placeholder, type SQL, sql} from 'drizzle-orm';
import {type Statement, statement} from '../../database/statements';
import {operators} from '../centres/tables';
import {seatsLeftOf} from './seats';

export const PLACES = ['destination', 'site', 'operator'] as const;

/** Filters that have an index, and so change the plan. Null when unused. */
const INDEXED = ['word', ...PLACES, 'currency'] as const;
type Indexed = (typeof INDEXED)[number];

export interface SearchParams extends Record<Indexed, string | null> {
  words: string[];
  types: string[];
  levels: string[];
  maxPrice: number;
  seats: number;
  from: string;
  to: string;
  /** Instants just outside `from` and `to` in every zone. */
  earliest: Date;
  latest: Date;
  now: Date;
  afterStart: Date;
  afterCurrency: string;
  afterPrice: number;
  afterId: string;
  /** Matches on earlier pages. */
  seen: number;
  /** Matches are counted up to here. */
  sample: number;
  limit: number;
}

export type SearchRow = Omit<PackageCard, 'startAt' | 'endAt' | 'days'> & {
  startMs: number;
  endMs: number;
  meetings: Span[] | null;
  timeZone: string;
  total: number;
};

type Params = Record<keyof SearchParams, Placeholder>;

// Listed, because "not approved" cannot use the index of statuses.
const NOT_SELLING = sql.raw(
  operators.status.enumValues
    .filter(status => status !== 'approved')
    .map(status => `'${status}'`)
    .join(),
);

// Hidden from the planner, which otherwise plans every call afresh.
const opaque = (value: Placeholder, type: string): SQL =>
  sql`(select ${value}::${sql.raw(type)})`;

/** A walk in price order must not be lured away by the index of words. */
function candidates(p: Params, used: Indexed[], walking = false): SQL {
  const hasWords = sql`p.search_text like ${opaque(p.word, 'text')}
    and p.search_text like all (${opaque(p.words, 'text[]')}::text[])`;
  const site = opaque(p.site, 'uuid');
  const indexed: Record<Indexed, SQL> = {
    word: walking ? sql`case when ${hasWords} then true end` : hasWords,
    destination: sql`p.destination_id = ${opaque(p.destination, 'uuid')}`,
    site: sql`(p.site_id = ${site} or p.other_site_ids @> array[${site}])`,
    operator: sql`p.operator_id = ${opaque(p.operator, 'uuid')}`,
    currency: sql`p.currency = ${opaque(p.currency, 'text')}`,
  };
  // As one condition, these leave the planner's choice of index alone.
  const others = sql`case when p.active
      and p.price_per_diver <= ${p.maxPrice}::bigint
      and p.type = any(${p.types}::text[])
      and p.required_cert_level = any(${p.levels}::text[])
    then p.operator_id not in (select id from closed)
    end`;
  return sql`
    select id, currency, price_per_diver, cutoff_min, ctid as package_row
    from packages p
    where ${sql.join([others, ...used.map(name => indexed[name])], sql` and `)}`;
}

function inDates(p: Params, after: SQL): SQL {
  return sql`sessions.cancelled_at is null and sessions.start_at > ${after}
    and sessions.start_at < ${opaque(p.latest, 'timestamptz')}
    and (sessions.day between ${p.from}::date and ${p.to}::date) is true`;
}

/** Saves a look at every package when nothing at all runs on those dates. */
const anySession = (p: Params): SQL => sql`(
  select true from sessions
  where ${inDates(p, opaque(p.earliest, 'timestamptz'))}
  order by start_at limit 1)`;

/**
 * Each of these packages with the first of its sessions that matches.
 * Within one statement, a row is found again soonest by its `ctid`.
 */
function matches(p: Params, packages: SQL): SQL {
  const onSaleAfter = sql`greatest(${p.earliest}::timestamptz,
    ${p.now}::timestamptz + make_interval(mins => p.cutoff_min))`;
  return sql`
    select p.id, p.currency, p.price_per_diver, p.package_row, first.*
    from (${packages}) p cross join lateral (
      select start_at, ctid as session_row from sessions
      where package_id = p.id and ${inDates(p, onSaleAfter)}
        and case when capacity - seats_taken >= ${p.seats}::int then true
          else ${seatsLeftOf(p.now)} >= ${p.seats}::int end
      order by start_at, id limit 1
    ) first`;
}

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
    const inOrder = PLACES.some(place => used.includes(place))
      ? sql`select * from (${found} offset 0) m order by ${BY_PRICE.key}`
      : found;
    return sql`
      select * from (${matches(p, inOrder)}) m
      where ${when} and (${BY_PRICE.key}) > (${BY_PRICE.last(p)})
      order by ${BY_PRICE.key}`;
  },
};

const BY_DATE: Order = {
  key: sql`m.start_at, m.id`,
  last: p =>
    sql`${opaque(p.afterStart, 'timestamptz')}, ${opaque(p.afterId, 'uuid')}`,
  // Without a limit of unknown size, the planner fetches and sorts the whole range.
  walk: (p, used, when) => sql`
    select m.* from (
      select distinct start_at, package_id from sessions
      where (start_at, package_id) > (${BY_DATE.last(p)})
        and start_at <= (select max(start_at) from sample)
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
    ), page as (
      (select * from sample m
        where not ${isPartial} and (${order.key}) > (${order.last(p)})
        order by ${order.key} limit ${limit})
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

function searchSql(p: Params, used: Indexed[], order: Order): SQL {
  const paging =
    order === BY_PRICE && !used.includes('word')
      ? cheapestPage(p, used)
      : sampleThenPage(p, used, order);
  return sql`
    with closed as materialized (
      select id from operators where status in (${NOT_SELLING})
    ), ${paging}
    select card.*, (select total from counted)
    from page m cross join lateral (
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
      where p.ctid = m.package_row and sessions.ctid = m.session_row limit 1
    ) card
    order by ${order.key}`;
}

const statements = new Map<string, Statement<SearchParams, SearchRow[]>>();

/** One prepared statement for each sort and set of indexed filters. */
export function searchStatement(
  params: SearchParams,
  sort: PackageSearch['sort'],
): Statement<SearchParams, SearchRow[]> {
  const used = INDEXED.filter(filter => params[filter] !== null);
  const name = ['packages', sort, ...used].join('_');
  const search =
    statements.get(name) ??
    statement<SearchParams, SearchRow>(name, p =>
      searchSql(p, used, sort === 'price' ? BY_PRICE : BY_DATE),
    );
  statements.set(name, search);
  return search;
}
