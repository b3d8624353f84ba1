import type {FormatterModule} from 'i18next';
import {formatNumber} from '../services/format/numbers';

const isPlainEverywhere = (value: number): boolean =>
  Number.isInteger(value) && Math.abs(value) < 1000;

/** Every number in a text gets the locale's marks, so that no text has to ask. */
export const numbersInTexts: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _style, locale = 'en') =>
    typeof value === 'number' && !isPlainEverywhere(value)
      ? formatNumber(value, locale, 3)
      : value,
};
