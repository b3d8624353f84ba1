import type {GearMode} from '../models/gearItem';
import {countDays} from './days';

export interface Wanted {
  mode: GearMode;
  qty: number;
  startDate?: string | null;
  endDate?: string | null;
}

/** Null when the item is not offered in that mode. */
export function unitPriceOf(
  item: {rentPerDay: number | null; salePrice: number | null},
  mode: GearMode,
): number | null {
  return mode === 'rent' ? item.rentPerDay : item.salePrice;
}

export function lineTotal(
  unitPrice: number,
  {mode, qty, startDate, endDate}: Wanted,
): number {
  const days =
    mode === 'rent' && startDate && endDate ? countDays(startDate, endDate) : 1;
  return unitPrice * days * qty;
}

/** From the first rental day to the last; null if nothing is rented. */
export function rentalPeriod(
  lines: Omit<Wanted, 'qty'>[],
): {startDate: string; endDate: string} | null {
  const days = lines
    .flatMap(line =>
      line.mode === 'rent' ? [line.startDate, line.endDate] : [],
    )
    .filter(day => typeof day === 'string')
    .sort();
  const [startDate] = days;
  const endDate = days[days.length - 1];
  return startDate && endDate ? {startDate, endDate} : null;
}
