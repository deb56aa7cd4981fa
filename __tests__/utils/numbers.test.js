import { calculatePct, formatCount } from '../../utils/numbers';

test.each([
  [0, 10, 0],
  [1, 3, 33],
  [2, 3, 67],
  [25, 25, 100],
])('%i of %i is %i percent', (count, total, expectedPct) => {
  expect(calculatePct(count, total)).toBe(expectedPct);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [999, '999 days'],
  [1234567, '1,234,567 days'],
])('formatCount writes %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});
