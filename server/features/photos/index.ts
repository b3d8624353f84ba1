import type {Feature} from '../../context';
import {photoRoutes} from './routes';

export const photosFeature: Feature = {routes: photoRoutes};
