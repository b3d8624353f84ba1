import {idParams, page} from '@dive/domain/models/common';
import {
  catalogue,
  catalogueQuery,
  gearDates,
  gearItem,
  gearItemQuery,
  gearProductDetail,
} from '@dive/domain/models/gearItem';
import type {Context} from '../../../context';
import type {Api} from '../../../http/api';
import {IS_TRADING} from '../shop/shop';
import {catalogueFor} from '../trips/catalogue';
import {listItems, readItem, readProduct} from './catalogue';

export function catalogueRoutes(api: Api, context: Context): void {
  api.get(
    '/gear-items',
    {
      schema: {
        summary: 'Gear, each size by itself, with the units free on the dates',
        querystring: gearItemQuery,
        response: {200: page(gearItem)},
      },
    },
    ({query}) => listItems(context, query),
  );

  api.get(
    '/gear-items/:id',
    {
      schema: {
        summary: 'One size of a piece of gear',
        params: idParams,
        querystring: gearDates,
        response: {200: gearItem},
      },
    },
    ({params, query}) => readItem(context, params.id, query, IS_TRADING),
  );

  api.get(
    '/gear-products',
    {
      schema: {
        summary: 'The gear catalogue, with sizes grouped',
        querystring: catalogueQuery,
        response: {200: catalogue},
      },
    },
    ({user, query}) => catalogueFor(context, user.id, query),
  );

  api.get(
    '/gear-products/:id',
    {
      schema: {
        summary: 'A piece of gear, with the units free by size and day',
        params: idParams,
        querystring: gearDates,
        response: {200: gearProductDetail},
      },
    },
    ({params, query}) => readProduct(context, params.id, query),
  );
}
