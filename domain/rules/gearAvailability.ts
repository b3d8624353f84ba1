import type {DateRange} from '../models/gearItem';
import {addDays, laterDay} from './days';
import type {Wanted} from './gearPrices';
import {DAY_MS} from './time';

const NEXT_FREE_SEARCH_DAYS = 90;

/** Units of one item that are spoken for. */
export interface Use {
  /** `rest` is the turnaround of a unit that is back. Only `rent` adds one. */
  kind: 'rent' | 'buy' | 'service' | 'rest';
  qty: number;
  startDate: string;
  /** Null when no end is known. */
  endDate: string | null;
  /** It has left the shop, so it stays taken if it is not back in time. */
  out: boolean;
}

/** One item's stock, and everything that has a claim on it. */
export interface Shelf {
  stock: number;
  uses: Use[];
  today: string;
  turnaroundDays: number;
}

// Plain numbers, because a catalogue page compares thousands of days.
const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

function isOverdue(use: Use, today: string): boolean {
  return use.out && (use.endDate === null || use.endDate < today);
}

type Change = [day: number, units: number];

/** Each day on which the units taken change, with releases first. */
function changesOf({uses, today, turnaroundDays}: Shelf): Change[] {
  const changes: Change[] = [];
  for (const use of uses) {
    changes.push([dayNumber(use.startDate), use.qty]);
    if (use.endDate !== null && !isOverdue(use, today)) {
      const rest = use.kind === 'rent' ? turnaroundDays : 0;
      changes.push([dayNumber(use.endDate) + rest + 1, -use.qty]);
    }
  }
  return changes.sort((a, b) => a[0] - b[0] || a[1] - b[1]);
}

function peak(changes: Change[], first: number, last: number): number {
  let taken = 0;
  let most = 0;
  for (const [day, units] of changes) {
    if (day > last) {
      break;
    }
    taken += units;
    most = day <= first ? taken : Math.max(most, taken);
  }
  return most;
}

/** A range is as free as its worst day, counting the rest that must follow it. */
export function freeToRent(shelf: Shelf, range: DateRange): number {
  const taken = peak(
    changesOf(shelf),
    dayNumber(range.startDate),
    dayNumber(range.endDate) + shelf.turnaroundDays,
  );
  return Math.max(0, shelf.stock - taken);
}

/** A sale is for good, so it must leave every future rental whole. */
export function freeToBuy(shelf: Shelf): number {
  const taken = peak(changesOf(shelf), dayNumber(shelf.today), Infinity);
  return Math.max(0, shelf.stock - taken);
}

export function freeByDay(shelf: Shelf, from: string, days: number): number[] {
  const changes = changesOf(shelf);
  const first = dayNumber(from);
  return Array.from({length: days}, (_, index) =>
    Math.max(0, shelf.stock - peak(changes, first + index, first + index)),
  );
}

/** The first later range of the same length with `qty` units free. */
export function nextFreeRange(
  shelf: Shelf,
  {startDate, endDate}: DateRange,
  qty: number,
): DateRange | null {
  const changes = changesOf(shelf);
  const first = dayNumber(startDate);
  const last = dayNumber(endDate) + shelf.turnaroundDays;
  const soonest = Math.max(1, dayNumber(shelf.today) - first);
  for (let shift = soonest; shift < soonest + NEXT_FREE_SEARCH_DAYS; shift++) {
    if (shelf.stock - peak(changes, first + shift, last + shift) >= qty) {
      return {
        startDate: addDays(startDate, shift),
        endDate: addDays(endDate, shift),
      };
    }
  }
  return null;
}

export function claimFor(wanted: Wanted, today: string): Use {
  const rented = wanted.mode === 'rent';
  return {
    kind: wanted.mode,
    qty: wanted.qty,
    startDate: (rented && wanted.startDate) || today,
    endDate: (rented && wanted.endDate) || null,
    out: false,
  };
}

export function freeFor(shelf: Shelf, {startDate, endDate}: Use): number {
  return endDate === null
    ? freeToBuy(shelf)
    : freeToRent(shelf, {startDate, endDate});
}

function withUse(shelf: Shelf, use: Use): Shelf {
  return {...shelf, uses: [...shelf.uses, use]};
}

/** Serves `waiting` in order from the shelf, and gives those that lack units. */
export function leftShort<Waiting extends Use>(
  shelf: Shelf,
  waiting: Waiting[],
): {use: Waiting; missing: number}[] {
  const everything = changesOf({...shelf, uses: [...shelf.uses, ...waiting]});
  if (peak(everything, dayNumber(shelf.today), Infinity) <= shelf.stock) {
    return [];
  }
  let left = shelf;
  return waiting.flatMap(use => {
    const startDate = laterDay(use.startDate, shelf.today);
    const served = Math.min(use.qty, freeFor(left, {...use, startDate}));
    left = withUse(left, {...use, qty: served});
    return served < use.qty ? [{use, missing: use.qty - served}] : [];
  });
}
