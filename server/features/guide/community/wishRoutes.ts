import {idParams} from '@dive/domain/models/common';
import {wishList} from '@dive/domain/models/guideSearch';
import type {Context} from '../../../context';
import type {Api} from '../../../http/api';
import {addWish, listWishes, removeWish} from './wishes';

export function wishRoutes(api: Api, context: Context): void {
  const response = {200: wishList};

  api.get(
    '/me/wish-list',
    {schema: {summary: 'Your saved destinations and sites', response}},
    ({user}) => listWishes(context, user.id),
  );

  api.put(
    '/me/wish-list/:id',
    {
      schema: {
        summary: 'Save a destination or a site',
        params: idParams,
        response,
      },
    },
    ({user, params}) => addWish(context, user, params.id),
  );

  api.delete(
    '/me/wish-list/:id',
    {
      schema: {
        summary: 'Take a place off your wish list',
        params: idParams,
        response,
      },
    },
    ({user, params}) => removeWish(context, user, params.id),
  );
}
