import {
  paymentRequest,
  paymentStatus,
  paymentTargets,
  receipt,
} from '@dive/domain/models/payment';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {idempotencyHeaders, idempotencyKey} from '../../http/idempotency';
import {pay} from './pay';
import {statusOf} from './status';

export function paymentRoutes(api: Api, context: Context): void {
  api.post(
    '/payments',
    {
      schema: {
        summary: 'Pay for held seats, gear or both, all or nothing',
        headers: idempotencyHeaders,
        body: paymentRequest,
        response: {200: receipt},
      },
    },
    request =>
      pay(
        context,
        {userId: request.user.id, key: idempotencyKey(request)},
        request.body,
      ),
  );

  api.get(
    '/payments/status',
    {
      schema: {
        summary: 'Find out what became of a payment whose reply was lost',
        querystring: paymentTargets,
        response: {200: paymentStatus},
      },
    },
    ({user, query}) => statusOf(context, user.id, query),
  );
}
