import {eq} from 'drizzle-orm';
import {writeCsv} from '../../../adapters/csv/write';
import type {Context} from '../../../context';
import {ofItsDestination} from '../columns';
import {destinations, sites} from '../tables';
import {cellOf, FIELDS, SHEET_COLUMNS} from './columns';

export async function exportSites(
  {db}: Context,
  destinationId: string | undefined,
): Promise<string> {
  const rows = await db
    .select({site: sites, destination: destinations.name})
    .from(sites)
    .innerJoin(destinations, ofItsDestination)
    .where(destinationId ? eq(sites.destinationId, destinationId) : undefined)
    .orderBy(destinations.sortName, sites.sortName, sites.id);
  return writeCsv(
    Object.values(SHEET_COLUMNS).flatMap(column => column.names.slice(0, 1)),
    rows.map(({site, destination}) => [
      destination,
      ...FIELDS.map(field => cellOf(site, field)),
      site.id,
      site.version,
    ]),
  );
}
