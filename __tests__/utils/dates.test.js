import {
  addDays,
  countDaysBetween,
  formatMonth,
  formatWeekday,
  isValidDate,
} from '../../utils/dates';

describe.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-01-10', 365, '2028-01-10'],
])('%s and %i days', (startDate, dayCount, endDate) => {
  test(`addDays returns ${endDate}`, () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test('countDaysBetween is the inverse', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test.each(['2027-01-31', '2028-02-29'])('%s is a valid date', date => {
  expect(isValidDate(date)).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-1-1',
  '2027-01-10T00:00:00Z',
  'Invalid date',
  '',
])('"%s" is not a valid date', date => {
  expect(isValidDate(date)).toBe(false);
});

test('formatWeekday names the weekday', () => {
  expect(formatWeekday('2027-01-10')).toBe('Sunday');
});

test('formatMonth names the month and year', () => {
  expect(formatMonth('2027-01')).toBe('January 2027');
});
