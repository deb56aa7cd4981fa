import { getDailyProgress, getWeeklyProgress } from '../../services/dailyGoal';
import { buildDeck } from '../../services/flashcardDecks';
import { getDisplayedStreak } from '../../services/streak';
import { TODAY, buildSessionResult } from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  getProfile,
  launchStore,
  recordKeys,
} from '../support/storeHarness';

let device;
let store;

const finishDailySessions = dayCount => {
  for (let count = 0; count < dayCount; count += 1) {
    store.finishSession(buildSessionResult());
    device.clock.advanceDays(1);
  }
};

const readDisplayedStreak = () =>
  getDisplayedStreak(getProfile(store), store.getState().today);

const listChartXp = () =>
  getWeeklyProgress(getLearnerData(store), store.getState().today).map(
    day => day.xp,
  );

const launchOnDate = date => {
  device.clock.setDate(date);
  store = launchStore(device);
};

beforeEach(() => {
  device = createDevice();
  store = launchStore(device);
  store.updateProfile({ onboarded: true });
});

test('streak 35 opened three weeks later displays 0, keeps longest 35 and writes nothing', () => {
  finishDailySessions(35);
  const writtenKeys = recordKeys(device, 'set');

  launchOnDate('2027-03-06');

  expect(readDisplayedStreak()).toBe(0);
  expect(getProfile(store).longestStreak).toBe(35);
  expect(writtenKeys).toEqual([]);
});

test('streak 21 opened the next morning displays 21', () => {
  finishDailySessions(21);

  launchOnDate('2027-01-31');

  expect(readDisplayedStreak()).toBe(21);
});

test('midnight empties the goal ring and moves the chart one day', () => {
  finishDailySessions(1);

  store.refreshDate();

  const { learnerData, today } = store.getState();
  expect(getDailyProgress(learnerData, today).xp).toBe(0);
  expect(listChartXp()).toEqual([0, 0, 0, 0, 0, 90, 0]);
});

describe.each([
  ['a restart', () => launchOnDate(TODAY)],
  [
    'no restart',
    () => {
      device.clock.setDate(TODAY);
      store.refreshDate();
    },
  ],
])('a session dated 2030, then a corrected clock and %s', (_, correctClock) => {
  beforeEach(() => {
    device.clock.setDate('2030-06-01');
    store.rateCard('alpha-1', 'good');
    store.rateCard('alpha-2', 'again');
    store.finishSession(
      buildSessionResult({ type: 'flash', correct: 1, total: 2 }),
    );
    correctClock();
  });

  test('is absent from the chart', () => {
    expect(listChartXp()).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('keeps its XP', () => {
    expect(getProfile(store).totalXp).toBe(13);
  });

  test('has its cards due by the next date', () => {
    launchOnDate('2027-01-11');

    expect(
      buildDeck(
        { moduleId: 'review' },
        getLearnerData(store),
        device.content,
        '2027-01-11',
      ),
    ).toEqual(['alpha-2', 'alpha-1']);
  });

  test('lets Good on the next date clear its weak term', () => {
    launchOnDate('2027-01-11');

    store.rateCard('alpha-2', 'good');

    expect(
      getLearnerData(store).cardStates.get('alpha-2').lastIncorrectDate,
    ).toBeNull();
  });
});

test('a launch with the clock reset to 2001 leaves the schedule intact once the clock is corrected', () => {
  store.rateCard('alpha-1', 'good');
  store.finishSession(buildSessionResult({ type: 'flash' }));

  launchOnDate('2001-01-01');
  launchOnDate(TODAY);

  expect(getLearnerData(store).cardStates.get('alpha-1').dueDate).toBe(
    '2027-01-11',
  );
});
