import type {Feature} from '../../context';
import {forgetStaleReports} from './reports';
import {conditionsRoutes} from './routes';

export const conditionsFeature: Feature = {
  routes: conditionsRoutes,
  jobs: [
    {name: 'forget-stale-reports', everyMs: 3_600_000, run: forgetStaleReports},
  ],
};
