import type {User} from '@dive/domain/models/account';
import {id, idParams} from '@dive/domain/models/common';
import {
  destination,
  destinationChange,
  newDestination,
} from '@dive/domain/models/destination';
import {importOutcome, importQuery} from '@dive/domain/models/sheetImport';
import {newSite, site, siteChange} from '@dive/domain/models/site';
import {z} from 'zod';
import {MAX_SHEET_BYTES} from '../../adapters/csv/read';
import type {Context} from '../../context';
import {EDITORS} from '../../http/access';
import type {Api} from '../../http/api';
import {CSV_TYPE, fileReply, sendDownload} from '../../http/download';
import {readUpload} from '../../http/upload';
import {
  changeDestination,
  changeSite,
  createDestination,
  createSite,
} from './editing';
import {destinationFor, siteFor} from './reading';
import {exportSites} from './sheet/exportSites';
import {importSites} from './sheet/importSites';

const ARCHIVED = {status: 'archived'} as const;

function destinationRoutes(api: Api, context: Context): void {
  const response = {200: destination};
  const reread = async (
    user: User,
    saving: Promise<string>,
  ): ReturnType<typeof destinationFor> =>
    destinationFor(context, user, await saving);

  api.post(
    '/destinations',
    {
      config: EDITORS,
      schema: {summary: 'Add a destination', body: newDestination, response},
    },
    ({user, body}) => reread(user, createDestination(context, user, body)),
  );

  api.patch(
    '/destinations/:id',
    {
      config: EDITORS,
      schema: {
        summary: 'Change, publish or archive a destination',
        params: idParams,
        body: destinationChange,
        response,
      },
    },
    ({user, params, body}) =>
      reread(user, changeDestination(context, user, params.id, body)),
  );

  api.delete(
    '/destinations/:id',
    {
      config: EDITORS,
      schema: {summary: 'Archive a destination', params: idParams, response},
    },
    ({user, params}) =>
      reread(user, changeDestination(context, user, params.id, ARCHIVED)),
  );
}

function siteRoutes(api: Api, context: Context): void {
  const response = {200: site};
  const reread = async (
    user: User,
    saving: Promise<string>,
  ): ReturnType<typeof siteFor> => siteFor(context, user, await saving);

  api.post(
    '/sites',
    {
      config: EDITORS,
      schema: {summary: 'Add a dive site', body: newSite, response},
    },
    ({user, body}) => reread(user, createSite(context, user, body)),
  );

  api.patch(
    '/sites/:id',
    {
      config: EDITORS,
      schema: {
        summary: 'Change, publish or archive a dive site',
        params: idParams,
        body: siteChange,
        response,
      },
    },
    ({user, params, body}) =>
      reread(user, changeSite(context, user, params.id, body)),
  );

  api.delete(
    '/sites/:id',
    {
      config: EDITORS,
      schema: {summary: 'Archive a dive site', params: idParams, response},
    },
    ({user, params}) =>
      reread(user, changeSite(context, user, params.id, ARCHIVED)),
  );
}

function sheetRoutes(api: Api, context: Context): void {
  api.get(
    '/sites/export',
    {
      config: EDITORS,
      schema: {
        summary: 'Every site, or those of one destination, as CSV',
        querystring: z.object({destination: id.optional()}),
        response: fileReply('text/csv'),
      },
    },
    async ({query}, reply) =>
      sendDownload(reply, {
        name: 'dive-sites.csv',
        type: CSV_TYPE,
        body: await exportSites(context, query.destination),
      }),
  );

  api.post(
    '/sites/import',
    {
      config: EDITORS,
      schema: {
        summary: 'Add and change sites from a CSV, in a field named "file"',
        consumes: ['multipart/form-data'],
        querystring: importQuery,
        response: {200: importOutcome},
      },
    },
    async request =>
      importSites(
        context,
        await readUpload(request, MAX_SHEET_BYTES),
        request.query.preview,
      ),
  );
}

export function editorRoutes(api: Api, context: Context): void {
  destinationRoutes(api, context);
  siteRoutes(api, context);
  sheetRoutes(api, context);
}
