import type {Feature} from '../../context';
import {completeOverdueDeletions} from './deletion';
import {privacyRoutes} from './routes';

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  jobs: [
    {
      name: 'complete-deletions',
      everyMs: 600_000,
      run: completeOverdueDeletions,
    },
  ],
};
