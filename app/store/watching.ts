import {addAccountWork} from './accountWork';
import type {AppDispatch} from './slices';

interface Subscription {
  unsubscribe: () => void;
}

/** Keeps queries fresh while someone is signed in, whichever screen shows. */
export function keepWatching(
  subscribe: (dispatch: AppDispatch) => Subscription[],
): void {
  let current: Subscription[] = [];
  addAccountWork({
    sync(dispatch) {
      const previous = current;
      current = subscribe(dispatch);
      previous.forEach(subscription => subscription.unsubscribe());
    },
  });
}
