import type {Middleware} from '@reduxjs/toolkit';
import {accountPrefix, localStore} from '../services/localStore';
import {accountSwitched, writeFinished} from './sessionSlice';
import type {RootState} from './slices';

const prefix = (accountId: string): string =>
  `${accountPrefix(accountId)}slice/`;

export function readStoredSlices(
  accountId: string,
): Promise<RootState['stored']> {
  return localStore.readAll(prefix(accountId));
}

/** Writes each stored slice as it changes, and reports a failure to do so. */
export const storeSlices: Middleware<object, RootState> =
  ({getState, dispatch}) =>
  next =>
  action => {
    const before = getState().stored;
    const result = next(action);
    const {stored, session} = getState();
    if (stored === before || !session.user || accountSwitched.match(action)) {
      return result;
    }
    const keyPrefix = prefix(session.user.id);
    const writes = Object.entries(stored)
      .filter(([name, state]) => session.unsaved || state !== before[name])
      .map(([name, state]) => localStore.write(keyPrefix + name, state));
    Promise.all(writes).then(
      () => dispatch(writeFinished({ok: true})),
      () => dispatch(writeFinished({ok: false})),
    );
    return result;
  };
