import type {Feature} from '../../context';

export const photosFeature: Feature = {};
