import type {Feature} from '../../context';

export const gearFeature: Feature = {};
