import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CURRENCIES, MAX_PRICE} from '../models/currency';
import {amountAsDecimal, readAmount} from './money';
import {readNumber} from './numbers';

test.each([
  ['12,50', 'EUR', 1250],
  ['€ 1.234,50', 'EUR', 123450],
  ['12,-', 'EUR', 1200],
  ['US$1,234.5', 'USD', 123450],
  ['9 usd', 'USD', 900],
  ['Rp 150.000', 'IDR', 15_000_000],
  ['¥12,000', 'JPY', 12000],
  ['1.234', 'KWD', 1234],
])('reads %s in %s', (typed, currency, amount) => {
  expect(readAmount(typed, currency)).toEqual({ok: true, amount});
});

test.each([
  ['abc', 'EUR'],
  ['', 'EUR'],
  ['-5', 'EUR'],
  ['1e3', 'EUR'],
  ['$9', 'EUR'],
  ['A$9', 'USD'],
  ['12.5', 'JPY'],
  ['0.125', 'USD'],
])('refuses %s in %s', (typed, currency) => {
  expect(readAmount(typed, currency).ok).toBe(false);
});

test('every amount reads back as it is written, with a point or a comma', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_PRICE}),
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('.', ','),
      (amount, currency, mark) => {
        const typed = amountAsDecimal(amount, currency).replace('.', mark);
        expect(readAmount(typed, currency)).toEqual({ok: true, amount});
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('a number with two readings is refused, not guessed', () => {
  expect(readNumber('1,234')).toEqual({ok: false, problem: 'ambiguousNumber'});
  expect(readNumber('-0,125')).toMatchObject({value: -0.125});
});
