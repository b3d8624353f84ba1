import {
  profileChange,
  revocation,
  signedIn,
  signInRequest,
  user,
} from '@dive/domain/models/account';
import {done} from '@dive/domain/models/common';
import {digest} from '../../adapters/secrets';
import type {Context} from '../../context';
import {bearerToken, PUBLIC} from '../../http/access';
import type {Api} from '../../http/api';
import {networkAddress} from '../../http/networkAddress';
import {DONE} from '../../http/replies';
import {changeProfile} from './profile';
import {signIn} from './signIn';
import {revokeToken} from './tokens';

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/session',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sign in, or make an account',
        body: signInRequest,
        response: {200: signedIn},
      },
    },
    request => signIn(context, request.body, networkAddress(request)),
  );

  api.delete(
    '/auth/session',
    {schema: {summary: 'Sign out', response: {200: done}}},
    async request => {
      await revokeToken(context, digest(bearerToken(request)));
      return DONE;
    },
  );

  api.post(
    '/auth/revocations',
    {
      config: PUBLIC,
      schema: {
        summary: 'Revoke a token by its digest, after signing out offline',
        body: revocation,
        response: {200: done},
      },
    },
    async request => {
      await revokeToken(context, request.body.digest);
      return DONE;
    },
  );

  api.get(
    '/me',
    {schema: {summary: 'The signed-in account', response: {200: user}}},
    async request => request.user,
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the name, country or units',
        body: profileChange,
        response: {200: user},
      },
    },
    request => changeProfile(context, request.user, request.body),
  );
}
