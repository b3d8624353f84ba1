import type {GetOptions, SetOptions} from 'react-native-keychain';
import {Platform} from 'react-native';

/**
 * A stand-in for react-native-keychain 11, written from its docs and source.
 * It is as lenient as a phone: the wrong options open an item with no prompt.
 */
export const {ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE} =
  jest.requireActual('../../node_modules/react-native-keychain/src/enums');

const items = new Map<string, {password: string; isGuarded: boolean}>();

export const phoneLock = {
  hasPasscode: true,
  biometry: null as string | null,
  /** The system's prompt. It resolves when the owner passes it. */
  prompt: jest.fn<Promise<void>, []>(),
  /** Removing the passcode deletes the items that depend on it. */
  loseItems: () => items.clear(),
};

export const keychainError = (code: string) =>
  Object.assign(new Error(code), {code});

export function resetPhoneLock() {
  items.clear();
  phoneLock.hasPasscode = true;
  phoneLock.biometry = null;
  phoneLock.prompt.mockReset().mockResolvedValue();
}

export const isPasscodeAuthAvailable = async () => phoneLock.hasPasscode;
export const getSupportedBiometryType = async () => phoneLock.biometry;
export const hasGenericPassword = async ({service}: GetOptions) =>
  items.has(service!);
export const resetGenericPassword = async ({service}: GetOptions) =>
  items.delete(service!);

export async function setGenericPassword(
  _username: string,
  password: string,
  {service, accessControl, storage}: SetOptions,
) {
  const hasLock = phoneLock.hasPasscode || phoneLock.biometry !== null;
  const isAndroid = Platform.OS === 'android';
  const isGuarded = isAndroid
    ? storage === STORAGE_TYPE.AES_GCM ||
      (!storage && hasLock && !!accessControl)
    : !!accessControl;
  if (isGuarded && !hasLock) {
    throw keychainError(ERROR_CODE.PASSCODE_NOT_SET);
  }
  if (isGuarded && isAndroid) {
    // Android's key needs the owner for writing too.
    await phoneLock.prompt();
  }
  items.set(service!, {password, isGuarded});
  return {service, storage};
}

export async function getGenericPassword({service}: GetOptions) {
  const item = items.get(service!);
  if (item?.isGuarded) {
    await phoneLock.prompt();
  }
  return item ? {service, password: item.password} : false;
}
