import type {Feature} from '../../context';

export const packagesFeature: Feature = {};
