import type {Feature} from '../../context';
import {forgetOldKeys} from './once';

export const housekeepingFeature: Feature = {
  jobs: [{name: 'forget-old-keys', everyMs: 3_600_000, run: forgetOldKeys}],
};
