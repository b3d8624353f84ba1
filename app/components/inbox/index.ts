import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    Inbox: object;
  }
}

export const inboxScreens = declareScreens(() => import('./screens'), {
  Inbox: {path: 'inbox', title: 'home.inbox', under: 'Home'},
});

export {InboxButton} from './InboxButton';
