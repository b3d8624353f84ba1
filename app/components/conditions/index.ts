import {declareScreens, lazyPart} from '../navigation';

declare global {
  interface ScreenParams {
    CentreConditions: object;
    CentreStations: object;
    EditorConditions: {destinationId?: string};
    EditorStations: {destinationId: string};
  }
}

export const conditionsScreens = declareScreens(() => import('./screens'), {
  CentreConditions: {
    path: 'centre/conditions',
    title: 'reporting.title',
    access: 'operator',
  },
  CentreStations: {
    path: 'centre/stations',
    title: 'stations.title',
    access: 'operator',
  },
  EditorConditions: {
    path: 'editor/conditions',
    title: 'reporting.title',
    access: 'editor',
  },
  EditorStations: {
    path: 'editor/stations/:destinationId',
    title: 'stations.title',
    access: 'editor',
  },
});

export const ConditionsPanel = lazyPart(
  async () => (await import('./ConditionsPanel')).ConditionsPanel,
);

export const ConditionsOffer = lazyPart(
  async () => (await import('./ConditionsOffer')).ConditionsOffer,
);

export const TideFields = lazyPart(
  async () => (await import('./TideFields')).TideFields,
);
