import type {Feature} from '../../context';
import {applicationRoutes} from './applicationRoutes';

export const centresFeature: Feature = {routes: applicationRoutes};
