const CANCELLATION_NOTICE_MS = 48 * 3_600_000;

/** The first instant at which a diver can no longer cancel. */
export function cancellationDeadline(start: Date): Date {
  return new Date(start.getTime() - CANCELLATION_NOTICE_MS);
}

export function isBeforeCancellationDeadline(start: Date, now: Date): boolean {
  return now < cancellationDeadline(start);
}
