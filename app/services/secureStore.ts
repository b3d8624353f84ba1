import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {localStore} from './localStore';
import type {SecureStore} from './secureStore.types';

const INSTALLED = 'device/installed';

/** iOS keeps keychain items after an uninstall; the local store goes with it. */
async function clearEarlierInstall(): Promise<void> {
  if (await localStore.read(INSTALLED)) {
    return;
  }
  // Listing the wallet's lock, which holds no secret, would ask for Face ID.
  const services = await getAllGenericPasswordServices({skipUIAuth: true});
  for (const service of services) {
    await resetGenericPassword({service});
  }
  await localStore.write(INSTALLED, true);
}

export const secureStore: SecureStore = {
  async read(service) {
    await clearEarlierInstall();
    const item = await getGenericPassword({service});
    return item ? item.password : null;
  },
  async write(service, value) {
    await clearEarlierInstall();
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(service) {
    await resetGenericPassword({service});
  },
};
