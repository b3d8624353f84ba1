import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {users} from '../accounts/tables';

/** Changes to one wallet take turns, so its limits hold and no edit is lost. */
export function changingWallet<Result>(
  {db, transaction}: Context,
  userId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  return transaction(async () => {
    await db
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return change();
  });
}
