import type {Feature} from '../../context';

export const bookingsFeature: Feature = {};
