import {MONTHS} from '@dive/domain/models/place';
import type {Format} from '../../services/format/createFormat';

export function capitalised(name: string): string {
  const [first = '', ...rest] = name;
  return first.toUpperCase() + rest.join('');
}

/** A web address is named by its host. */
export function sourceName(source: string): string {
  return (
    /^https?:\/\/(?:[^/@]*@)?(?:www\.)?([^/?#]+)/i.exec(source)?.[1] ?? source
  );
}

const next = (month: number): number => (month % 12) + 1;

/** "Nov–Apr, Jul". Empty for no months, and for all twelve. */
export function monthRanges(months: readonly number[], format: Format): string {
  const name = (month: number): string => format.month(month, 'short');
  const endOfRun = (month: number): number =>
    months.includes(next(month)) ? endOfRun(next(month)) : month;
  return MONTHS.filter(
    month => months.includes(month) && !months.map(next).includes(month),
  )
    .map(start => [...new Set([start, endOfRun(start)])].map(name).join('–'))
    .join(', ');
}
