import {id, type Page, text} from '@dive/domain/models/common';
import type {SiteSearch} from '@dive/domain/models/guideSearch';
import type {SiteSummary} from '@dive/domain/models/site';
import type {Terms} from '@dive/domain/rules/search';
import {and, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Context} from '../../../context';
import {NO_ID} from '../../../database/cursorKeys';
import {pageOfRows, readCursor} from '../../../database/paging';
import {ofItsDestination, siteSummaryColumns} from '../columns';
import {afterName, pageByName} from '../nameOrder';
import {destinations, sites} from '../tables';
import {likeAny, siteConditions, speciesTerms} from './conditions';
import {endOf, rarestTerm} from './terms';

const wordKey = z.tuple([z.int().min(0).max(1), text(200), text(200), id]);
type WordKey = z.infer<typeof wordKey>;

/** The stretches of the word index that are left to read, and where each resumes. */
function stretches(beginnings: string[], after: WordKey | undefined): object[] {
  return [0, 1].flatMap(tier =>
    beginnings.flatMap(start => {
      const whole = {tier, start, word: start, sort: '', id: NO_ID};
      if (!after || tier > after[0]) {
        return whole;
      }
      const [lastTier, word, sort, lastId] = after;
      if (tier === lastTier && word.startsWith(start)) {
        return {...whole, word, sort, id: lastId};
      }
      const ahead = Buffer.from(start).compare(Buffer.from(word)) > 0;
      return tier === lastTier && ahead ? whole : [];
    }),
  );
}

/**
 * Walks the index of the rarest word and stops at a page's worth, so the cost
 * does not grow with the guide. Matches in a site's name come first. The
 * conditions are a scalar subquery to keep the planner from reordering that.
 */
async function sitesByWord(
  context: Context,
  search: SiteSearch,
  terms: Terms,
): Promise<Page<SiteSummary>> {
  const beginnings = await rarestTerm(context, terms);
  const unread = stretches(beginnings, readCursor(search.cursor, wordKey));
  const listedEarlier = sql`exists (
    select from site_words other
    where other.site_id = w.site_id
      and (other.tier, other.word) < (w.tier, w.word)
      and ${likeAny(
        sql`other.word`,
        beginnings.map(start => `${start}%`),
      )})`;
  const hits = sql`(
    select w.* from json_to_recordset(${JSON.stringify(unread)}::text::json)
      as r(tier smallint, start text, word text, sort text, id uuid), lateral (
        select * from site_words w
        where w.tier = r.tier and w.word < ${endOf(sql`r.start`)}
          and (w.word, w.sort_name, w.site_id) > (r.word, r.sort, r.id)
          and (select ${siteConditions(search, terms)} and not ${listedEarlier}
            from ${sites} join ${destinations} on ${ofItsDestination}
            where ${sites.id} = w.site_id)
        order by w.word, w.sort_name, w.site_id
        limit ${search.limit + 1}
      ) as w
    order by w.tier, w.word, w.sort_name, w.site_id
    limit ${search.limit + 1}) as hit`;
  const rows = await context.db
    .select({
      ...siteSummaryColumns,
      tier: sql<number>`hit.tier`,
      word: sql<string>`hit.word`,
    })
    .from(sites)
    .innerJoin(hits, sql`hit.site_id = ${sites.id}`)
    .innerJoin(destinations, ofItsDestination)
    .orderBy(sql`hit.tier, hit.word, hit.sort_name, hit.site_id`);
  return pageOfRows(rows, search.limit, row => [
    row.tier,
    row.word,
    row.sortName,
    row.id,
  ]);
}

async function sitesByName(
  {db}: Context,
  search: SiteSearch,
  terms: Terms,
): Promise<Page<SiteSummary>> {
  const rows = await db
    .select(siteSummaryColumns)
    .from(sites)
    .innerJoin(destinations, ofItsDestination)
    .where(
      and(
        siteConditions(search, terms),
        afterName(search.cursor, sites.sortName, sites.id),
      ),
    )
    .orderBy(sites.sortName, sites.id)
    .limit(search.limit + 1);
  return pageByName(rows, search.limit);
}

export function findSites(
  context: Context,
  search: SiteSearch,
  typed: Terms,
): Promise<Page<SiteSummary>> {
  const terms = [...typed, ...speciesTerms(search.species)];
  return terms.length === 0 || search.destination
    ? sitesByName(context, search, terms)
    : sitesByWord(context, search, terms);
}
