import type {Feature} from '../../context';

export const logbookFeature: Feature = {};
