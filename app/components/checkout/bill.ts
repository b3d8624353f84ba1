import type {Booking} from '@dive/domain/models/booking';
import type {GearExtension, GearOrder} from '@dive/domain/models/gearOrder';
import type {PaymentTargets} from '@dive/domain/models/payment';

/** What one payment covers. All of it is with one centre. */
export interface Bill {
  booking?: Booking;
  order?: GearOrder;
  extension?: GearExtension;
}

export interface Part {
  field: keyof PaymentTargets;
  id: string;
  total: number;
  currency: string;
  /** Epoch milliseconds; 0 once it is paid or cancelled. */
  heldUntil: number;
}

export function partsOf({booking, order, extension}: Bill): Part[] {
  const records = [
    ['bookingId', booking],
    ['gearOrderId', order],
    ['gearExtensionId', extension],
  ] as const;
  return records.flatMap(([field, record]) => {
    if (!record) {
      return [];
    }
    const {id, total, currency, holdExpiresAt} = record;
    const unpaid = record.status === 'pending_payment';
    const heldUntil = unpaid && holdExpiresAt ? Date.parse(holdExpiresAt) : 0;
    return {field, id, total, currency, heldUntil};
  });
}

export function totalOf(bill: Bill): {amount: number; currency: string} {
  const parts = partsOf(bill);
  return {
    amount: parts.reduce((sum, part) => sum + part.total, 0),
    currency: parts[0]?.currency ?? '',
  };
}

/** When the first of its holds ends. */
export function holdEndOf(bill: Bill): number {
  return Math.min(...partsOf(bill).map(part => part.heldUntil));
}

/** The earlier of its cancellation deadlines, if it has one. */
export function deadlineOf({booking, order}: Bill): string | undefined {
  return [booking?.cancelBy, order?.cancelBefore]
    .filter(deadline => typeof deadline === 'string')
    .sort((one, other) => Date.parse(one) - Date.parse(other))[0];
}
