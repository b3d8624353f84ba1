import type {Feature} from '../../context';
import {photoRoutes} from './routes';
import {sweepUnusedPhotos} from './sweep';

export const photosFeature: Feature = {
  routes: photoRoutes,
  jobs: [{name: 'sweep-photos', everyMs: 3_600_000, run: sweepUnusedPhotos}],
};
