import type {SignedIn} from '@dive/domain/models/account';
import {secureStore} from './secureStore';

export const SIGN_IN_KEY = 'dive-community.sign-in';

/** The token and its user are one item, so they can never be mismatched. */
export const savedSignIn = {
  async read(): Promise<SignedIn | null> {
    try {
      return JSON.parse((await secureStore.read(SIGN_IN_KEY)) ?? 'null');
    } catch (error) {
      // A keystore that was reset can't decrypt; signing in again repairs it.
      console.warn('The saved sign-in is unreadable', error);
      return null;
    }
  },
  write: (signedIn: SignedIn): Promise<void> =>
    secureStore.write(SIGN_IN_KEY, JSON.stringify(signedIn)),
  remove: (): Promise<void> => secureStore.remove(SIGN_IN_KEY),
};
