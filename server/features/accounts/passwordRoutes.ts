import {
  passwordChange,
  passwordCheck,
  recovery,
  recoveryCode,
  signedIn,
  user,
} from '@dive/domain/models/account';
import {done} from '@dive/domain/models/common';
import type {FastifyRequest} from 'fastify';
import type {Context} from '../../context';
import {bearerToken, PUBLIC, requireOwnPassword} from '../../http/access';
import type {Api} from '../../http/api';
import {networkAddress} from '../../http/networkAddress';
import {DONE} from '../../http/replies';
import {
  changePassword,
  type Device,
  makeRecoveryCode,
  recover,
  verifyPassword,
} from './passwords';

function deviceOf(request: FastifyRequest): Device {
  return {userId: request.user.id, token: bearerToken(request)};
}

export function passwordRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Check my password',
        body: passwordCheck,
        response: {200: done},
      },
    },
    async request => {
      await verifyPassword(context, deviceOf(request), request.body.password);
      return DONE;
    },
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change my password, and sign out my other devices',
        body: passwordChange,
        response: {200: user},
      },
    },
    request => changePassword(context, deviceOf(request), request.body),
  );

  api.post(
    '/me/recovery-code',
    {
      onRequest: requireOwnPassword,
      schema: {
        summary: 'Make a recovery code, which is shown this once',
        body: passwordCheck,
        response: {200: recoveryCode},
      },
    },
    request =>
      makeRecoveryCode(context, deviceOf(request), request.body.password),
  );

  api.post(
    '/auth/recovery',
    {
      config: PUBLIC,
      schema: {
        summary: 'Set a new password with a recovery code, and sign in',
        body: recovery,
        response: {200: signedIn},
      },
    },
    request => recover(context, request.body, networkAddress(request)),
  );
}
