import {done, idParams, page, pageQuery} from '@dive/domain/models/common';
import {
  queueCount,
  queueDecision,
  queueItem,
} from '@dive/domain/models/siteReport';
import type {Context} from '../../../context';
import {EDITORS} from '../../../http/access';
import type {Api} from '../../../http/api';
import {DONE} from '../../../http/replies';
import {countWaiting, decide, listWaiting} from './queue';

export function queueRoutes(api: Api, context: Context): void {
  api.get(
    '/guide/queue',
    {
      config: EDITORS,
      schema: {
        summary: 'Flags and corrections that are waiting, oldest first',
        querystring: pageQuery,
        response: {200: page(queueItem)},
      },
    },
    ({query}) => listWaiting(context, query),
  );

  api.get(
    '/guide/queue/count',
    {
      config: EDITORS,
      schema: {summary: 'How many are waiting', response: {200: queueCount}},
    },
    async () => ({waiting: await countWaiting(context)}),
  );

  api.post(
    '/guide/queue/:id',
    {
      config: EDITORS,
      schema: {
        summary: 'Accept or dismiss a flag or a correction',
        params: idParams,
        body: queueDecision,
        response: {200: done},
      },
    },
    ({params, body}) =>
      decide(context, params.id, body.accepted).then(() => DONE),
  );
}
