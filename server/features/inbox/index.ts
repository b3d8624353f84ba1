import type {Feature} from '../../context';
import {collectMessages} from './inbox';
import {inboxRoutes} from './routes';

export const inboxFeature: Feature = {
  routes: inboxRoutes,
  personalData: {collect: collectMessages},
};
