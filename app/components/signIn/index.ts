import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    /** `next` is the address to open afterwards. */
    SignIn: {next?: string};
  }
}

export const signInScreens = declareScreens(() => import('./SignInScreen'), {
  SignIn: {path: 'sign-in', title: 'signIn.title', access: 'signedOut'},
});
