import type {Feature} from '../../context';
import {feedbackRoutes, queueRoutes} from './community/feedbackRoutes';
import {collectGuideData} from './community/personalData';
import {reportRoutes, wishRoutes} from './community/reportRoutes';
import {editorRoutes} from './editorRoutes';
import {readingRoutes} from './routes';

export const guideFeature: Feature = {
  routes(api, context) {
    readingRoutes(api, context);
    editorRoutes(api, context);
    reportRoutes(api, context);
    wishRoutes(api, context);
    feedbackRoutes(api, context);
    queueRoutes(api, context);
  },
  personalData: {collect: collectGuideData},
};
