import type {Feature} from '../../context';

export const guideFeature: Feature = {};
