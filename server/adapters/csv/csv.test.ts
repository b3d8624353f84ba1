import {expect, test} from 'vitest';
import {readSheet} from './read';
import {writeCsv} from './write';

const columns = {
  name: {names: ['Name'], required: true},
  price: {names: ['Price', 'Prix'], required: true},
};
const read = (text: string | Buffer) => readSheet(Buffer.from(text), columns);
const cells = (text: string | Buffer) => read(text).rows.map(row => row.cells);

test.each([
  'Name,Price\nCafé,"12,50"\n',
  'sep=;\r\nNAME ; prix\r\n;\r\nCafé;12,50\r\n\r\n',
  'Stock, March\n\n\tname\tprice\n\tCafé\t12,50',
  Buffer.from('\uFEFFName\tPrice\r\nCafé\t12,50\r\n', 'utf16le'),
])('reads the same row from %j', text => {
  expect(cells(text)).toEqual([{name: 'Café', price: '12,50'}]);
});

test('numbers rows as a spreadsheet does', () => {
  const {rows} = read('Title\n\nName,Price\n"two\nlines",1\n\nB,2');
  expect(rows.map(row => row.line)).toEqual([4, 6]);
});

test.each([
  ['Name,Cost\nA,1', 'SHEET_HEADER'],
  ['', 'SHEET_HEADER'],
  ['Name,Price,Prix\nA,1,2', 'SHEET_COLUMN_TWICE'],
  ['Name,Price\nA,12,50', 'SHEET_EXTRA_CELLS'],
  ['Name,Price\n"A,1\nB,2', 'SHEET_QUOTES'],
  [Buffer.from('Name,Price\nCafé,1', 'latin1'), 'SHEET_ENCODING'],
  [`Name,Price\n${'A,1\n'.repeat(5001)}`, 'SHEET_TOO_LONG'],
])('names what is wrong with file %#', (text, code) => {
  expect(() => read(text)).toThrow(expect.objectContaining({code}));
});

test('an export keeps formulas as text, and reads back unchanged', () => {
  const names = ['=1+1', "'=1", '@x', '-a', 'a;=1', "'s-Gravenhage"];
  const csv = writeCsv(
    ['Name', 'Price'],
    names.map(name => [name, '-1.50']),
  );
  expect(csv).toContain("\r\n'=1+1,-1.50\r\n");
  expect(cells(csv)).toEqual(names.map(name => ({name, price: '-1.50'})));
});
