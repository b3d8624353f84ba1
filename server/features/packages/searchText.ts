import {foldText} from '@dive/domain/rules/text';
import {arrayContains, eq, inArray, or, type SQL, sql} from 'drizzle-orm';
import type {Context} from '../../context';
import {containing} from '../../database/statements';
import {operators} from '../centres/tables';
import {destinations} from '../guide/tables';
import {packages} from './tables';

export type Changed =
  | {packageIds: string[]}
  | {operatorId: string}
  | {destinationId: string}
  | {siteId: string};

function affectedBy(changed: Changed): SQL | undefined {
  if ('packageIds' in changed) {
    return inArray(packages.id, changed.packageIds);
  }
  if ('operatorId' in changed) {
    return eq(packages.operatorId, changed.operatorId);
  }
  if ('destinationId' in changed) {
    return eq(packages.destinationId, changed.destinationId);
  }
  return or(
    eq(packages.siteId, changed.siteId),
    arrayContains(packages.otherSiteIds, [changed.siteId]),
  );
}

/** Call it after a change to any name or animal that packages are found by. */
export async function reindexPackages(
  {db}: Pick<Context, 'db'>,
  changed: Changed,
): Promise<void> {
  const rows = await db
    .select({
      id: packages.id,
      words: sql<string>`concat_ws(' ', ${packages.title},
        ${packages.description}, ${operators.name}, ${destinations.name}, (
          select string_agg(
            site.name || ' ' || array_to_string(site.marine_life, ' '), ' ')
          from sites site where site.status = 'published'
            and site.id = any(${packages.otherSiteIds} || ${packages.siteId})))`,
    })
    .from(packages)
    .innerJoin(operators, eq(operators.id, packages.operatorId))
    .innerJoin(destinations, eq(destinations.id, packages.destinationId))
    .where(affectedBy(changed));
  const folded = rows.map(({id, words}) => ({
    id,
    words: [...new Set(foldText(words).split(' '))].join(' '),
  }));
  await db.execute(sql`
    update packages set search_text = folded.words
    from json_to_recordset(${JSON.stringify(folded)}::text::json)
      as folded (id uuid, words text)
    where packages.id = folded.id and search_text <> folded.words`);
}

/** A LIKE pattern for each word, longest first. "Turtles" finds "turtle". */
export function wordPatterns(typed: string): string[] {
  return (foldText(typed) || typed)
    .split(' ')
    .map(word => word.replace(/(?<=\p{L}{3})s$/u, ''))
    .sort((one, other) => other.length - one.length)
    .map(containing);
}
