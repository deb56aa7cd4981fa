import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { systemClock } from '../../platform/systemClock';

const clockSource = readFileSync(
  require.resolve('../../platform/systemClock'),
  'utf8',
);

/**
 * Returns the result of `getLocalDate` in each of `timeZones`, in order, from
 * one child process. Jest's sandbox cannot change the time zone or the locale.
 */
const readLocalDates = ({ currentTime, timeZones, locale = 'en_US' }) => {
  const script = `
    ${clockSource}
    const SystemDate = Date;
    globalThis.Date = function () { return new SystemDate('${currentTime}'); };
    for (const timeZone of ${JSON.stringify(timeZones)}) {
      process.env.TZ = timeZone;
      console.log(systemClock.getLocalDate());
    }`;
  const output = execFileSync(process.execPath, ['--input-type=module'], {
    input: script,
    env: { LC_ALL: locale },
    encoding: 'utf8',
  });
  return output.trim().split('\n');
};

afterEach(() => {
  jest.useRealTimers();
});

test('getCurrentTime returns an ISO 8601 string in UTC', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:30:00-05:00') });

  expect(systemClock.getCurrentTime()).toBe('2027-01-11T04:30:00.000Z');
});

test.each([
  ['2027-03-04T12:00:00Z', 'UTC', '2027-03-04'],
  ['2027-01-01T03:00:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2028-02-28T18:29:59Z', 'Asia/Kolkata', '2028-02-28'],
  ['2028-02-28T18:30:00Z', 'Asia/Kolkata', '2028-02-29'],
])('getLocalDate at %s in %s is %s', (currentTime, timeZone, expectedDate) => {
  expect(readLocalDates({ currentTime, timeZones: [timeZone] })).toEqual([
    expectedDate,
  ]);
});

test('getLocalDate follows a time zone change within one process', () => {
  expect(
    readLocalDates({
      currentTime: '2027-01-10T20:00:00Z',
      timeZones: ['Europe/London', 'Asia/Tokyo'],
    }),
  ).toEqual(['2027-01-10', '2027-01-11']);
});

test.each(['th_TH', 'fa_IR', 'ar_EG'])(
  'getLocalDate is Gregorian with Latin digits in locale %s',
  locale => {
    expect(
      readLocalDates({
        currentTime: '2027-01-10T12:00:00Z',
        timeZones: ['UTC'],
        locale,
      }),
    ).toEqual(['2027-01-10']);
  },
);
