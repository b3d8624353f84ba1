import type {Booking} from '@dive/domain/models/booking';
import {clockOf} from '@dive/domain/rules/days';
import ical, {ICalEventStatus} from 'ical-generator';

const EVENT_STATUS: Record<Booking['status'], ICalEventStatus> = {
  pending_payment: ICalEventStatus.TENTATIVE,
  paid: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

/**
 * One event for each meeting, which a second import updates. It holds only
 * names, times and places, so that it reads the same in every language.
 */
export function calendarOf(booking: Booking): string {
  const {operator, meetings, title} = booking;
  const calendar = ical({
    prodId: {company: 'Dive Community', product: 'Trips'},
  });
  for (const [index, meeting] of meetings.entries()) {
    const details = [
      index === 0 && `${clockOf(booking.meetAt)}, ${booking.meetingPoint}`,
      booking.site?.name,
      `${operator.name}, ${operator.phone}`,
      booking.reference,
    ];
    calendar.createEvent({
      id: `${booking.id}-${index}`,
      sequence: booking.timeline.length + booking.news.length,
      stamp: new Date(booking.now),
      start: new Date(meeting.startAt),
      end: new Date(meeting.endAt),
      summary:
        meetings.length > 1
          ? `${title} (${index + 1}/${meetings.length})`
          : title,
      location: booking.meetingPoint,
      description: details.filter(Boolean).join('\n'),
      status: EVENT_STATUS[booking.status],
    });
  }
  return calendar.toString();
}
