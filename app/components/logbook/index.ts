import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Logbook: object;
  }
}

export const logbookScreens = declareScreens(() => import('./screens'), {
  Logbook: {path: 'logbook', title: 'home.logbook'},
});
