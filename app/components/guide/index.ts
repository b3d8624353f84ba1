import '../../store/guideDownloads';
import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Guide: object;
  }
}

export const guideScreens = declareScreens(() => import('./screens'), {
  Guide: {path: 'guide', title: 'tabs.guide'},
});
