import type {PaymentTargets} from '@dive/domain/models/payment';
import {afterNextFrame} from '../../services/afterNextFrame';
import {useOnline} from '../../store/hooks';
import {useGo} from './useGo';

/** Rejects, or gives nothing, when nothing was held. */
type Hold = Promise<PaymentTargets | undefined>;

let awaited: Hold | undefined;

/** The hold that Checkout was last opened ahead of. */
export const awaitedHold = (): Hold | undefined => awaited;

/**
 * Holds something and opens Checkout for it. If the hold `isLikely` to succeed,
 * Checkout opens first, and closes again should it fail after all.
 */
export function useOpenCheckout(): (
  hold: () => Hold,
  isLikely: boolean,
) => Promise<void> {
  const go = useGo();
  const online = useOnline();
  return async (hold, isLikely) => {
    if (online && isLikely) {
      awaited = new Promise<void>(afterNextFrame).then(hold);
      go.to('Checkout');
      await awaited;
      return;
    }
    const targets = await hold();
    if (targets) {
      go.to('Checkout', targets);
    }
  };
}
