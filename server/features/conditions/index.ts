import type {Feature} from '../../context';

export const conditionsFeature: Feature = {};
