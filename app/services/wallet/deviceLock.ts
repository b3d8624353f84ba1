import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {DeviceLock} from './deviceLock.types';

/** Holds no secret. Reading it is what makes the system ask. */
const service = 'dive-community.wallet-lock';

async function strongestControl(): Promise<ACCESS_CONTROL | undefined> {
  if (await isPasscodeAuthAvailable()) {
    return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  // Before Android 11 the library offers biometrics, but not the passcode.
  return (await getSupportedBiometryType())
    ? ACCESS_CONTROL.BIOMETRY_ANY
    : undefined;
}

export const deviceLock: DeviceLock = {
  async ask(_account, authenticationPrompt) {
    try {
      const accessControl = await strongestControl();
      if (!accessControl) {
        return 'absent';
      }
      const options = {service, accessControl, authenticationPrompt};
      if (!(await hasGenericPassword({service}))) {
        await setGenericPassword(service, service, {
          ...options,
          accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
          // Android would otherwise fall back to storage that never asks.
          storage: STORAGE_TYPE.AES_GCM,
        });
      }
      // A missing item gives false, and no prompt.
      return (await getGenericPassword(options)) ? 'unlocked' : 'failed';
    } catch (error) {
      if ((error as {code?: string}).code === ERROR_CODE.AUTH_CANCELED) {
        return 'cancelled';
      }
      // A changed screen lock can spoil the item, so the next try makes another.
      await resetGenericPassword({service}).catch(() => false);
      return 'failed';
    }
  },
};
