import {randomUUID} from 'node:crypto';
import {MAX_RENTAL_DAYS} from '@dive/domain/models/gearItem';
import type {
  ExtensionQuote,
  ExtensionRequest,
  GearExtension,
} from '@dive/domain/models/gearOrder';
import {addDays, countDays} from '@dive/domain/rules/days';
import {freeToRent, type Use} from '@dive/domain/rules/gearAvailability';
import {holdExpiry} from '@dive/domain/rules/holds';
import {eq} from 'drizzle-orm';
import {zonedTimestamp} from '../../../adapters/zones';
import type {Context} from '../../../context';
import {only} from '../../../database/statements';
import {found, invalidField, Refusal} from '../../../refusal';
import {once} from '../../housekeeping/once';
import {requireTrading} from '../shop/shop';
import {
  type Item,
  lockItems,
  readItems,
  readUses,
  readUsesToClaim,
  shelfOf,
  type Uses,
} from '../stock/shelves';
import {gearClaims, gearExtensions} from '../tables';
import {claimsOf, dropExtension} from './changes';
import {itemIdsOf, outOfStock, requireSafeTotal} from './plan';
import {type Rental, runningRentals, secondsUntil} from './present';
import {lockOwnOrder, onlyIf, type Order, readOrder} from './read';

interface Extended {
  line: Rental;
  lineId: string;
  qty: number;
  days: number;
  amount: number;
  available: number;
}

const later = (a: string, b: string): string => (a > b ? a : b);

function chosenRentals(order: Order, {lineIds}: ExtensionRequest): Rental[] {
  requireTrading(order.shop);
  const rentals = runningRentals(order).filter(
    ({id}) => !lineIds || lineIds.includes(id),
  );
  if (
    rentals.length === 0 ||
    (lineIds && rentals.length < new Set(lineIds).size)
  ) {
    throw new Refusal(
      'STATUS',
      'Only a paid rental that is not back can be extended.',
    );
  }
  return rentals;
}

function isUsableEnd(
  order: Order,
  rentals: Rental[],
  endDate: string,
): boolean {
  const longer = rentals.filter(line => line.endDate < endDate);
  return (
    endDate >= order.shop.today &&
    longer.length > 0 &&
    longer.every(line => countDays(line.startDate, endDate) <= MAX_RENTAL_DAYS)
  );
}

/** Checks only the extra days. `others` holds every claim but this order's. */
function extendTo(
  order: Order,
  rentals: Rental[],
  endDate: string,
  items: Item[],
  others: Uses,
): Extended[] {
  const longer = rentals.filter(line => line.endDate < endDate);
  const uses: Uses = new Map(others);
  const add = (itemId: string, use: Use): void =>
    void uses.set(itemId, [...(uses.get(itemId) ?? []), use]);
  for (const line of order.lines) {
    // A rental that goes on is neither overdue nor due a rest at its old end.
    const goesOn = longer.some(({id}) => id === line.id);
    for (const claim of claimsOf(order, line)) {
      add(
        line.gearItemId,
        goesOn ? {...claim, kind: 'rest', out: false} : claim,
      );
    }
  }
  return longer.map(line => {
    const item = found(
      items.find(({id}) => id === line.gearItemId),
      'gear item',
    );
    const range = {
      startDate: later(addDays(line.endDate, 1), order.shop.today),
      endDate,
    };
    const available = freeToRent(shelfOf(order.shop, item, uses), range);
    const qty = line.qty - line.returnedQty;
    add(item.id, {...range, kind: 'rent', qty, out: false});
    const days = countDays(line.endDate, endDate) - 1;
    return {
      line,
      lineId: line.id,
      qty,
      days,
      amount: line.unitPrice * days * qty,
      available,
    };
  });
}

const fits = ({available, qty}: Extended): boolean => available >= qty;

const totalOf = (lines: Extended[]): number =>
  requireSafeTotal(lines.reduce((sum, line) => sum + line.amount, 0));

