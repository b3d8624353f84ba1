import type {Feature} from '../../context';
import {collectPayments} from './personalData';
import {retryRefunds} from './refunds';
import {paymentRoutes} from './routes';
import {finishAbandonedPayments} from './settle';

export const paymentsFeature: Feature = {
  routes: paymentRoutes,
  jobs: [
    {name: 'finish-payments', everyMs: 5000, run: finishAbandonedPayments},
    {name: 'retry-refunds', everyMs: 5000, run: retryRefunds},
  ],
  personalData: {collect: collectPayments},
};
