import {MAX_PRICE} from '../models/common';
import {currencyExponent} from '../models/currency';
import {readNumber} from './numbers';

export type TypedAmount =
  {ok: true; amount: number} | {ok: false; problem: 'amount' | 'decimals'};

const formats = new Map<string, Intl.NumberFormat>();

function currencyFormat(
  currency: string,
  locale: string,
  digits: number,
): Intl.NumberFormat {
  const key = `${currency} ${locale} ${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format;
}

export function formatMoney(
  amount: number,
  currency: string,
  locale: string,
): string {
  const exponent = currencyExponent(currency);
  return currencyFormat(currency, locale, exponent).format(
    amount / 10 ** exponent,
  );
}

/** Minor units as a plain decimal, for a field or a CSV: 1250 → "12.50". */
export function amountAsDecimal(amount: number, currency: string): string {
  const exponent = currencyExponent(currency);
  return (amount / 10 ** exponent).toFixed(exponent);
}

/** Reads a typed price into minor units. Its own code or a sign may stand beside it. */
export function readAmount(typed: string, currency: string): TypedAmount {
  const exponent = currencyExponent(currency);
  const mark = `(?:${currency}|Rp\\.?|[A-Z]{0,2}\\$|[€£¥฿₱])`;
  const bare = typed
    .trim()
    .replace(new RegExp(`^${mark}|${mark}$`, 'i'), '')
    .replace(/[.,]-$/, '');
  // "1.234" can be a fraction only in a currency with three decimals.
  const number = readNumber(bare, exponent < 3 ? 'thousands' : 'decimals');
  if (!number.ok || number.value < 0) {
    return {ok: false, problem: 'amount'};
  }
  if (number.decimals > exponent) {
    return {ok: false, problem: 'decimals'};
  }
  const amount = Math.round(number.value * 10 ** exponent);
  return amount > MAX_PRICE
    ? {ok: false, problem: 'amount'}
    : {ok: true, amount};
}
