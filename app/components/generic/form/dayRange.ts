import {localDate} from '@dive/domain/models/common';
import {addDays} from '@dive/domain/rules/days';

export interface DayRange {
  from: string;
  to: string;
}

export interface OpenRange {
  from?: string | null;
  to?: string | null;
}

export interface RangeLimits {
  min?: string;
  max?: string;
  /** Counting both ends. */
  maxDays?: number;
}

/** False too for the year 0002, which a browser reports while 2027 is typed. */
function isDay(value: unknown): value is string {
  return localDate.safeParse(value).success;
}

export function latestEnd(
  from: OpenRange['from'],
  {max, maxDays}: RangeLimits,
): string | undefined {
  const longest = maxDays && isDay(from) ? addDays(from, maxDays - 1) : max;
  return max && longest && max < longest ? max : longest;
}

/** The end follows a start that moves past it. */
export function withStart(range: OpenRange, from: string | null): OpenRange {
  const overtaken = isDay(from) && (!range.to || range.to < from);
  return {from, to: overtaken ? from : range.to};
}

export function isAllowedRange(
  range: OpenRange,
  limits: RangeLimits = {},
): range is DayRange {
  const {from, to} = range;
  return (
    isDay(from) &&
    isDay(to) &&
    from <= to &&
    from >= (limits.min ?? from) &&
    to <= (latestEnd(from, limits) ?? to)
  );
}
