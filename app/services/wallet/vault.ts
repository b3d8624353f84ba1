import type {DeviceKey} from '@dive/domain/models/wallet';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {concatBytes, hexToBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';
import {request} from '../apiClient';
import {randomId} from '../randomId';
import {secureStore} from '../secureStore';
import type {Vault} from './vault.types';

/** Both native projects keep the documents folder out of backups. */
const VAULTS_FOLDER = `${DocumentDirectoryPath}/wallet`;
const NONCE_BYTES = 24;

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** A nonce must never repeat, but needs no secrecy, so a timed id serves. */
function newNonce(): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(hexToBytes(randomId().replace(/-/g, '')));
  return nonce;
}

export function vaultOf(accountId: string): Vault {
  const folder = `${VAULTS_FOLDER}/${accountId}`;
  const keyName = `dive-community.wallet-key.${accountId}`;
  const pathOf = (name: string): string => `${folder}/${name}`;
  const cipher = (
    key: string,
    nonce: Uint8Array,
    name: string,
  ): ReturnType<typeof xchacha20poly1305> =>
    xchacha20poly1305(toByteArray(key), nonce, utf8ToBytes(name));

  /** Hermes has no secure random numbers, so the server draws the key. */
  async function newKey(): Promise<string> {
    const {data, error} = await request<DeviceKey>({
      url: '/me/wallet/device-key',
      method: 'POST',
    });
    if (error) {
      throw error;
    }
    await removePath(folder);
    await secureStore.write(keyName, data.key);
    return data.key;
  }

  return {
    names: async () => ((await exists(folder)) ? readdir(folder) : []),

    async read(name) {
      const key = await secureStore.read(keyName);
      if (!key || !(await exists(pathOf(name)))) {
        return undefined;
      }
      const stored = toByteArray(await readFile(pathOf(name), 'base64'));
      const nonce = stored.subarray(0, NONCE_BYTES);
      return new Uint8Array(
        cipher(key, nonce, name).decrypt(stored.subarray(NONCE_BYTES)),
      );
    },

    async write(name, bytes) {
      const key = (await secureStore.read(keyName)) ?? (await newKey());
      const nonce = newNonce();
      const stored = concatBytes(
        nonce,
        cipher(key, nonce, name).encrypt(bytes),
      );
      // A full disk must not leave half an entry in place of a whole one.
      const draft = pathOf('draft');
      await mkdir(folder);
      await writeFile(draft, fromByteArray(stored), 'base64');
      await removePath(pathOf(name));
      await moveFile(draft, pathOf(name));
    },

    remove: name => removePath(pathOf(name)),

    async wipe() {
      await Promise.all([secureStore.remove(keyName), removePath(folder)]);
    },
  };
}
