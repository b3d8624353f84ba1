import type {Context, DroppedSeats} from '../../../context';
import {BY_DIVER, endLines, endOrder, shrinkHold} from '../orders/cancel';
import {canCancel} from '../orders/present';
import {lockOrder, standingLines} from '../orders/read';
import {ordersFor} from './trip';

/** A diver's kit goes with their seat, as long as its order could be cancelled. */
export async function onSeatsDropped(
  context: Context,
  {bookingId, seats}: DroppedSeats,
): Promise<void> {
  for (const {id} of await ordersFor(context, bookingId)) {
    const order = await lockOrder(context, id);
    const standing = standingLines(order);
    const theirs = standing.filter(
      ({seat}) => seat !== null && seats.includes(seat),
    );
    if (theirs.length === 0 || !canCancel(order)) {
      continue;
    }
    if (theirs.length === standing.length) {
      await endOrder(context, order, BY_DIVER);
    } else if (order.status === 'pending_payment') {
      await shrinkHold(context, order, theirs);
    } else {
      await endLines(context, order, theirs, 'gear_dropped_with_seat');
    }
  }
}
