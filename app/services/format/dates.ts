import type {TFunction} from 'i18next';
import {MINUTE_MS} from '@dive/domain/rules/time';
import {clockOf, weekdayOf} from '@dive/domain/rules/wallTime';

export type NameWidth = 'long' | 'short' | 'narrow';

/** Every other locale of the six languages puts the day first. */
const MONTH_FIRST = ['en-US', 'en-CA', 'en-PH'];

function halfOfDay(hour: number, locale: string): string {
  const letter = hour < 12 ? 'a' : 'p';
  if (/^(es|fr|nl|en-CA)/.test(locale)) {
    return `${letter}.m.`;
  }
  return /^en-(AU|GB|IE|IN|NZ|SG)/.test(locale)
    ? `${letter}m`
    : `${letter.toUpperCase()}M`;
}

function onTwelveHours(time: string, locale: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${halfOfDay(hour, locale)}`;
}

function nameIn(
  lists: 'months' | 'weekdays',
  t: TFunction,
): (number: number, width?: NameWidth) => string {
  const long = t(`dateNames.${lists}.long`).split(' ');
  const names = {
    long,
    short: t(`dateNames.${lists}.short`).split(' '),
    narrow: long.map(name => name.charAt(0).toUpperCase()),
  };
  return (number, width = 'long') => names[width][number - 1] ?? '';
}

/** The day and time in the phone's own zone, written as in an API timestamp. */
export function onThisPhone(instant: number | string | Date): string {
  const date = new Date(instant);
  const wall = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
  return new Date(wall).toISOString().slice(0, 16);
}

export function today(): string {
  return onThisPhone(Date.now()).slice(0, 10);
}

type DateText = (date: string) => string;

export interface DateFormat {
  /** 1 is January. */
  month: (month: number, width?: NameWidth) => string;
  /** 1 is Monday. */
  weekday: (weekday: number, width?: NameWidth) => string;
  dayOfMonth: DateText;
  monthOf: DateText;
  weekdayOf: (date: string, width?: NameWidth) => string;
  monthAndYear: DateText;
  shortDay: DateText;
  day: DateText;
  fullDay: DateText;
  /** Of an `HH:mm` time; `clock` takes a timestamp. */
  time: DateText;
  clock: DateText;
  dayAndClock: DateText;
  dayRange: (from: string, to: string) => string;
}

/**
 * Dates are read from the text of a day or timestamp and never pass through
 * the phone's zone, so a dive shows the wall time of the place it happens.
 */
export function dateFormat(
  locale: string,
  t: TFunction,
  twelveHours: boolean,
): DateFormat {
  const ordinalMark = locale.startsWith('de') ? '.' : '';
  const monthFirst = MONTH_FIRST.includes(locale);
  const comma = monthFirst ? ',' : '';
  const month = nameIn('months', t);
  const weekday = nameIn('weekdays', t);
  const yearOf: DateText = date => date.slice(0, 4);
  const monthNumber = (date: string): number => Number(date.slice(5, 7));
  const dayOfMonth: DateText = date => String(Number(date.slice(8, 10)));
  const monthOf: DateText = date => month(monthNumber(date), 'short');
  const weekdayName = (date: string, width: NameWidth = 'short'): string =>
    weekday(weekdayOf(date.slice(0, 10)), width);
  const shortDay: DateText = date =>
    monthFirst
      ? `${monthOf(date)} ${dayOfMonth(date)}`
      : `${dayOfMonth(date)}${ordinalMark} ${monthOf(date)}`;
  const day: DateText = date =>
    `${weekdayName(date)}${comma} ${shortDay(date)}`;
  const fullDay: DateText = date => `${shortDay(date)}${comma} ${yearOf(date)}`;
  const time: DateText = wall =>
    twelveHours ? onTwelveHours(wall, locale) : wall;
  const clock: DateText = date => time(clockOf(date));

  function dayRange(from: string, to: string): string {
    if (yearOf(from) !== yearOf(to)) {
      return `${fullDay(from)} – ${fullDay(to)}`;
    }
    if (monthNumber(from) !== monthNumber(to)) {
      return `${shortDay(from)} – ${shortDay(to)}`;
    }
    if (dayOfMonth(from) === dayOfMonth(to)) {
      return shortDay(to);
    }
    return monthFirst
      ? `${shortDay(from)}–${dayOfMonth(to)}`
      : `${dayOfMonth(from)}${ordinalMark}–${shortDay(to)}`;
  }

  return {
    month,
    weekday,
    dayOfMonth,
    monthOf,
    weekdayOf: weekdayName,
    monthAndYear: date => `${month(monthNumber(date))} ${yearOf(date)}`,
    shortDay,
    day,
    fullDay,
    time,
    clock,
    dayAndClock: date => `${day(date)}, ${clock(date)}`,
    dayRange,
  };
}
