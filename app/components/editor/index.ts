import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    EditorConsole: object;
  }
}

export const editorScreens = declareScreens(() => import('./screens'), {
  EditorConsole: {
    path: 'editor',
    title: 'home.editorConsole',
    access: 'editor',
  },
});
