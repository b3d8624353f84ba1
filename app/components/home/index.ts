import {InboxButton} from '../inbox';
import type {DeclaredScreen} from '../navigation';
import {HomeScreen} from './HomeScreen';
import {ProfileButton} from './ProfileButton';

declare global {
  interface ScreenParams {
    Home: object;
  }
}

/** Not lazy: nearly every launch starts here. */
export const homeScreens: DeclaredScreen[] = [
  {
    name: 'Home',
    path: '',
    title: 'tabs.home',
    Content: HomeScreen,
    HeaderLeft: ProfileButton,
    HeaderRight: InboxButton,
  },
];
