import type {Catalogue, CatalogueQuery} from '@dive/domain/models/gearItem';
import {laterDay} from '@dive/domain/rules/days';
import type {Context} from '../../../context';
import {listProducts} from '../stock/catalogue';
import {shopOf} from '../shop/shop';
import {comingTrips} from './trip';

/** Opens on the next trip's centre and dates, unless that centre has no gear. */
export async function catalogueFor(
  context: Context,
  userId: string,
  query: CatalogueQuery,
): Promise<Catalogue> {
  const [next] = query.nextTrip ? await comingTrips(context, userId, 1) : [];
  if (next) {
    const {operatorId: operator, endDate: to} = next;
    const {today} = await shopOf(context, operator);
    const from = laterDay(next.startDate, today);
    const page = await listProducts(context, {...query, operator, from, to});
    if (from <= to && (page.items.length > 0 || query.cursor)) {
      return {...page, trip: {...next, startDate: from}};
    }
  }
  return {...(await listProducts(context, query)), trip: null};
}
