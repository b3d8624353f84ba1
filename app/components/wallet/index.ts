import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Wallet: object;
  }
}

export const walletScreens = declareScreens(() => import('./screens'), {
  Wallet: {path: 'wallet', title: 'home.wallet'},
});
