import {DAY_MS, HOUR_MS} from '@dive/domain/rules/time';
import type {Feature} from '../../context';
import {forgetOldGuesses} from './guesses';
import {passwordRoutes} from './passwordRoutes';
import {collectAccount} from './profile';
import {accountRoutes} from './routes';
import {forgetDeadTokens} from './tokens';

export const accountsFeature: Feature = {
  routes(api, context) {
    accountRoutes(api, context);
    passwordRoutes(api, context);
  },
  jobs: [
    {name: 'forget-dead-tokens', everyMs: DAY_MS, run: forgetDeadTokens},
    {name: 'forget-old-guesses', everyMs: HOUR_MS, run: forgetOldGuesses},
  ],
  personalData: {collect: collectAccount},
};
