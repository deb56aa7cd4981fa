/** @jest-environment ./__tests__/reliability/timeZoneEnvironment.js */
import moment from 'moment';
import { systemClock } from '../../platform/systemClock';
import { formatTimestampDate, formatWeekday } from '../../utils/dates';
import { buildSessionResult } from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  getProfile,
  launchStore,
} from '../support/storeHarness';

let device;

/**
 * Moves the process to `timeZone` and the instant `localTime`, an ISO 8601
 * string with an offset. Fails unless the local time then equals localTime,
 * which proves that the zone took effect.
 */
const setLocalTime = (timeZone, localTime) => {
  global.setTimeZone(timeZone);
  jest.setSystemTime(new Date(localTime));
  expect(moment().format('YYYY-MM-DDTHH:mmZ')).toBe(localTime);
};

const finishSessionAt = (timeZone, localTime) => {
  setLocalTime(timeZone, localTime);
  const store = launchStore(device);
  store.finishSession(buildSessionResult());
  return store;
};

beforeEach(() => {
  jest.useFakeTimers();
  device = createDevice({ clock: systemClock });
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['Atlantic/Azores', '2027-03-28T01:00+00:00', '2027-03-29T00:00+00:00', 2],
  ['Atlantic/Azores', '2027-03-27T23:59-01:00', '2027-03-28T01:00+00:00', 2],
  ['Atlantic/Azores', '2027-10-31T00:00+00:00', '2027-10-31T23:59-01:00', 1],
  ['America/Santiago', '2027-09-04T23:59-04:00', '2027-09-05T01:00-03:00', 2],
  ['America/Santiago', '2027-09-04T23:59-04:00', '2027-09-06T00:00-03:00', 1],
  ['America/Santiago', '2027-04-03T23:30-03:00', '2027-04-03T23:30-04:00', 1],
  ['America/Santiago', '2027-04-03T00:00-03:00', '2027-04-04T23:59-04:00', 2],
  ['Asia/Kolkata', '2027-01-10T23:59+05:30', '2027-01-11T00:00+05:30', 2],
  ['Asia/Kolkata', '2027-01-10T00:00+05:30', '2027-01-10T23:59+05:30', 1],
  ['Pacific/Kiritimati', '2027-01-10T23:59+14:00', '2027-01-11T00:00+14:00', 2],
  ['Pacific/Pago_Pago', '2027-01-10T23:59-11:00', '2027-01-11T00:00-11:00', 2],
])(
  'in %s, sessions at %s and %s',
  (timeZone, firstTime, secondTime, currentStreak) => {
    test(`give streak ${currentStreak} and end on the second local date`, () => {
      finishSessionAt(timeZone, firstTime);

      expect(getProfile(finishSessionAt(timeZone, secondTime))).toMatchObject({
        currentStreak,
        lastActiveDate: secondTime.slice(0, 10),
        totalXp: 180,
      });
    });
  },
);

describe('a session on 11 January in Tokyo, then on 10 January in Honolulu', () => {
  beforeEach(() => {
    finishSessionAt('Asia/Tokyo', '2027-01-11T08:00+09:00');
    finishSessionAt('Pacific/Honolulu', '2027-01-10T21:00-10:00');
  });

  test('keeps the XP and leaves the streak unchanged, also after a restart', () => {
    expect(getProfile(launchStore(device))).toMatchObject({
      totalXp: 180,
      currentStreak: 1,
      lastActiveDate: '2027-01-11',
    });
  });

  test('continues the streak on 12 January', () => {
    expect(
      getProfile(finishSessionAt('Pacific/Honolulu', '2027-01-12T09:00-10:00'))
        .currentStreak,
    ).toBe(2);
  });
});

test.each([
  ['Atlantic/Azores', '2027-03-27T23:30-01:00', '2027-03-28'],
  ['America/Santiago', '2027-09-04T23:30-04:00', '2027-09-05'],
  ['Pacific/Kiritimati', '2027-01-10T00:30+14:00', '2027-01-11'],
  ['Pacific/Pago_Pago', '2027-01-10T23:30-11:00', '2027-01-11'],
])(
  'in %s, a new card rated Good at %s is due on %s',
  (timeZone, localTime, expectedDate) => {
    setLocalTime(timeZone, localTime);
    const store = launchStore(device);

    store.rateCard('alpha-1', 'good');

    expect(getLearnerData(store).cardStates.get('alpha-1').dueDate).toBe(
      expectedDate,
    );
  },
);

test.each([
  ['Pacific/Kiritimati', '2027-01-10T00:30+14:00'],
  ['Pacific/Pago_Pago', '2027-01-10T23:30-11:00'],
])(
  'in %s, %s is formatted as Sunday 10 January 2027',
  (timeZone, localTime) => {
    setLocalTime(timeZone, localTime);

    expect(formatWeekday(systemClock.getLocalDate())).toBe('Sunday');
    expect(formatTimestampDate(systemClock.getCurrentTime())).toBe(
      '10 January 2027',
    );
  },
);
