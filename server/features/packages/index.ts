import type {Feature} from '../../context';
import {centrePackageRoutes, centreSessionRoutes} from './centreRoutes';
import {packageRoutes} from './routes';

export const packagesFeature: Feature = {
  routes(api, context) {
    packageRoutes(api, context);
    centrePackageRoutes(api, context);
    centreSessionRoutes(api, context);
  },
};
