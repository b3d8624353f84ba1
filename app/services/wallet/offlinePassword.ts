import {MINUTE_MS} from '@dive/domain/rules/time';
import {fromByteArray} from 'base64-js';
import {randomId} from '../randomId';
import {stretchPassword} from './stretchPassword';
import {readJson, withVault, writeJson} from './vaultAccess';

interface Verifier {
  salt: string;
  digest: string;
  misses: number;
  missedAt: number;
}

export type PasswordVerdict = 'right' | 'wrong' | 'paused' | 'unknown';

const ENTRY = 'password';
const FREE_MISSES = 5;
const PAUSE_MS = MINUTE_MS;

async function digestOf(password: string, salt: string): Promise<string> {
  return fromByteArray(await stretchPassword(password, salt));
}

/**
 * Lets a password that the server accepted open the wallet with no signal. It
 * encrypts nothing, so a changed password loses no data.
 */
export function rememberPassword(
  accountId: string,
  password: string,
): Promise<void> {
  return withVault(accountId, async vault => {
    await vault.remove(ENTRY);
    const salt = randomId();
    const digest = await digestOf(password, salt);
    await writeJson(vault, ENTRY, {salt, digest, misses: 0, missedAt: 0});
  }).catch(() => {
    // The lock then asks the server, and says so when there is no signal.
  });
}

export function checkPasswordOffline(
  accountId: string,
  password: string,
): Promise<PasswordVerdict> {
  return withVault(accountId, async vault => {
    const verifier = await readJson<Verifier>(vault, ENTRY);
    if (!verifier) {
      return 'unknown';
    }
    const {salt, digest, misses, missedAt} = verifier;
    const now = Date.now();
    if (misses >= FREE_MISSES && Math.abs(now - missedAt) < PAUSE_MS) {
      return 'paused';
    }
    const isRight = (await digestOf(password, salt)) === digest;
    const count = isRight ? {misses: 0} : {misses: misses + 1, missedAt: now};
    // A full disk must not keep the owner out.
    await writeJson(vault, ENTRY, {...verifier, ...count}).catch(() => {});
    return isRight ? 'right' : 'wrong';
  });
}
