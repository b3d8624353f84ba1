import {randomBytes} from 'node:crypto';
import {idParams} from '@dive/domain/models/common';
import {
  deviceKey,
  medicalChange,
  medicalRecord,
  wallet,
} from '@dive/domain/models/wallet';
import type {Context} from '../../context';
import {OPERATORS, staffOf} from '../../http/access';
import type {Api} from '../../http/api';
import {changeMedical, readMedical} from './medical';
import {readSharedMedical} from './sharing';
import {readWallet} from './wallet';

export function walletRoutes(api: Api, context: Context): void {
  api.get(
    '/me/wallet',
    {
      schema: {
        summary: 'My certifications, my medical record and who has read it',
        response: {200: wallet},
      },
    },
    request => readWallet(context, request.user.id),
  );

  api.post(
    '/me/wallet/device-key',
    {
      schema: {
        summary: "A random key for a phone's offline copy. It is not kept here",
        response: {200: deviceKey},
      },
    },
    async () => ({key: randomBytes(32).toString('base64')}),
  );

  api.get(
    '/me/medical',
    {schema: {summary: 'My medical record', response: {200: medicalRecord}}},
    request => readMedical(context, request.user.id),
  );

  api.put(
    '/me/medical',
    {
      schema: {
        summary: 'Change my medical record. Fields left out keep their values',
        body: medicalChange,
        response: {200: medicalRecord},
      },
    },
    request => changeMedical(context, request.user.id, request.body),
  );

  api.get(
    '/bookings/:id/medical',
    {
      config: OPERATORS,
      schema: {
        summary: "A diver's shared medical record. The diver sees each read",
        params: idParams,
        response: {200: medicalRecord},
      },
    },
    request => readSharedMedical(context, staffOf(request), request.params.id),
  );
}
