import type {Booking} from '../models/booking';
import {clockOf} from './wallTime';
import {MINUTE_MS} from './time';

const EVENT_STATUS: Record<Booking['status'], string> = {
  pending_payment: 'TENTATIVE',
  paid: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  completed: 'CONFIRMED',
  cancelled: 'CANCELLED',
};

type Property = [
  name: string,
  parameters: object,
  type: string,
  value: string | number,
];
type Component = [name: string, properties: Property[], parts: Component[]];

const text = (name: string, value: string): Property => [
  name,
  {},
  'text',
  value.replace(/\r\n?/g, '\n'),
];

const time = (name: string, timestamp: string): Property => [
  name,
  {},
  'date-time',
  `${new Date(timestamp).toISOString().slice(0, 19)}Z`,
];

export const calendarFileName = ({reference}: Booking): string =>
  `dive-${reference}.ics`;

/**
 * As jCal (RFC 7265), for `ICAL.stringify`. One event for each meeting, which a
 * second import updates, also after a move. It holds only names, times and
 * places, so that it reads the same in every language.
 */
export function calendarOf(booking: Booking): Component {
  const {operator, meetings, title, reference} = booking;
  const changes = [...booking.timeline, ...booking.news];
  const lastChange = Math.max(
    ...[booking.createdAt, ...changes.map(({at}) => at)].map(Date.parse),
  );
  const paidAt = booking.timeline.find(({kind}) => kind === 'paid')?.at;
  // Minutes since the payment, which a move keeps, so it never falls.
  const sequence = paidAt
    ? Math.ceil((lastChange - Date.parse(paidAt)) / MINUTE_MS)
    : 0;
  const events = meetings.map((meeting, index): Component => {
    const details = [
      index === 0 && `${clockOf(booking.meetAt)}, ${booking.meetingPoint}`,
      booking.site?.name,
      `${operator.name}, ${operator.phone}`,
      reference,
    ];
    const part =
      meetings.length > 1 ? ` (${index + 1}/${meetings.length})` : '';
    return [
      'vevent',
      [
        text('uid', `${reference}-${index}@${operator.id}`),
        ['sequence', {}, 'integer', sequence],
        time('dtstamp', booking.now),
        time('dtstart', meeting.startAt),
        time('dtend', meeting.endAt),
        text('summary', title + part),
        text('location', booking.meetingPoint),
        text('description', details.filter(Boolean).join('\n')),
        text('status', EVENT_STATUS[booking.status]),
      ],
      [],
    ];
  });
  return [
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Dive Community//Trips//EN')],
    events,
  ];
}
