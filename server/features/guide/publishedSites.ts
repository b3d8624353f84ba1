import {and, eq} from 'drizzle-orm';
import {prepared} from '../../database/statements';
import {sites} from './tables';

const MAX_CHOICES = 2000;

/** What a centre or an editor picks a site from. */
export const publishedSites = prepared<{destinationId: string}>()(
  'published_sites',
  (db, p) =>
    db
      .select({id: sites.id, name: sites.name})
      .from(sites)
      .where(
        and(
          eq(sites.destinationId, p.destinationId),
          eq(sites.status, 'published'),
        ),
      )
      .orderBy(sites.sortName, sites.name)
      .limit(MAX_CHOICES),
);
