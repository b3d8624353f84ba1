import type {Manifest} from '@dive/domain/models/bookingConsole';
import {markKey, selectMarks} from '../../../store/attendance';
import {useAppSelector} from '../../../store/hooks';

/** The bookings as marked on this device, whether or not the server knows yet. */
export function useMarkedBookings({bookings}: Manifest): Manifest['bookings'] {
  const marks = useAppSelector(selectMarks);
  return bookings.map(entry => ({
    ...entry,
    seats: entry.seats.map(seat => {
      const mark = marks[markKey(entry.id, seat.number)];
      return mark && !mark.refused
        ? {...seat, attendance: mark.attendance}
        : seat;
    }),
  }));
}
