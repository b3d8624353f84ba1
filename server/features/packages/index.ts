import type {Feature} from '../../context';
import {centrePackageRoutes} from './centreRoutes';
import {packageRoutes} from './routes';
import {centreSessionRoutes} from './sessionRoutes';

export const packagesFeature: Feature = {
  routes(api, context) {
    packageRoutes(api, context);
    centrePackageRoutes(api, context);
    centreSessionRoutes(api, context);
  },
};