function requireUsableEnd(
  order: Order,
  rentals: Rental[],
  endDate: string,
): void {
  if (!isUsableEnd(order, rentals, endDate)) {
    throw invalidField(
      'endDate',
      'gearExtension',
      `Choose a later day that keeps the rental within ${MAX_RENTAL_DAYS} days.`,
    );
  }
}

export async function quoteExtension(
  context: Context,
  userId: string,
  orderId: string,
  request: ExtensionRequest,
): Promise<ExtensionQuote> {
  const order = await readOrder(context, orderId);
  onlyIf(order.userId === userId, order);
  const rentals = chosenRentals(order, request);
  requireUsableEnd(order, rentals, request.endDate);
  const items = await readItems(context, itemIdsOf(rentals));
  const others = await readUses(context, items, [
    order.id,
    ...order.extensionIds,
  ]);
  const lines = extendTo(order, rentals, request.endDate, items, others);
  const lastStart = rentals.map(line => line.startDate).reduce(later);
  const latestEndDate = Array.from({length: 2 * MAX_RENTAL_DAYS}, (_, back) =>
    addDays(lastStart, MAX_RENTAL_DAYS - 1 - back),
  ).find(
    endDate =>
      isUsableEnd(order, rentals, endDate) &&
      extendTo(order, rentals, endDate, items, others).every(fits),
  );
  return {
    endDate: request.endDate,
    total: totalOf(lines),
    currency: order.currency,
    possible: lines.every(fits),
    latestEndDate: latestEndDate ?? null,
    lines,
  };
}

async function holdExtraDays(
  context: Context,
  userId: string,
  orderId: string,
  request: ExtensionRequest,
): Promise<string> {
  const {endDate} = request;
  const order = await lockOwnOrder(context, userId, orderId);
  const rentals = chosenRentals(order, request);
  requireUsableEnd(order, rentals, endDate);
  await dropExtension(context, order);
  const items = await lockItems(context, order.shop, itemIdsOf(rentals));
  const others = await readUsesToClaim(context, items, [order.id]);
  const lines = extendTo(order, rentals, endDate, items, others);
  const short = lines.find(line => !fits(line));
  if (short) {
    throw outOfStock(
      {...short.line, id: short.line.gearItemId},
      short.available,
    );
  }
  const id = randomUUID();
  const heldUntil = holdExpiry(order.shop.now);
  await context.db.insert(gearExtensions).values({
    id,
    orderId,
    status: 'pending_payment',
    endDate,
    lines: lines.map(({lineId, days, amount}) => ({lineId, days, amount})),
    total: totalOf(lines),
    holdExpiresAt: heldUntil,
  });
  // Each starts after the turnaround that the rental itself still claims.
  const {turnaroundDays} = order.shop.settings;
  await context.db.insert(gearClaims).values(
    lines.map(({line, qty}) => ({
      itemId: line.gearItemId,
      holderId: id,
      lineId: line.id,
      kind: 'rent' as const,
      qty,
      startDate: addDays(line.endDate, turnaroundDays + 1),
      endDate,
      heldUntil,
    })),
  );
  return id;
}

export async function holdExtension(
  context: Context,
  {userId, key}: {userId: string; key: string | null},
  orderId: string,
  request: ExtensionRequest,
): Promise<GearExtension> {
  const id = await once(
    context,
    {userId, key, request: ['gear extension', orderId, request]},
    () => holdExtraDays(context, userId, orderId, request),
  );
  const {shop, currency} = await readOrder(context, orderId);
  const extension = only(
    await context.db
      .select()
      .from(gearExtensions)
      .where(eq(gearExtensions.id, id)),
  );
  return {
    ...extension,
    currency,
    holdExpiresAt: zonedTimestamp(extension.holdExpiresAt, shop.timeZone),
    holdSecondsLeft: secondsUntil(extension.holdExpiresAt, shop.now),
  };
}
