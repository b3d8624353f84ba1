import {fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp, standIn} from '../../testing';
import {sampleBooking, sampleSession} from '../../testing/sampleTrip';

const booking = sampleBooking({status: 'paid'});
const session = {...sampleSession, title: booking.title, waitlisted: 0};
const manifest = {
  session,
  site: null,
  requiredCertLevel: 'open_water',
  pricePerDiver: 6500,
  currency: 'USD',
  news: [{kind: 'notice', text: 'Bring a hood', site: null, at: booking.now}],
  bookings: [{...booking, newsUnread: true}],
};

test('a confirmation that is refused says why, in the queue', async () => {
  standIn.reply('GET /centre/bookings', {
    items: [booking],
    next: null,
    counts: {paid: 100},
  });
  standIn.force(`POST /bookings/${booking.id}/confirm`, 409, {code: 'STATUS'});
  await renderApp('/centre/bookings', {role: 'operator'});
  expect(await screen.findByText('99+')).toBeOnTheScreen();
  await press('Confirm');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

test('a walk-in whose reply was lost is sent again under the same key', async () => {
  const route = `POST /sessions/${session.id}/walk-ins`;
  standIn.reply(`GET /sessions/${session.id}/manifest`, manifest);
  standIn.force(route, 'drop');
  await renderApp(`/centre/sessions/${session.id}`, {role: 'operator'});
  expect(await screen.findByText('Not read yet')).toBeOnTheScreen();
  await press('Add a walk-in');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sample Walker');
  await press('Book');
  await screen.findByRole('alert');
  standIn.reply(route, booking);
  await press('Book');
  await screen.findByText(`Booked as ${booking.reference}`);
  const [first, second] = standIn
    .calls(route)
    .map(({headers}) => headers['idempotency-key']);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});
