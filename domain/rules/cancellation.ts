import {HOUR_MS} from './time';

const CANCELLATION_NOTICE_MS = 48 * HOUR_MS;

/** The first instant at which a diver can no longer cancel. */
export function cancellationDeadline(start: Date): Date {
  return new Date(start.getTime() - CANCELLATION_NOTICE_MS);
}

export function isBeforeCancellationDeadline(start: Date, now: Date): boolean {
  return now < cancellationDeadline(start);
}
