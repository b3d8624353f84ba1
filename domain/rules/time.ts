export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** No zone is further than this from UTC. */
export const WIDEST_OFFSET_MS = 14 * HOUR_MS;

/** The latest date that has begun anywhere, for someone whose zone is unknown. */
export function latestDateOnEarth(now: Date): string {
  return new Date(now.getTime() + WIDEST_OFFSET_MS).toISOString().slice(0, 10);
}
