import {declareScreens, lazyPart} from '../navigation';

declare global {
  interface ScreenParams {
    Trips: object;
  }
}

export const tripsScreens = declareScreens(() => import('./screens'), {
  Trips: {path: 'trips', title: 'tabs.trips'},
});

export const NextTrip = lazyPart(
  async () => (await import('./NextTrip')).NextTrip,
);
