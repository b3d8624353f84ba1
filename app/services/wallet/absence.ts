import {Platform} from 'react-native';
import {watchForeground} from '../foreground';

/** Time enough to photograph a card, but not to leave the phone lying about. */
const LONGEST_ERRAND_MS = 120_000;

let errands = 0;

/** Runs a picker or a prompt of the wallet's own, which may cover the app. */
export async function asErrand<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  errands += 1;
  try {
    return await work();
  } finally {
    errands -= 1;
  }
}

/** Reports when the diver leaves and returns, short errands aside. */
export function watchAbsence(on: {
  leave: () => void;
  return: () => void;
}): () => void {
  let excusedUntil: number | undefined;
  return watchForeground(inFront => {
    if (inFront) {
      if (excusedUntil !== undefined && Date.now() > excusedUntil) {
        on.return();
      }
      excusedUntil = undefined;
      // iOS shows pickers and prompts inside the app, so there it is a real exit.
    } else if (errands > 0 && Platform.OS !== 'ios') {
      excusedUntil = Date.now() + LONGEST_ERRAND_MS;
    } else {
      excusedUntil = 0;
      on.leave();
    }
  });
}
