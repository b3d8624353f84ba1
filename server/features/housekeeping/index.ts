import {HOUR_MS} from '@dive/domain/rules/time';
import type {Feature} from '../../context';
import {forgetOldKeys} from './once';

export const housekeepingFeature: Feature = {
  jobs: [{name: 'forget-old-keys', everyMs: HOUR_MS, run: forgetOldKeys}],
};
