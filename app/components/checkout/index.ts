import type {PaymentTargets} from '@dive/domain/models/payment';
import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Checkout: PaymentTargets;
    Confirmation: PaymentTargets;
  }
}

export const checkoutScreens = declareScreens(() => import('./screens'), {
  Checkout: {path: 'checkout', title: 'checkout.title'},
  Confirmation: {path: 'confirmation', title: 'confirmation.pageTitle'},
});
