import type {Feature} from '../../context';
import {accountRoutes} from './routes';

export const accountsFeature: Feature = {routes: accountRoutes};
