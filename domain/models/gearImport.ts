import {z} from 'zod';
import {shortage} from './gearConsole';
import {gearCategory} from './gearSizes';

export const stockProblem = z.enum([
  'required',
  'tooLong',
  'characters',
  'category',
  'amount',
  'decimals',
  'currency',
  'noPrice',
  'stock',
  'ambiguousNumber',
  'twice',
  'tooManySizes',
]);
export type StockProblem = z.infer<typeof stockProblem>;

export const stockRowError = z.object({
  line: z.int(),
  /** The column's heading, as the file has it. */
  column: z.string(),
  value: z.string(),
  code: stockProblem,
  /** For `twice`: the row that it repeats. */
  otherLine: z.int().optional(),
});
export type StockRowError = z.infer<typeof stockRowError>;

export const stockRow = z.object({
  line: z.int(),
  change: z.enum(['new', 'changed', 'same']),
  name: z.string(),
  category: gearCategory,
  size: z.string().nullable(),
  rentPerDay: z.int().nullable(),
  salePrice: z.int().nullable(),
  stock: z.int(),
  stockBefore: z.int().nullable(),
});
export type StockRow = z.infer<typeof stockRow>;

export const stockImportQuery = z.object({
  /** Without it, the reply is a preview and nothing is saved. */
  apply: z.stringbool().optional(),
  acceptShort: z.stringbool().optional(),
});
export type StockImportQuery = z.infer<typeof stockImportQuery>;

export const stockImport = z.object({
  applied: z.boolean(),
  currency: z.string(),
  rows: z.array(stockRow),
  errors: z.array(stockRowError),
  ignoredHeadings: z.array(z.string()),
  /** Paid orders that the new stock leaves short. */
  shortages: z.array(shortage),
});
export type StockImport = z.infer<typeof stockImport>;
