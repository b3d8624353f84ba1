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
  jobs: [
    {name: 'sweep-wallet-files', everyMs: 3_600_000, run: sweepLooseFiles},
  ],
  personalData: {collect: collectWallet},
};
