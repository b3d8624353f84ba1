import {HOUR_MS} from '@dive/domain/rules/time';
import type {Feature} from '../../context';
import {photoRoutes} from './routes';
import {sweepUnusedPhotos} from './sweep';

export const photosFeature: Feature = {
  routes: photoRoutes,
  jobs: [{name: 'sweep-photos', everyMs: HOUR_MS, run: sweepUnusedPhotos}],
};
