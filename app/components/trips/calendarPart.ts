import {lazyPart} from '../navigation';

/** Apart from the trip's page, which should not wait for the calendar library. */
export const CalendarButton = lazyPart(
  async () => (await import('./CalendarButton')).CalendarButton,
);
