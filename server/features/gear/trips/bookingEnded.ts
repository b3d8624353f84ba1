import {addDays, countDays} from '@dive/domain/rules/days';
import {rentalPeriod} from '@dive/domain/rules/gearPrices';
import {isInShop} from '@dive/domain/rules/gearStatus';
import type {Context, EndedBooking} from '../../../context';
import {endLines, endOrder} from '../orders/cancel';
import {tellDiver, updateOrder} from '../orders/changes';
import {type Line, lockOrder, type Order, standingLines} from '../orders/read';
import {comingTrips, ordersFor, type Trip, tripOf} from './trip';

const MAX_OTHER_TRIPS = 100;

/** Rented for the trip's days and no others, save the evening before. */
function isOnlyFor(
  trip: Trip,
  {startDate, endDate, returnedQty}: Line,
): boolean {
  return (
    startDate !== null &&
    endDate !== null &&
    returnedQty === 0 &&
    startDate >= addDays(trip.startDate, -1) &&
    endDate >= trip.startDate &&
    endDate <= trip.endDate
  );
}

/** Another trip with the centre on the rental's days, which still needs the gear. */
async function otherTripFor(
  context: Context,
  order: Order,
  ended: Trip,
): Promise<Trip | undefined> {
  const period = rentalPeriod(standingLines(order));
  if (!order.userId || !period) {
    return undefined;
  }
  const trips = await comingTrips(
    context,
    order.userId,
    MAX_OTHER_TRIPS,
    order.operatorId,
  );
  return trips.find(
    trip =>
      trip.sessionId !== ended.sessionId &&
      trip.startDate <= period.endDate &&
      trip.endDate >= period.startDate,
  );
}

async function offerToCancel(context: Context, order: Order): Promise<void> {
  if (isInShop(order.status)) {
    await updateOrder(context, order.id, {tripChange: 'cancelled'});
    await tellDiver(context, order, 'gear_trip_cancelled');
  }
}

async function refundRentals(
  context: Context,
  order: Order,
  trip: Trip,
  reason: 'operator' | 'weather',
): Promise<void> {
  const standing = standingLines(order);
  const unneeded = standing.filter(line => isOnlyFor(trip, line));
  if (unneeded.length === 0) {
    return offerToCancel(context, order);
  }
  if (unneeded.length === standing.length) {
    return endOrder(context, order, {
      reason,
      message: 'gear_cancelled_with_trip',
    });
  }
  await updateOrder(context, order.id, {tripChange: 'cancelled'});
  await endLines(context, order, unneeded, 'gear_partly_cancelled');
}

async function followTrip(
  context: Context,
  order: Order,
  from: Trip,
  to: Trip,
): Promise<void> {
  const days = countDays(from.startDate, to.startDate) - 1;
  const timed = order.handoverFrom !== null;
  const affected =
    days === 0 ? timed : timed || rentalPeriod(standingLines(order)) !== null;
  await updateOrder(context, order.id, {bookingId: to.bookingId});
  if (affected && isInShop(order.status)) {
    await updateOrder(context, order.id, {
      tripChange: 'moved',
      suggestedDay: addDays(order.suggestedDay ?? order.day, days),
    });
    await tellDiver(context, order, 'gear_trip_moved');
  }
}

async function settle(
  context: Context,
  order: Order,
  trip: Trip,
  ended: EndedBooking,
): Promise<void> {
  const reason = ended.reason === 'moved' ? 'diver' : ended.reason;
  if (order.status === 'pending_payment') {
    return endOrder(context, order, {
      reason,
      message: 'gear_cancelled_with_trip',
    });
  }
  if (order.status !== 'dispatched' && !isInShop(order.status)) {
    return;
  }
  if (ended.movedToId) {
    return followTrip(
      context,
      order,
      trip,
      await tripOf(context, ended.movedToId),
    );
  }
  const other = await otherTripFor(context, order, trip);
  if (other) {
    return updateOrder(context, order.id, {bookingId: other.bookingId});
  }
  return reason === 'operator' || reason === 'weather'
    ? refundRentals(context, order, trip, reason)
    : offerToCancel(context, order);
}

export async function onBookingEnded(
  context: Context,
  ended: EndedBooking,
): Promise<void> {
  for (const {id} of await ordersFor(context, ended.bookingId)) {
    const trip = await tripOf(context, ended.bookingId);
    await settle(context, await lockOrder(context, id), trip, ended);
  }
}
