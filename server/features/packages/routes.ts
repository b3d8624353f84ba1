import {idParams, page} from '@dive/domain/models/common';
import {
  packageDetail,
  packageResults,
  packageSearch,
} from '@dive/domain/models/package';
import {offeredSession, sessionsQuery} from '@dive/domain/models/session';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {listSessions, packageDetailOf} from './detail';
import {searchPackages} from './search';

export function packageRoutes(api: Api, context: Context): void {
  api.get(
    '/packages',
    {
      schema: {
        summary: 'Search the packages on sale',
        querystring: packageSearch,
        response: {200: packageResults},
      },
    },
    request => searchPackages(context, request.query),
  );

  api.get(
    '/packages/:id',
    {
      schema: {
        summary: 'A package with its upcoming sessions',
        params: idParams,
        response: {200: packageDetail},
      },
    },
    ({user, params}) => packageDetailOf(context, user, params.id),
  );

  api.get(
    '/packages/:id/sessions',
    {
      schema: {
        summary: "A package's sessions on sale",
        params: idParams,
        querystring: sessionsQuery,
        response: {200: page(offeredSession)},
      },
    },
    ({user, params, query}) => listSessions(context, user, params.id, query),
  );
}
