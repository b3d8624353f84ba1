import {takeTurns} from '../takeTurns';
import {vaultOf} from './vault';
import type {Bytes, Vault} from './vault.types';

const inTurn = takeTurns();

export function withVault<Result>(
  accountId: string,
  job: (vault: Vault) => Promise<Result>,
): Promise<Result> {
  return inTurn(() => job(vaultOf(accountId)));
}

/** The server has the original, so an unreadable entry counts as missing. */
export function readEntry(
  vault: Vault,
  name: string,
): Promise<Bytes | undefined> {
  return vault.read(name).catch(error => {
    console.warn("An entry of the wallet's copy is unreadable", error);
    return undefined;
  });
}

// Percent-encoding keeps the text to single bytes: Hermes has no TextDecoder.

export async function readJson<Value>(
  vault: Vault,
  name: string,
): Promise<Value | undefined> {
  const bytes = await readEntry(vault, name);
  const text = bytes && Array.from(bytes, code => String.fromCharCode(code));
  return text && JSON.parse(decodeURIComponent(text.join('')));
}

export function writeJson(
  vault: Vault,
  name: string,
  value: object,
): Promise<void> {
  const text = encodeURIComponent(JSON.stringify(value));
  return vault.write(
    name,
    Uint8Array.from(text, letter => letter.charCodeAt(0)),
  );
}
