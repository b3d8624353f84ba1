import {type Placeholder, type SQL, sql} from 'drizzle-orm';
import {operators} from '../centres/tables';
import {AT_ARCHIVED_SITE, seatsLeftOf} from './seats';

export const PLACES = ['destination', 'site', 'operator'] as const;

/** Filters that have an index, and so change the plan. Null when unused. */
export const INDEXED = ['word', ...PLACES, 'currency'] as const;
export type Indexed = (typeof INDEXED)[number];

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

export type Params = Record<keyof SearchParams, Placeholder>;

// Listed, because "not approved" cannot use the index of statuses.
const NOT_SELLING = sql.raw(
  operators.status.enumValues
    .filter(status => status !== 'approved')
    .map(status => `'${status}'`)
    .join(),
);

// Hidden from the planner, which otherwise plans every call afresh.
export const opaque = (value: Placeholder, type: string): SQL =>
  sql`(select ${value}::${sql.raw(type)})`;

/** Centres that are not selling. `candidates` needs it in its statement's `with`. */
export const CLOSED = sql`closed as materialized (
  select id from operators where status in (${NOT_SELLING}))`;

/** Packages that pass the filters. A walk in price order must not be lured away by the index of words. */
export function candidates(p: Params, used: Indexed[], walking = false): SQL {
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
    select id, operator_id, currency, price_per_diver, cutoff_min,
      ctid as package_row
    from packages p
    where ${sql.join([others, ...used.map(name => indexed[name])], sql` and `)}`;
}

function inDates(p: Params, after: SQL): SQL {
  return sql`sessions.cancelled_at is null and sessions.start_at > ${after}
    and sessions.start_at < ${opaque(p.latest, 'timestamptz')}
    and (sessions.day between ${p.from}::date and ${p.to}::date) is true`;
}

/** Saves a look at every package when nothing at all runs on those dates. */
export const anySession = (p: Params): SQL => sql`(
  select true from sessions
  where ${inDates(p, opaque(p.earliest, 'timestamptz'))}
  order by start_at limit 1)`;

/**
 * Each of these packages with the first of its sessions that matches.
 * Within one statement, a row is found again soonest by its `ctid`.
 */
export function matches(p: Params, packages: SQL): SQL {
  const onSaleAfter = sql`greatest(${p.earliest}::timestamptz,
    ${p.now}::timestamptz + make_interval(mins => p.cutoff_min))`;
  return sql`
    select p.id, p.currency, p.price_per_diver, p.package_row, first.*
    from (${packages}) p cross join lateral (
      select start_at, ctid as session_row from sessions
      where package_id = p.id and ${inDates(p, onSaleAfter)}
        and case when ${AT_ARCHIVED_SITE} then false
          when capacity - seats_taken >= ${p.seats}::int then true
          else ${seatsLeftOf(p.now)} >= ${p.seats}::int end
      order by start_at, id limit 1
    ) first`;
}
