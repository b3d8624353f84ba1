import {stringify} from 'csv-stringify/sync';

export type Cell = string | number | null | undefined;

const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

/** A leading apostrophe makes a spreadsheet show "=1+1" as it was typed. */
function guardFormula(text: string): string {
  return FORMULA_START.test(text) && !NEGATIVE_NUMBER.test(text)
    ? `'${text}`
    : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}

/** The byte order mark tells Excel that the accents are UTF-8. */
export function writeCsv(header: readonly string[], rows: Cell[][]): string {
  return stringify([header, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    // Spreadsheets in much of Europe split on semicolons.
    quoted_match: /[;\t\n\r]/,
    cast: {string: guardFormula},
  });
}
