import type {PackageCard, PackageSearch} from '@dive/domain/models/package';
import type {Span} from '@dive/domain/rules/suitability';
import {type Placeholder, type SQL, sql} from 'drizzle-orm';
import {type Statement, statement} from '../../database/statements';
import {operators} from '../centres/tables';
import {seatsLeftOf} from './seats';

/** Filters that have an index, and so change the plan. Null when unused. */
const INDEXED = [
  'word',
  'destination',
  'site',
  'operator',
  'currency',
] as const;
type Indexed = (typeof INDEXED)[number];

export interface SearchParams extends Record<Indexed, string | null> {
  words: string[];
  types: string[];
  levels: string[];
  maxPrice: number;
  seats: number;
  from: string;
  to: string;
  /** Instants that enclose `from` and `to` in every zone. */
  earliest: Date;
  latest: Date;
  now: Date;
  afterStart: Date;
  afterCurrency: string;
  afterPrice: number;
  afterId: string;
  /** Matches are counted up to here. */
  sample: number;
  limit: number;
}

export type SearchRow = Omit<PackageCard, 'days'> & {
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
function packageFilters(p: Params, used: Indexed[], walking: boolean): SQL {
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
  return sql.join([others, ...used.map(name => indexed[name])], sql` and `);
}

function inDates(p: Params): SQL {
  return sql`sessions.cancelled_at is null
    and sessions.start_at >= ${opaque(p.earliest, 'timestamptz')}
    and sessions.start_at < ${opaque(p.latest, 'timestamptz')}
    and (sessions.day between ${opaque(p.from, 'date')}
      and ${opaque(p.to, 'date')}) is true`;
}

/** Each matching package `p` with the `first` of its sessions that matches. */
function matches(p: Params, used: Indexed[], walking = false): SQL {
  return sql`
    select p.id, p.currency, p.price_per_diver, first.id as session_id,
      first.start_at
    from packages p cross join lateral (
      select id, start_at from sessions
      where package_id = p.id and ${inDates(p)}
        and start_at > ${p.now}::timestamptz + p.cutoff_min * interval '1 minute'
        and case when capacity - seats_taken >= ${p.seats}::int then true
          else ${seatsLeftOf(p.now)} >= ${p.seats}::int end
      order by start_at, id limit 1
    ) first
    where ${packageFilters(p, used, walking)}`;
}

/**
 * Sessions in time order, read only as far as the page needs. A row at a time,
 * because the planner would otherwise fetch and sort the whole range.
 */
function walkByDate(p: Params, used: Indexed[]): SQL {
  return sql`
    with recursive walked (start_at, package_id) as (
      select ${p.afterStart}::timestamptz, ${p.afterId}::uuid
      union all
      select following.* from walked cross join lateral (
        select start_at, package_id from sessions
        where (start_at, package_id) > (walked.start_at, walked.package_id)
          and start_at <= (select latest from counted) and cancelled_at is null
          and day >= ${opaque(p.from, 'date')}
        order by start_at, package_id limit 1
      ) following
    )
    select m.* from walked cross join lateral (
      ${matches(p, used)} and p.id = walked.package_id limit 1
    ) m
    where m.start_at = walked.start_at`;
}

/**
 * Takes a sample of the matches, which is also the count. If that is all of
 * them, it is sorted. If not, they are common enough that a walk in sort order
 * soon fills the page. Either way the work follows the page, not the tables.
 */
function searchSql(p: Params, used: Indexed[], byPrice: boolean): SQL {
  const limit = opaque(p.limit, 'int');
  const afterId = opaque(p.afterId, 'uuid');
  const afterStart = opaque(p.afterStart, 'timestamptz');
  const order = sql.raw(
    byPrice ? 'm.currency, m.price_per_diver, m.id' : 'm.start_at, m.id',
  );
  const after = byPrice
    ? sql`(${order}) > (${opaque(p.afterCurrency, 'text')},
        ${opaque(p.afterPrice, 'bigint')}, ${afterId})`
    : sql`(${order}) > (${afterStart}, ${afterId})`;
  const isPartial = sql`(select total from counted) = ${p.sample}::int`;
  const wanted = sql`${isPartial} and ${after}`;
  const walk = byPrice
    ? sql`select * from (${matches(p, used, true)}) m where ${wanted} order by ${order}`
    : sql`${walkByDate(p, used)} and ${wanted}`;
  return sql`
    with closed as materialized (
      select id from operators where status in (${NOT_SELLING})
    ), sample as materialized (
      ${matches(p, used)} and (
        select true from sessions where ${inDates(p)} order by start_at limit 1)
      limit ${opaque(p.sample, 'int')}
    ), counted as materialized (
      select count(*)::int as total, max(start_at) as latest from sample
    ), page as (
      (select * from sample m where not ${isPartial} and ${after}
        order by ${order} limit ${limit})
      union all (${walk} limit ${limit})
    )
    select card.*, (select total from counted), o.name as "operatorName",
      d.name as "destinationName", d.time_zone as "timeZone"
    from page m cross join lateral (
      select p.id, p.operator_id as "operatorId", p.site_id as "siteId",
        p.destination_id as "destinationId", p.type, p.title, p.currency,
        p.price_per_diver as "pricePerDiver", p.active, p.photo_id as "photoId",
        p.required_cert_level as "requiredCertLevel",
        p.planned_depth_m as "plannedDepthM", p.description,
        sessions.id as "sessionId", sessions.start_at as "startAt",
        sessions.end_at as "endAt", sessions.meetings,
        ${seatsLeftOf(p.now)} as "seatsLeft"
      from packages p, sessions
      where p.id = m.id and sessions.id = m.session_id limit 1
    ) card
    cross join lateral (
      select name from operators where id = card."operatorId" limit 1
    ) o cross join lateral (
      select name, time_zone from destinations
      where id = card."destinationId" limit 1
    ) d
    order by ${order}`;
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
      searchSql(p, used, sort === 'price'),
    );
  statements.set(name, search);
  return search;
}
