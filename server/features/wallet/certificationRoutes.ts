import {done, idParams} from '@dive/domain/models/common';
import {
  certification,
  certificationInput,
  certificationPage,
  MAX_PDF_BYTES,
  walletFile,
} from '@dive/domain/models/wallet';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {fileReply, sendDownload} from '../../http/download';
import {idempotencyHeaders, idempotencyKey} from '../../http/idempotency';
import {DONE} from '../../http/replies';
import {readUpload} from '../../http/upload';
import {
  addCertification,
  deleteCertification,
  editCertification,
  listCertifications,
} from './certifications';
import {addFile, readFile} from './files';

export function certificationRoutes(api: Api, context: Context): void {
  api.get(
    '/certifications',
    {
      schema: {
        summary: 'All my certifications, the highest first',
        response: {200: certificationPage},
      },
    },
    async ({user}) => ({
      items: await listCertifications(context, user.id),
      next: null,
    }),
  );

  api.post(
    '/certifications',
    {
      schema: {
        summary: 'Add a certification',
        headers: idempotencyHeaders,
        body: certificationInput,
        response: {200: certification},
      },
    },
    request =>
      addCertification(
        context,
        {userId: request.user.id, key: idempotencyKey(request)},
        request.body,
      ),
  );

  api.put(
    '/certifications/:id',
    {
      schema: {
        summary: 'Change a certification. Files taken off it are deleted',
        params: idParams,
        body: certificationInput,
        response: {200: certification},
      },
    },
    ({user, params, body}) =>
      editCertification(context, {id: params.id, userId: user.id}, body),
  );

  api.delete(
    '/certifications/:id',
    {
      schema: {
        summary: 'Delete a certification and its files',
        params: idParams,
        response: {200: done},
      },
    },
    async ({user, params}) => {
      await deleteCertification(context, {id: params.id, userId: user.id});
      return DONE;
    },
  );

  api.post(
    '/files',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or PDF, in a multipart field named "file"',
        consumes: ['multipart/form-data'],
        response: {200: walletFile},
      },
    },
    async request =>
      addFile(
        context,
        request.user.id,
        await readUpload(request, MAX_PDF_BYTES),
      ),
  );

  api.get(
    '/files/:id',
    {
      schema: {
        summary: 'One of my files',
        params: idParams,
        response: fileReply('application/octet-stream'),
      },
    },
    async ({user, params}, reply) => {
      const {type, bytes} = await readFile(context, user.id, params.id);
      const name = `certification.${type.split('/')[1]}`;
      return sendDownload(reply, {name, type, body: bytes});
    },
  );
}
