import {waitlistEntry, waitlistRequest} from '@dive/domain/models/booking';
import {done, idParams, page} from '@dive/domain/models/common';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {DONE} from '../../http/replies';
import {joinWaitlist, leaveWaitlist, waitlistOf} from './waitlist';

export function waitlistRoutes(api: Api, context: Context): void {
  api.get(
    '/waitlist',
    {
      schema: {
        summary: 'The sessions that the diver waits for',
        response: {200: page(waitlistEntry)},
      },
    },
    async request => ({
      items: await waitlistOf(context, request.user.id),
      next: null,
    }),
  );

  api.put(
    '/sessions/:id/waitlist',
    {
      schema: {
        summary: 'Ask to be told when seats free up',
        params: idParams,
        body: waitlistRequest,
        response: {200: waitlistEntry},
      },
    },
    ({user, params, body}) =>
      joinWaitlist(context, user.id, params.id, body.divers),
  );

  api.delete(
    '/sessions/:id/waitlist',
    {
      schema: {
        summary: 'Leave a waitlist',
        params: idParams,
        response: {200: done},
      },
    },
    async ({user, params}) => {
      await leaveWaitlist(context, user.id, params.id);
      return DONE;
    },
  );
}
