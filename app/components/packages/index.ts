import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Packages: object;
  }
}

export const packagesScreens = declareScreens(() => import('./screens'), {
  Packages: {path: 'packages', title: 'tabs.packages'},
});
