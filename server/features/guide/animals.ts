import type {Page, PageQuery} from '@dive/domain/models/common';
import type {AnimalPage} from '@dive/domain/models/guideSearch';
import {MONTHS} from '@dive/domain/models/place';
import type {Animal, SiteSummary} from '@dive/domain/models/site';
import {animalKey} from '@dive/domain/rules/animals';
import type {Terms} from '@dive/domain/rules/search';
import {and, arrayContains, desc, eq, not, type SQL, sql} from 'drizzle-orm';
import type {Context} from '../../context';
import {found} from '../../refusal';
import {ofItsDestination, siteIsPublished, siteSummaryColumns} from './columns';
import {siteReports} from './communityTables';
import {afterName, pageByName} from './nameOrder';
import {matching} from './search/conditions';
import {searchForgivingly} from './search/terms';
import {animals, destinations, siteAnimals, sites} from './tables';

const MAX_SUGGESTIONS = 20;
const MAX_SIGHTINGS = 8;
const MAX_COUNTED_REPORTS = 1000;

const isAtAPublishedSite = sql`(
  select true from site_animals
  where site_animals.animal_key = animals.key
    and (select ${siteIsPublished} from sites
      join destinations on ${ofItsDestination}
      where sites.id = site_animals.site_id)
  order by site_animals.sort_name limit 1)`;

function listedAnimals(
  {db}: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<Animal[]> {
  return db
    .select({key: animals.key, name: animals.name})
    .from(animals)
    .where(and(condition, isAtAPublishedSite))
    .orderBy(sql`length(${animals.key})`, animals.key)
    .limit(limit);
}

export function findAnimals(
  context: Context,
  terms: Terms,
  limit: number,
): Promise<Animal[]> {
  return listedAnimals(context, matching(animals.words, terms), limit);
}

export function suggestAnimals(
  context: Context,
  query: string | undefined,
): Promise<Page<Animal>> {
  return searchForgivingly(context, query, {
    run: async terms => ({
      items: await findAnimals(context, terms, MAX_SUGGESTIONS),
      next: null,
    }),
    isEmpty: ({items}) => items.length === 0,
    anyMatch: async () => false,
  });
}

async function sitesListing(
  {db}: Context,
  key: string,
  {cursor, limit}: PageQuery,
): Promise<Page<SiteSummary>> {
  const rows = await db
    .select(siteSummaryColumns)
    .from(siteAnimals)
    .innerJoin(sites, eq(sites.id, siteAnimals.siteId))
    .innerJoin(destinations, ofItsDestination)
    .where(
      and(
        eq(siteAnimals.animalKey, key),
        siteIsPublished,
        afterName(cursor, siteAnimals.sortName, siteAnimals.siteId),
      ),
    )
    .orderBy(siteAnimals.sortName, siteAnimals.siteId)
    .limit(limit + 1);
  return pageByName(rows, limit);
}

async function reportsNaming(
  {db}: Context,
  key: string,
): Promise<Pick<AnimalPage, 'reportsByMonth' | 'sightings'>> {
  const reports = await db
    .select({
      siteId: sites.id,
      siteName: sites.name,
      destinationName: destinations.name,
      lastSeenOn: siteReports.date,
    })
    .from(siteReports)
    .innerJoin(sites, eq(sites.id, siteReports.siteId))
    .innerJoin(destinations, ofItsDestination)
    .where(
      and(
        arrayContains(siteReports.animalKeys, [key]),
        not(siteReports.takenDown),
        siteIsPublished,
      ),
    )
    .orderBy(desc(siteReports.date))
    .limit(MAX_COUNTED_REPORTS);
  const months = reports.map(report => Number(report.lastSeenOn.slice(5, 7)));
  const siteIds = reports.map(report => report.siteId);
  return {
    reportsByMonth: MONTHS.map(
      month => months.filter(each => each === month).length,
    ),
    sightings: reports
      .filter((report, at) => siteIds.indexOf(report.siteId) === at)
      .slice(0, MAX_SIGHTINGS),
  };
}

export async function animalPageFor(
  context: Context,
  name: string,
  page: PageQuery,
): Promise<AnimalPage> {
  const key = animalKey(name);
  const isRelated = sql`(${animals.key} like ${`% ${key}`}
    or ${key}::text like '% ' || ${animals.key})`;
  const [[animal], listing, reports, related] = await Promise.all([
    context.db.select().from(animals).where(eq(animals.key, key)),
    sitesListing(context, key, page),
    reportsNaming(context, key),
    listedAnimals(context, isRelated, MAX_SUGGESTIONS),
  ]);
  const isPublic =
    page.cursor || listing.items.length + reports.sightings.length > 0;
  return {
    animal: found(isPublic ? animal : null, 'animal'),
    related,
    ...listing,
    ...reports,
  };
}
