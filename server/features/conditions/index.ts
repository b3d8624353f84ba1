import {HOUR_MS} from '@dive/domain/rules/time';
import type {Feature} from '../../context';
import {forgetStaleReports} from './reports';
import {conditionsRoutes} from './routes';

export const conditionsFeature: Feature = {
  routes: conditionsRoutes,
  jobs: [
    {name: 'forget-stale-reports', everyMs: HOUR_MS, run: forgetStaleReports},
  ],
};
