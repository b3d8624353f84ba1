import {DAY_MS} from '@dive/domain/rules/time';
import {and, eq, lt} from 'drizzle-orm';
import {digest} from '../../adapters/secrets';
import type {Context} from '../../context';
import {only, prepared} from '../../database/statements';
import {Refusal} from '../../refusal';
import {idempotencyKeys} from './tables';

const KEY_LIFETIME_MS = 7 * DAY_MS;

export interface Attempt {
  userId: string;
  key: string | null;
  /** Whatever tells this request from another, such as its name and body. */
  request: unknown;
}

type Key = {userId: string; key: string};

const claimKey = prepared<Key & {requestDigest: string; now: Date}>()(
  'claim_key',
  (db, p) =>
    db
      .insert(idempotencyKeys)
      .values({
        userId: p.userId,
        key: p.key,
        requestDigest: p.requestDigest,
        createdAt: p.now,
      })
      // Waits for a first attempt that is still running, and reads its result.
      .onConflictDoUpdate({
        target: [idempotencyKeys.userId, idempotencyKeys.key],
        set: {key: idempotencyKeys.key.getSQL()},
      })
      .returning(),
);

const keepResult = prepared<Key & {resultId: string}>()(
  'keep_result',
  (db, p) =>
    db
      .update(idempotencyKeys)
      .set({resultId: p.resultId.getSQL()})
      .where(
        and(
          eq(idempotencyKeys.userId, p.userId),
          eq(idempotencyKeys.key, p.key),
        ),
      ),
);

export function keyReused(): Refusal {
  return new Refusal(
    'KEY_REUSED',
    'This Idempotency-Key was used for a different request.',
  );
}

/**
 * Runs `work` in a transaction and gives the id that it returns. A repeat of
 * the key gives the same id without running it. A refusal is not remembered.
 */
export function once(
  {db, clock, transaction}: Context,
  {userId, key, request}: Attempt,
  work: () => Promise<string>,
): Promise<string> {
  return transaction(async () => {
    if (key === null) {
      return work();
    }
    const requestDigest = digest(JSON.stringify(request));
    const first = only(
      await claimKey(db, {userId, key, requestDigest, now: clock.now()}),
    );
    if (first.requestDigest !== requestDigest) {
      throw keyReused();
    }
    if (first.resultId) {
      return first.resultId;
    }
    const resultId = await work();
    await keepResult(db, {userId, key, resultId});
    return resultId;
  });
}

export async function forgetOldKeys({db, clock}: Context): Promise<void> {
  const oldest = new Date(clock.now().getTime() - KEY_LIFETIME_MS);
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldest));
}
