import type {Booking, CancelReason} from '@dive/domain/models/booking';
import {isNeverConfirmed, statusAt} from '@dive/domain/rules/bookingStatus';

/** A status in the detail that a diver needs. */
export type Standing =
  Exclude<Booking['status'], 'cancelled'> | 'never_confirmed' | CancelReason;

export const STANDING_TONES = {
  pending_payment: 'warning',
  paid: 'muted',
  never_confirmed: 'warning',
  confirmed: 'success',
  completed: 'muted',
  diver: 'muted',
  operator: 'danger',
  weather: 'danger',
  expired: 'muted',
  moved: 'muted',
} as const satisfies Record<Standing, string>;

/** Worked out afresh, because a saved reply may be days old. */
export function standingOf(booking: Booking, now: number): Standing {
  const status = statusAt(booking, new Date(now));
  if (status === 'cancelled') {
    return booking.cancelReason ?? 'expired';
  }
  return isNeverConfirmed(booking, new Date(now)) ? 'never_confirmed' : status;
}

export function isPaidFor({status}: Booking): boolean {
  return status !== 'pending_payment' && status !== 'cancelled';
}

export function wasCalledOff({cancelReason}: Booking): boolean {
  return cancelReason === 'weather' || cancelReason === 'operator';
}
