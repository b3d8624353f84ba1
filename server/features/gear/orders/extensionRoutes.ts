import {idParams} from '@dive/domain/models/common';
import {
  extensionQuote,
  extensionRequest,
  gearExtension,
} from '@dive/domain/models/gearOrder';
import type {Context} from '../../../context';
import type {Api} from '../../../http/api';
import {idempotencyHeaders, idempotencyKey} from '../../../http/idempotency';
import {holdExtension, quoteExtension, showExtension} from './extend';

export function extensionRoutes(api: Api, context: Context): void {
  api.post(
    '/gear-orders/:id/extension-quote',
    {
      schema: {
        summary: 'Price and check extra rental days, holding nothing',
        params: idParams,
        body: extensionRequest,
        response: {200: extensionQuote},
      },
    },
    ({user, params, body}) => quoteExtension(context, user, params.id, body),
  );

  api.post(
    '/gear-orders/:id/extensions',
    {
      schema: {
        summary: 'Hold extra rental days, to be paid for with gearExtensionId',
        headers: idempotencyHeaders,
        params: idParams,
        body: extensionRequest,
        response: {200: gearExtension},
      },
    },
    request =>
      holdExtension(
        context,
        {userId: request.user.id, key: idempotencyKey(request)},
        request.params.id,
        request.body,
      ),
  );

  api.get(
    '/gear-extensions/:id',
    {
      schema: {
        summary: 'An extension and its status',
        params: idParams,
        response: {200: gearExtension},
      },
    },
    ({user, params}) => showExtension(context, user.id, params.id),
  );
}
