import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    CentreConsole: object;
  }
}

export const centreScreens = declareScreens(() => import('./screens'), {
  CentreConsole: {
    path: 'centre',
    title: 'home.centreConsole',
    access: 'operator',
  },
});
