import {foldText} from '@dive/domain/rules/text';
import {MEGABYTE} from '@dive/domain/rules/units';
import {CsvError, type Options, parse} from 'csv-parse/sync';
import {Refusal} from '../../refusal';
import {unguardFormula} from './write';

export const MAX_SHEET_BYTES = 5 * MEGABYTE;
const MAX_SHEET_ROWS = 5000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 20;

export interface Column {
  /** Its headings, the usual one first. Case, accents and spacing are ignored. */
  names: string[];
  required?: boolean;
}

export interface SheetRow<Key extends string> {
  /** The row's number as a spreadsheet shows it. */
  line: number;
  /** Trimmed; empty where the cell or its column is missing. */
  cells: Record<Key, string>;
}

export interface Sheet<Key extends string> {
  rows: SheetRow<Key>[];
  /** The columns that the file has, each with its heading as typed. */
  headings: Partial<Record<Key, string>>;
  ignoredHeadings: string[];
}

interface Header<Key> {
  delimiter: string;
  index: number;
  cells: string[];
  keys: (Key | undefined)[];
}

const squash = (heading: string): string => foldText(heading).replace(/ /g, '');

function parseRows(bytes: Buffer, options: Options): string[][] {
  return parse(bytes, {
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ...options,
  }).map(row => row.map(cell => cell.trim()));
}

/** Of the first rows, under each separator, the one that names most columns. */
function findHeader<Key extends string>(
  bytes: Buffer,
  columns: Record<Key, Column>,
): Header<Key> | undefined {
  const keyOf = new Map(
    (Object.keys(columns) as Key[]).flatMap(key =>
      [key, ...columns[key].names].map(name => [squash(name), key] as const),
    ),
  );
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(bytes, {
      delimiter,
      to: MAX_ROWS_ABOVE_HEADER + 1,
      skip_records_with_error: true,
    }).map((cells, index) => ({
      delimiter,
      index,
      cells,
      keys: cells.map(cell => keyOf.get(squash(cell))),
    })),
  );
  const named = ({keys}: Header<Key>): number =>
    new Set(keys.filter(Boolean)).size;
  return candidates.sort((a, b) => named(b) - named(a))[0];
}

function checkHeader<Key extends string>(
  header: Header<Key> | undefined,
  columns: Record<Key, Column>,
): asserts header {
  const missing = (Object.keys(columns) as Key[])
    .filter(key => columns[key].required && !header?.keys.includes(key))
    .map(key => columns[key].names[0] ?? key)
    .join(', ');
  if (!header || missing) {
    throw new Refusal('SHEET_HEADER', `No column is headed ${missing}.`, {
      columns: missing,
    });
  }
  const column = header.cells.find((_, at) => {
    const key = header.keys[at];
    return key && header.keys.indexOf(key) < at;
  });
  if (column) {
    throw new Refusal('SHEET_COLUMN_TWICE', `Two columns give "${column}".`, {
      column,
    });
  }
}

function parseBody(bytes: Buffer, delimiter: string): string[][] {
  try {
    return parseRows(bytes, {delimiter, skip_empty_lines: false});
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const line = Number(error.records) + 1;
    throw new Refusal('SHEET_QUOTES', `Row ${line} has an unclosed quote.`, {
      line,
    });
  }
}

/** Reads a CSV as spreadsheets save it, or says what is wrong with it. */
export function readSheet<Key extends string>(
  bytes: Buffer,
  columns: Record<Key, Column>,
): Sheet<Key> {
  const header = findHeader(bytes, columns);
  const all = parseBody(bytes, header?.delimiter ?? ',');
  if (all.some(row => row.some(cell => /[\uFFFD\0]/.test(cell)))) {
    throw new Refusal('SHEET_ENCODING', 'Save the file as "CSV UTF-8".');
  }
  checkHeader(header, columns);
  const headerText = header.cells.join();
  const filled = all
    .map((row, index) => ({row, line: index + 1}))
    .slice(header.index + 1)
    .filter(({row}) => row.some(Boolean) && row.join() !== headerText);
  if (filled.length > MAX_SHEET_ROWS) {
    throw new Refusal('SHEET_TOO_LONG', `At most ${MAX_SHEET_ROWS} rows.`, {
      max: MAX_SHEET_ROWS,
    });
  }
  const keys = Object.keys(columns) as Key[];
  const width = header.cells.findLastIndex(Boolean) + 1;
  const rows = filled.map(({row, line}) => {
    if (row.slice(width).some(Boolean)) {
      throw new Refusal(
        'SHEET_EXTRA_CELLS',
        `Row ${line} has more cells than the header. Quote values that contain the separator.`,
        {line},
      );
    }
    const cells = keys.map(key => [
      key,
      unguardFormula(row[header.keys.indexOf(key)] ?? '').normalize('NFC'),
    ]);
    return {line, cells: Object.fromEntries(cells) as Record<Key, string>};
  });
  return {
    rows,
    headings: Object.fromEntries(
      header.keys.flatMap((key, at) => (key ? [[key, header.cells[at]]] : [])),
    ) as Sheet<Key>['headings'],
    ignoredHeadings: header.cells.filter(
      (cell, at) => cell && !header.keys[at],
    ),
  };
}
