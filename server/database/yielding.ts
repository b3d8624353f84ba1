import {sql} from 'drizzle-orm';
import type {Database} from './database';
import {driverError} from './errors';

/** Well under the second after which PostgreSQL ends one side of a deadlock. */
const PATIENCE = '100ms';
const MAX_TRIES = 50;
const LOCK_LOST = ['55P03', '40P01'];

/** A transaction that cannot keep to the usual lock order, so it gives way and starts again. */
export async function yieldingTransaction<Result>(
  {db, transaction}: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await transaction(async () => {
        await db.execute(
          sql`select set_config('lock_timeout', ${PATIENCE}, true)`,
        );
        return work();
      });
    } catch (error) {
      const {code = ''} = driverError(error);
      if (tries === MAX_TRIES || !LOCK_LOST.includes(code)) {
        throw error;
      }
    }
  }
}
