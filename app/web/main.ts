import './zodWithoutEval';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {preloadParts} from '../components/navigation';
import {SIGN_IN_KEY} from '../services/savedSignIn';
import {moveWithinGroup} from './arrowKeys';
import {boundIdleWaits} from './boundIdleWaits';

/** Leaves the first screen the network and the processor to itself. */
const PRELOAD_DELAY_MS = 1000;

boundIdleWaits();
createRoot(document.getElementById('root')!).render(createElement(App));

setTimeout(async () => {
  await preloadParts();
  if (import.meta.env.PROD) {
    // Absent over plain HTTP on a local network.
    await navigator.serviceWorker?.register('/app/sw.js');
  }
}, PRELOAD_DELAY_MS);

addEventListener('keydown', moveWithinGroup);

const tokenIn = (saved: string | null): unknown =>
  JSON.parse(saved ?? '{}').token;

// Another tab signed in or out, so this one must not go on with the old account.
addEventListener('storage', ({key, oldValue, newValue}) => {
  if (key === SIGN_IN_KEY && tokenIn(oldValue) !== tokenIn(newValue)) {
    location.reload();
  }
});
