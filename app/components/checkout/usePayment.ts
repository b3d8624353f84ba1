import type {
  Card,
  PaymentStatus,
  PaymentTargets,
} from '@dive/domain/models/payment';
import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {type ApiError, isUnreachable} from '../../services/apiError';
import {useAppDispatch} from '../../store/hooks';
import {pay, paymentsApi} from '../../store/payments';

const POLL_MS = 3000;
/** Failures that leave nothing to ask about. */
const SETTLED = ['DECLINED', 'UNAUTHENTICATED'];

export interface Payment {
  /** `unknown` until the server has said what became of any earlier attempt. */
  state: PaymentStatus['state'] | 'unknown' | 'sending';
  test: boolean;
  /** The server could not be asked. */
  isCutOff: boolean;
  failure: ApiError | undefined;
  send: (card?: Card) => Promise<void>;
  askAgain: () => unknown;
}

/** The failures after which a charge may have been made. */
export function leavesDoubt(failure: ApiError | undefined): boolean {
  return isUnreachable(failure) || failure?.code === 'PAYMENT_PENDING';
}

export function usePayment(
  targets: PaymentTargets,
  holdIsOver: boolean,
): Payment {
  const dispatch = useAppDispatch();
  const {paymentStatus} = paymentsApi.endpoints;
  const [doubtSince, setDoubtSince] = useState(Date.now);
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<ApiError>();

  const status = paymentStatus.useQueryState(targets);
  const known = status.currentData;
  const isCurrent =
    known?.state === 'paid' || (status.fulfilledTimeStamp ?? 0) >= doubtSince;
  const state = known && isCurrent ? known.state : 'unknown';
  // A request that timed out here may still reach the server.
  const isOpen =
    state === 'unknown' ||
    state === 'pending' ||
    (state === 'unpaid' && leavesDoubt(failure));
  const {refetch} = paymentStatus.useQuerySubscription(targets, {
    pollingInterval: isOpen ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  function findOut(): void {
    setDoubtSince(Date.now());
    dispatch(
      paymentStatus.initiate(targets, {subscribe: false, forceRefetch: true}),
    );
  }

  // A hold also ends by being paid, perhaps on another device.
  const onHoldOver = useEffectEvent(findOut);
  useLayoutEffect(() => {
    if (holdIsOver) {
      onHoldOver();
    }
  }, [holdIsOver]);

  async function send(card?: Card): Promise<void> {
    setSending(true);
    setFailure(undefined);
    const error = await dispatch(pay(targets, card));
    setFailure(error);
    if (error && !SETTLED.includes(error.code)) {
      findOut();
    }
    setSending(false);
  }

  return {
    state: sending && state !== 'paid' ? 'sending' : state,
    test: known?.test ?? false,
    isCutOff: status.error !== undefined,
    failure,
    send,
    askAgain: refetch,
  };
}
