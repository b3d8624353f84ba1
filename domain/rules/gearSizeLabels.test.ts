import {expect, test} from 'vitest';
import {compareSizes, sizeFits} from './gearSizeLabels';

test.each([
  ['M', 'medium', true],
  ['XXL', '2xl', true],
  ['XL', 'Extra Large', true],
  ['ML', 'Medium-Large', true],
  ['42–43', '42,5', true],
  ['42–43', '42-43', true],
  ['42–43', '44', false],
  ['4', '42', false],
  ['M', 'ML', false],
  ['XS', 'S', false],
])('size %s for someone who wears %s: %s', (label, wanted, fits) => {
  expect(sizeFits(label, wanted)).toBe(fits);
});

test('sizes sort from small to large', () => {
  const sorted = ['XS', 'S', 'Medium', 'ML', 'L', '2XL', '8', '38–39', 'Kids'];
  expect([...sorted].reverse().sort(compareSizes)).toEqual(sorted);
});
