import {done, pageQuery} from '@dive/domain/models/common';
import {inboxPage, readRequest} from '@dive/domain/models/inbox';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {DONE} from '../../http/replies';
import {listMessages, markRead} from './inbox';

export function inboxRoutes(api: Api, context: Context): void {
  api.get(
    '/inbox',
    {
      schema: {
        summary: 'Messages, newest first, with the unread count',
        querystring: pageQuery,
        response: {200: inboxPage},
      },
    },
    ({user, query}) => listMessages(context, user.id, query),
  );

  api.post(
    '/inbox/read',
    {
      schema: {
        summary: 'Mark messages as read',
        body: readRequest,
        response: {200: done},
      },
    },
    async ({user, body}) => {
      await markRead(context, user.id, body);
      return DONE;
    },
  );
}
