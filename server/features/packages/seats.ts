import {MINUTE_MS} from '@dive/domain/rules/time';
import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';

/**
 * The seats left on a row of `sessions`. Lapsed holds count as free before
 * anything releases them, so the answer needs no timer.
 */
export function seatsLeftOf(now: SQLWrapper | Date): SQL<number> {
  return sql<number>`(sessions.capacity - sessions.seats_taken + (
    select coalesce(sum(lapsed.divers), 0)::int from bookings lapsed
    where lapsed.session_id = sessions.id
      and lapsed.status = 'pending_payment'
      and lapsed.hold_expires_at <= ${now}::timestamptz))`;
}

/** A row of `sessions` keeps a site that has since been archived, and is off sale. */
export const AT_ARCHIVED_SITE = sql`(sessions.swapped_site_id is not null and (
  select status = 'archived' from sites where id = sessions.swapped_site_id))`;

/** Sessions that start by then are past their cut-off. */
export function closedUntil(offer: {cutoffMin: number}, now: Date): Date {
  return new Date(now.getTime() + offer.cutoffMin * MINUTE_MS);
}
