import type {Context} from '../../context';
import {lockAccount} from '../accounts/account';

/** Changes to one wallet take turns, so its limits hold and no edit is lost. */
export function changingWallet<Result>(
  context: Context,
  userId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  return context.transaction(async () => {
    await lockAccount(context, userId);
    return change();
  });
}
