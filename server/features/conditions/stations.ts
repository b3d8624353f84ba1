import type {User} from '@dive/domain/models/account';
import type {Page} from '@dive/domain/models/common';
import {
  MAX_STATIONS,
  type NewStation,
  type Station,
  type StationPost,
  type StationWithKey,
} from '@dive/domain/models/conditions';
import {and, eq, isNull} from 'drizzle-orm';
import {digest, newToken} from '../../adapters/secrets';
import {zonedTimestamp} from '../../adapters/zones';
import type {Context} from '../../context';
import {only} from '../../database/statements';
import {found, Refusal} from '../../refusal';
import {destinationOf, managedBy, reporterOf} from './reporter';
import {postReports} from './reports';
import {stations} from './tables';

const LISTED_STATIONS = 500;

function presentStation(
  row: typeof stations.$inferSelect,
  zone: string,
): Station {
  return {
    id: row.id,
    name: row.name,
    createdAt: zonedTimestamp(row.createdAt, zone),
    lastPostedAt: row.lastPostedAt && zonedTimestamp(row.lastPostedAt, zone),
  };
}

export async function listStations(
  context: Context,
  user: User,
  destinationId: string | null | undefined,
): Promise<Page<Station>> {
  const {destination} = await reporterOf(context, user, destinationId);
  const rows = await context.db
    .select()
    .from(stations)
    .where(
      and(
        eq(stations.destinationId, destination.id),
        managedBy(user, stations.operatorId),
      ),
    )
    .orderBy(stations.name, stations.id)
    .limit(LISTED_STATIONS);
  return {
    items: rows.map(row => presentStation(row, destination.timeZone)),
    next: null,
  };
}

export async function addStation(
  context: Context,
  user: User,
  {name, destinationId}: NewStation,
): Promise<StationWithKey> {
  const {db, clock} = context;
  const {destination, operatorId} = await reporterOf(
    context,
    user,
    destinationId,
  );
  const owned = and(
    eq(stations.destinationId, destination.id),
    operatorId
      ? eq(stations.operatorId, operatorId)
      : isNull(stations.operatorId),
  );
  if ((await db.$count(stations, owned)) >= MAX_STATIONS) {
    throw new Refusal('STATION_LIMIT', 'Revoke a key before adding another.', {
      limit: MAX_STATIONS,
    });
  }
  const key = `station_${newToken()}`;
  const rows = await db
    .insert(stations)
    .values({
      keyDigest: digest(key),
      name,
      destinationId: destination.id,
      operatorId,
      createdAt: clock.now(),
    })
    .returning();
  return {...presentStation(only(rows), destination.timeZone), key};
}

/** Its reports go too, since a key is revoked when it can't be trusted. */
export async function revokeStation(
  {db}: Context,
  user: User,
  id: string,
): Promise<void> {
  const [revoked] = await db
    .delete(stations)
    .where(and(eq(stations.id, id), managedBy(user, stations.operatorId)))
    .returning({id: stations.id});
  found(revoked, 'station');
}

export function postFromStation(
  context: Context,
  key: string,
  post: StationPost,
): Promise<void> {
  const {db, clock} = context;
  return context.transaction(async () => {
    // The row stays locked, so a revocation waits and then removes this post too.
    const [station] = await db
      .update(stations)
      .set({lastPostedAt: clock.now()})
      .where(eq(stations.keyDigest, digest(key)))
      .returning();
    if (!station) {
      throw new Refusal(
        'UNAUTHENTICATED',
        'The station key is unknown or revoked.',
      );
    }
    await postReports(
      context,
      {
        destination: await destinationOf(context, station.destinationId),
        sourceKind: 'station',
        sourceName: station.name,
        operatorId: station.operatorId,
        stationId: station.id,
      },
      post,
    );
  });
}
