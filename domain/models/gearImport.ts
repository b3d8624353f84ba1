import {z} from 'zod';
import {shortage} from './gearConsole';
import {importOutcome} from './sheetImport';

const stockRow = importOutcome.shape.rows.element.extend({
  size: z.string().nullable(),
  rentPerDay: z.int().nullable(),
  salePrice: z.int().nullable(),
  stock: z.int(),
  stockBefore: z.int().nullable(),
});
export type StockRow = z.infer<typeof stockRow>;

export const stockImport = importOutcome.extend({
  rows: z.array(stockRow),
  currency: z.string(),
  /** Paid orders that the new stock leaves short. */
  shortages: z.array(shortage),
});
export type StockImport = z.infer<typeof stockImport>;
