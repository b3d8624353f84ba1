export type TypedNumber =
  | {ok: true; value: number; decimals: number}
  | {ok: false; problem: 'number' | 'ambiguousNumber'};

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const THOUSAND_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a number as people type it: "18,5", "1 234.50", "1.234,50".
 * "1,234" has two readings, so it is refused unless the caller knows which.
 */
export function readNumber(
  typed: string,
  threeDigitsMean?: 'thousands' | 'decimals',
): TypedNumber {
  const tidy = typed.trim().replace(/\s+/g, ' ');
  const sign = /^[-−]/.test(tidy) ? '-' : '';
  const digits = tidy.replace(/^[-−+] ?/, '');
  const twoReadings = THOUSAND_OR_FRACTION.test(digits);
  if (twoReadings && !threeDigitsMean) {
    return {ok: false, problem: 'ambiguousNumber'};
  }
  const grouped =
    twoReadings && threeDigitsMean === 'decimals' ? null : GROUPED.exec(digits);
  const plain = PLAIN.exec(digits);
  const whole = grouped ? grouped[1]?.replace(/\D/g, '') : plain?.[1];
  const fraction = (grouped ? grouped[3] : plain?.[2]) ?? '';
  if (!whole && !fraction) {
    return {ok: false, problem: 'number'};
  }
  return {
    ok: true,
    value: Number(`${sign}${whole || 0}.${fraction || 0}`) + 0,
    decimals: fraction.replace(/0+$/, '').length,
  };
}
