import type {Card, DeclineReason} from '@dive/domain/models/payment';

export interface Charge {
  /** Ours, and the gateway's idempotency key. */
  id: string;
  /** In minor units. */
  amount: number;
  currency: string;
  card: Card;
  payoutAccountRef: string;
}

export type ChargeOutcome =
  {status: 'approved'} | {status: 'declined'; reason: DeclineReason};

export interface GatewayRefund {
  /** Ours, and the gateway's idempotency key. */
  id: string;
  chargeId: string;
  amount: number;
  currency: string;
}

/** A method that throws leaves the outcome unknown, and the server asks again. */
export interface PaymentGateway {
  /** True if no real money moves; screens and the ledger then say so. */
  readonly test: boolean;
  charge(charge: Charge): Promise<ChargeOutcome>;
  /**
   * What became of a charge whose reply was lost. After "not_charged", that
   * id must never be charged, even by a request that is still on its way.
   */
  resolve(chargeId: string): Promise<'approved' | 'not_charged'>;
  /** Repeating an id refunds nothing more. */
  refund(refund: GatewayRefund): Promise<void>;
}
