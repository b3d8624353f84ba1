import type {Wallet} from '@dive/domain/models/wallet';
import type {ApiResult} from '../apiClient';
import {fetchBytes} from '../files/transfer';
import type {Bytes} from './vault.types';
import {readEntry, readJson, withVault, writeJson} from './vaultAccess';

export interface SavedWallet {
  wallet: Wallet;
  savedAt: number;
}

type Download = ApiResult<Bytes> & {isKept?: boolean};

const CONTENTS = 'contents';
const FILE_PREFIX = 'file-';

const downloads = new Map<string, Promise<Download>>();

async function fetchAndKeep(accountId: string, id: string): Promise<Download> {
  const {data, error} = await fetchBytes({url: `/files/${id}`});
  if (error) {
    return {error};
  }
  const bytes = new Uint8Array(data);
  // A device with no room left can still show the file.
  const isKept = await withVault(accountId, vault =>
    vault.write(FILE_PREFIX + id, bytes),
  ).then(
    () => true,
    () => false,
  );
  return {data: bytes, isKept};
}

/** The screen and the background copy share one download of each file. */
function download(accountId: string, id: string): Promise<Download> {
  const running =
    downloads.get(id) ??
    fetchAndKeep(accountId, id).finally(() => downloads.delete(id));
  downloads.set(id, running);
  return running;
}

export async function loadFile(
  accountId: string,
  id: string,
): Promise<ApiResult<Bytes>> {
  const data = await withVault(accountId, vault =>
    readEntry(vault, FILE_PREFIX + id),
  );
  return data ? {data} : download(accountId, id);
}

export function readSavedWallet(
  accountId: string,
): Promise<SavedWallet | undefined> {
  return withVault(accountId, vault => readJson<SavedWallet>(vault, CONTENTS));
}

/** Rewrites what an earlier release saved, or removes it if `refit` can't. */
export function refitSavedWallet(
  accountId: string,
  refit: (old: unknown) => Wallet | undefined,
): Promise<void> {
  return withVault(accountId, async vault => {
    const saved = await readJson<SavedWallet>(vault, CONTENTS);
    if (saved) {
      const wallet = refit(saved.wallet);
      await (wallet
        ? writeJson(vault, CONTENTS, {...saved, wallet})
        : vault.remove(CONTENTS));
    }
  });
}

/** Makes the device's copy match. Resolves to whether every file is in it. */
export async function saveWallet(
  accountId: string,
  wallet: Wallet,
): Promise<boolean> {
  const wanted = wallet.files.map(({id}) => FILE_PREFIX + id);
  const held = await withVault(accountId, async vault => {
    await writeJson(vault, CONTENTS, {wallet, savedAt: Date.now()});
    const names = await vault.names();
    for (const name of names) {
      if (name.startsWith(FILE_PREFIX) && !wanted.includes(name)) {
        await vault.remove(name);
      }
    }
    return names;
  });
  for (const {id} of wallet.files) {
    if (
      !held.includes(FILE_PREFIX + id) &&
      !(await download(accountId, id)).isKept
    ) {
      return false;
    }
  }
  return true;
}
