import type {Feature} from '../../context';

export const walletFeature: Feature = {};
