const offsetOf = (timestamp: string): string =>
  /[+-]\d\d:\d\d$/.exec(timestamp)?.[0] ?? 'Z';

/**
 * Completes a wall time with no zone database, from an `earlier` timestamp of
 * the place and its clock changes. A time that a change skips or repeats keeps
 * the old offset, as it does on the server.
 */
export function withLocalOffset(
  wallTime: string,
  earlier: string,
  clockChanges: string[],
): string {
  return clockChanges
    .filter(change => Date.parse(change) > Date.parse(earlier))
    .reduce(
      (old, change) => {
        const changed = wallTime + offsetOf(change);
        const first = Math.min(Date.parse(old), Date.parse(changed));
        return first >= Date.parse(change) ? changed : old;
      },
      wallTime + offsetOf(earlier),
    );
}
