import {configureStore, type Store} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import {watchOnline} from '../services/connectivity';
import {watchForeground} from '../services/foreground';
import {sendRevocations} from '../services/revocations';
import {syncAreas} from './accountWork';
import {api} from './api';
import {keepReplies} from './offlineReplies';
import {startApp} from './session';
import {type AppDispatch, rootReducer, type RootState} from './slices';
import {storeSlices} from './storedSlices';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Actions carry card numbers and medical records.
    devTools: false,
    middleware: defaults =>
      // Both checks walk the whole state, a full logbook included, per action.
      defaults({immutableCheck: false, serializableCheck: false}).concat(
        api.middleware,
        keepReplies,
        storeSlices,
      ),
    // The default waits for a frame, which a hidden app doesn't get.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
  });
}

/** Refetches and syncs on reconnection and return. Returns how to stop. */
function watchDevice({dispatch}: AppStore): () => void {
  function catchUp(): void {
    dispatch(syncAreas);
    sendRevocations();
  }
  return setupListeners(dispatch, (_dispatch, actions) => {
    const stops = [
      watchOnline(online => {
        dispatch(online ? actions.onOnline() : actions.onOffline());
        if (online) {
          catchUp();
        }
      }),
      watchForeground(inFront => {
        dispatch(inFront ? actions.onFocus() : actions.onFocusLost());
        if (inFront) {
          catchUp();
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  });
}

/** Opens the saved account and keeps it fresh. Returns how to stop. */
export function runStore(store: AppStore): () => void {
  store.dispatch(startApp);
  const stopWatching = watchDevice(store);
  return () => {
    stopWatching();
    store.dispatch(api.util.resetApiState());
  };
}
