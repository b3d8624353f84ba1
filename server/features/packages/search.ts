import {id} from '@dive/domain/models/common';
import {MAX_PRICE} from '@dive/domain/models/currency';
import {
  PACKAGE_FILTERS,
  PACKAGE_TYPES,
  type PackageCard,
  type PackageFilter,
  type PackageResults,
  type PackageSearch,
} from '@dive/domain/models/package';
import {dayOf} from '@dive/domain/rules/wallTime';
import {levelsUpTo} from '@dive/domain/rules/suitability';
import {DAY_MS, WIDEST_OFFSET_MS} from '@dive/domain/rules/time';
import {z} from 'zod';
import type {Context} from '../../context';
import {instantKey, NO_ID} from '../../database/cursorKeys';
import {readCursor, toPage} from '../../database/paging';
import {PLACES, type SearchParams} from './matchQueries';
import {presentTimes} from './presentSession';
import {findPackages, type SearchRow} from './searchQueries';
import {wordPatterns} from './searchText';

/** The count reaches this far past the page; further where a place narrows it. */
const COUNT_AHEAD = 30;
const COUNT_AHEAD_IN_PLACE = 80;

const position = z.tuple([
  z.int().min(0).max(1_000_000),
  instantKey,
  z.string().regex(/^[A-Z]{3}$/),
  z.int(),
  id,
]);
type Position = z.infer<typeof position>;

const START: Position = [0, new Date(0), '', 0, NO_ID];

function paramsOf(
  search: PackageSearch,
  [seen, afterStart, afterCurrency, afterPrice, afterId]: Position,
  now: Date,
): SearchParams {
  const {destination, site, operator, limit} = search;
  const {from = '1900-01-01', to = '2200-01-01'} = search;
  const words = search.q ? wordPatterns(search.q) : [];
  const ahead = PLACES.some(place => search[place])
    ? COUNT_AHEAD_IN_PLACE
    : COUNT_AHEAD;
  const earliest = new Date(
    Math.max(now.getTime(), Date.parse(from) - WIDEST_OFFSET_MS - 1),
  );
  const isPastStart = search.sort === 'price' || afterStart >= earliest;
  return {
    word: words[0] ?? null,
    words,
    destination: destination ?? null,
    site: site ?? null,
    operator: operator ?? null,
    currency: search.currency ?? null,
    types: search.type ? [search.type] : [...PACKAGE_TYPES],
    levels: levelsUpTo(search.level ?? 'pro'),
    maxPrice: search.maxPrice ?? MAX_PRICE,
    seats: search.seats ?? 0,
    from,
    to,
    earliest,
    latest: new Date(Date.parse(to) + DAY_MS + WIDEST_OFFSET_MS),
    now,
    afterStart: afterStart < earliest ? earliest : afterStart,
    afterCurrency,
    afterPrice,
    afterId: isPastStart ? afterId : NO_ID,
    seen,
    sample: seen + limit + ahead + 1,
    limit: limit + 1,
  };
}

function presentCard(row: SearchRow): PackageCard {
  const start = new Date(row.startMs);
  const end = new Date(row.endMs);
  const {startAt, endAt, meetings} = presentTimes(
    {startAt: start, endAt: end, meetings: row.meetings},
    row.timeZone,
  );
  const days = row.meetings
    ? new Set(meetings.map(meeting => dayOf(meeting.startAt))).size
    : Math.ceil((row.endMs - row.startMs) / DAY_MS);
  return Object.assign(row, {startAt, endAt, days});
}

async function filtersToRelax(
  {db, clock}: Context,
  search: PackageSearch,
): Promise<PackageFilter[]> {
  const helpful: PackageFilter[] = [];
  for (const [filter, names] of Object.entries(PACKAGE_FILTERS)) {
    if (names.every(name => search[name] === undefined)) {
      continue;
    }
    const unset = Object.fromEntries(names.map(name => [name, undefined]));
    const params = {
      ...paramsOf({...search, ...unset}, START, clock.now()),
      // One match is proof enough.
      sample: 1,
      limit: 0,
    };
    if ((await findPackages(db, params, 'date')).total > 0) {
      helpful.push(filter as PackageFilter);
    }
  }
  return helpful;
}

export async function searchPackages(
  context: Context,
  search: PackageSearch,
): Promise<PackageResults> {
  const after = readCursor(search.cursor, position) ?? START;
  const [seen] = after;
  const params = paramsOf(search, after, context.clock.now());
  const {rows, total} = await findPackages(context.db, params, search.sort);
  const totalCapped = total === params.sample;
  return {
    ...toPage(
      rows,
      search.limit,
      row => [
        seen + search.limit,
        new Date(row.startMs),
        row.currency,
        row.pricePerDiver,
        row.id,
      ],
      presentCard,
    ),
    total: totalCapped ? total - 1 : total,
    totalCapped,
    relax: total === 0 ? await filtersToRelax(context, search) : [],
  };
}
