import type {ScheduleRequest} from '../models/session';
import {addDays, countDays} from './days';
import {weekdayOf} from './wallTime';

/** The local dates on which a weekly pattern starts a session. */
export function scheduledDays({
  from,
  to,
  weekdays,
  skipDates,
}: Pick<ScheduleRequest, 'from' | 'to' | 'weekdays' | 'skipDates'>): string[] {
  return Array.from({length: countDays(from, to)}, (_, days) =>
    addDays(from, days),
  ).filter(
    day => weekdays.includes(weekdayOf(day)) && !skipDates?.includes(day),
  );
}
