import {monthRanges, sourceName} from './wording';

const format = {month: month => `M${month}`};

test.each([
  [[4, 5, 6], 'M4–M6'],
  [[1, 2, 7, 11, 12], 'M7, M11–M2'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], ''],
])('the months %j read "%s"', (months, text) => {
  expect(monthRanges(months, format)).toBe(text);
});

test('a source is named by its host', () => {
  expect(sourceName('https://www.example.org/rules?a=1')).toBe('example.org');
  expect(sourceName('OpenStreetMap')).toBe('OpenStreetMap');
});
