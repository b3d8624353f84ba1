import type {Feature} from '../../context';

export const centresFeature: Feature = {};
