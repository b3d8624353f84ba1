import type {
  StockImport,
  StockImportQuery,
} from '@dive/domain/models/gearImport';
import {compareSizes} from '@dive/domain/rules/gearSizeLabels';
import {amountAsDecimal} from '@dive/domain/rules/money';
import {and, eq, sql} from 'drizzle-orm';
import {readSheet} from '../../../adapters/csv/read';
import {writeCsv} from '../../../adapters/csv/write';
import type {Context} from '../../../context';
import {groupBy} from '../../../groupBy';
import {Refusal} from '../../../refusal';
import {type Shop, shopOf} from '../shop/shop';
import {editingStock, type Product} from '../stock/products';
import {type Item, itemColumns, ITS_PRODUCT} from '../stock/shelves';
import {guardingOrders, shortagesOf, worsened} from '../stock/shortages';
import {gearItems, gearProducts} from '../tables';
import {type ImportPlan, planImport} from './plan';
import {stockColumns, USUAL_HEADINGS} from './vocabulary';

const ROWS_PER_STATEMENT = 1000;
const MAX_REPORTED_ERRORS = 200;

async function listedBy(
  {db}: Context,
  shop: Shop,
): Promise<{products: Product[]; items: Item[]}> {
  const own = eq(gearProducts.operatorId, shop.id);
  return {
    products: await db
      .select()
      .from(gearProducts)
      .where(own)
      .orderBy(gearProducts.sortKey),
    items: await db
      .select(itemColumns)
      .from(gearProducts)
      .innerJoin(gearItems, ITS_PRODUCT)
      .where(and(own, eq(gearItems.active, true))),
  };
}

async function save(
  {db}: Context,
  {products, items}: ImportPlan,
): Promise<void> {
  for (let at = 0; at < products.length; at += ROWS_PER_STATEMENT) {
    await db
      .insert(gearProducts)
      .values(products.slice(at, at + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({
        target: gearProducts.id,
        set: {
          description: sql`excluded.description`,
          searchText: sql`excluded.search_text`,
        },
      });
  }
  for (let at = 0; at < items.length; at += ROWS_PER_STATEMENT) {
    await db
      .insert(gearItems)
      .values(items.slice(at, at + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({
        target: gearItems.id,
        set: {
          rentPerDay: sql`excluded.rent_per_day`,
          salePrice: sql`excluded.sale_price`,
          stock: sql`excluded.stock`,
        },
      });
  }
}

/** Saves every row or none. Gear that the file leaves out stays as it is. */
export function importStock(
  context: Context,
  operatorId: string,
  bytes: Buffer,
  {apply = false, acceptShort}: StockImportQuery,
): Promise<StockImport> {
  return editingStock(context, operatorId, async shop => {
    const sheet = readSheet(bytes, stockColumns(shop.currency));
    const listed = await listedBy(context, shop);
    const plan = planImport(shop, sheet, listed);
    const errors = plan.errors.slice(0, MAX_REPORTED_ERRORS);
    const shortages = worsened(
      await shortagesOf(context, shop, listed.items),
      await shortagesOf(context, shop, plan.items),
    );
    if (apply && errors.length > 0) {
      throw new Refusal(
        'GEAR_IMPORT',
        'Some rows have errors. Nothing was saved.',
        {errors},
      );
    }
    if (apply) {
      const itemIds = plan.items.map(item => item.id);
      await guardingOrders(context, {shop, itemIds, acceptShort}, () =>
        save(context, plan),
      );
    }
    const {ignoredHeadings} = sheet;
    return {
      applied: apply,
      currency: shop.currency,
      rows: plan.rows,
      errors,
      ignoredHeadings,
      shortages,
    };
  });
}

/** In the columns that the import reads, so it also serves as its template. */
export async function exportStock(
  context: Context,
  operatorId: string,
): Promise<string> {
  const shop = await shopOf(context, operatorId);
  const {products, items} = await listedBy(context, shop);
  const sizesOf = groupBy(
    items.sort((a, b) => compareSizes(a.size, b.size)),
    item => item.productId,
  );
  const price = (amount: number | null): string =>
    amount === null ? '' : amountAsDecimal(amount, shop.currency);
  const rows = products.flatMap(({id, name, category, description}) =>
    (sizesOf.get(id) ?? []).map(item => [
      name,
      category,
      item.size,
      price(item.rentPerDay),
      price(item.salePrice),
      item.stock,
      shop.currency,
      description,
    ]),
  );
  return writeCsv(USUAL_HEADINGS, rows);
}
