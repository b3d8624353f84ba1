import {declareScreens} from '../navigation';

declare global {
  interface ScreenParams {
    EditorConsole: object;
    EditorCentres: object;
    EditorDeletions: object;
  }
}

const access = 'editor';

export const editorScreens = declareScreens(() => import('./screens'), {
  EditorConsole: {path: 'editor', title: 'home.editorConsole', access},
  EditorCentres: {path: 'editor/centres', title: 'centreReview.title', access},
  EditorDeletions: {
    path: 'editor/deletions',
    title: 'deletionQueue.title',
    access,
  },
});
