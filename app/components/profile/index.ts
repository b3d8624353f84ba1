import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Profile: object;
    Recover: object;
  }
}

export const profileScreens = declareScreens(() => import('./screens'), {
  Profile: {path: 'profile', title: 'home.profile'},
  Recover: {path: 'recover', title: 'signIn.recover', access: 'signedOut'},
});

export {AccountReminders} from './AccountReminders';
