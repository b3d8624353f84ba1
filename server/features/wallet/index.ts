import {HOUR_MS} from '@dive/domain/rules/time';
import type {Feature} from '../../context';
import {certificationRoutes} from './certificationRoutes';
import {sweepLooseFiles} from './files';
import {walletRoutes} from './routes';
import {collectWallet} from './wallet';

export const walletFeature: Feature = {
  routes(api, context) {
    certificationRoutes(api, context);
    walletRoutes(api, context);
  },
  jobs: [{name: 'sweep-wallet-files', everyMs: HOUR_MS, run: sweepLooseFiles}],
  personalData: {collect: collectWallet},
};
