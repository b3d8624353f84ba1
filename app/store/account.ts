import type {
  PasswordChange,
  PasswordCheck,
  Recovery,
  RecoveryCode,
  SignedIn,
  User,
} from '@dive/domain/models/account';
import type {Done} from '@dive/domain/models/common';
import type {DeletionSummary} from '@dive/domain/models/privacy';
import {syncAreas} from './accountWork';
import {api} from './api';
import {adoptUser} from './me';

export const {
  useVerifyPasswordMutation,
  useChangePasswordMutation,
  useMakeRecoveryCodeMutation,
  useRecoverMutation,
  useDeletionSummaryQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    verifyPassword: build.mutation<Done, PasswordCheck>({
      query: body => ({url: '/auth/verify', method: 'POST', body}),
    }),
    changePassword: build.mutation<User, PasswordChange>({
      query: body => ({url: '/me/password', method: 'POST', body}),
      async onQueryStarted(change, call) {
        await adoptUser(change, call);
        // Nothing has synced yet, if this replaced a one-time password.
        call.dispatch(syncAreas);
      },
    }),
    makeRecoveryCode: build.mutation<RecoveryCode, PasswordCheck>({
      query: body => ({url: '/me/recovery-code', method: 'POST', body}),
      invalidatesTags: ['Me'],
    }),
    recover: build.mutation<SignedIn, Recovery>({
      query: body => ({url: '/auth/recovery', method: 'POST', body}),
    }),
    deletionSummary: build.query<DeletionSummary, void>({
      query: () => '/me/deletion-summary',
    }),
    requestDeletion: build.mutation<User, void>({
      query: () => ({url: '/me/deletion-request', method: 'POST'}),
    }),
    withdrawDeletion: build.mutation<User, void>({
      query: () => ({url: '/me/deletion-request', method: 'DELETE'}),
      onQueryStarted: adoptUser,
    }),
  }),
});
