import { buildDeck } from '../../services/flashcardDecks';
import { buildContent } from '../support/buildContent';
import {
  TODAY,
  buildCardStates,
  buildDailyLog,
  buildProfile,
  buildSessionResult,
  getStatuses,
  listUnlockedIds,
} from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  getProfile,
  launchStore,
  readStoredValue,
  recordKeys,
} from '../support/storeHarness';

let device;
let store;

beforeEach(() => {
  device = createDevice();
  store = launchStore(device);
  store.updateProfile({ onboarded: true });
});

test('a subscriber is notified until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);

  store.rateCard('alpha-1', 'good');
  unsubscribe();
  store.rateCard('alpha-2', 'good');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a quit keeps the ratings and records no session or XP', () => {
  store.rateCard('alpha-1', 'good');
  store.quitSession();

  const { cardStates, dailyLogs, profile } = getLearnerData(
    launchStore(device),
  );
  expect([...cardStates.keys()]).toEqual(['alpha-1']);
  expect(dailyLogs).toEqual([]);
  expect(profile).toEqual(buildProfile());
  expect(device.backend.has('sessionRecords')).toBe(false);
});

test('a quit after the 100th mastered term awards its achievement', () => {
  const content = buildContent([{ id: 'alpha', termCount: 100 }]);
  const cardStates = [
    ...buildCardStates(['alpha-1'], { intervalDays: 3, reps: 2 }),
    ...buildCardStates(content.termIds.slice(1), { intervalDays: 8 }),
  ];
  store = launchStore(createDevice({ content, storedValues: { cardStates } }));
  store.rateCard('alpha-1', 'good');

  expect(store.quitSession()).toMatchObject([{ id: 'terms-mastered-100' }]);
});

test('rating a card Good five times on one date cannot master it', () => {
  for (let count = 0; count < 5; count += 1) {
    store.rateCard('alpha-1', 'good');
  }

  expect(getLearnerData(store).cardStates.get('alpha-1').intervalDays).toBe(1);
});

test('addToReview puts a term of a locked module in the review', () => {
  store.addToReview('gamma-2');

  expect(
    buildDeck(
      { moduleId: 'review' },
      getLearnerData(store),
      device.content,
      TODAY,
    ),
  ).toEqual(['gamma-2']);
});

test('a session that ends after midnight counts on the new date', () => {
  device.clock.advanceDays(1);

  store.finishSession(buildSessionResult());

  expect(getLearnerData(store).dailyLogs).toEqual([
    buildDailyLog('2027-01-11', 90),
  ]);
});

test("a goal change survives a restart and applies to today's log only", () => {
  store.finishSession(buildSessionResult());
  device.clock.advanceDays(1);
  store.finishSession(buildSessionResult());

  store.updateProfile({ dailyGoalXp: 100 });

  expect(getLearnerData(launchStore(device)).dailyLogs).toEqual([
    buildDailyLog('2027-01-10', 90, 50),
    buildDailyLog('2027-01-11', 90, 100),
  ]);
});

describe('a reset', () => {
  beforeEach(() => {
    store.finishSession(buildSessionResult());
  });

  test('removes every key, profile last', () => {
    const removedKeys = recordKeys(device, 'remove');

    expect(store.resetProgress()).toBe(true);
    expect(device.backend.size).toBe(0);
    expect(removedKeys.at(-1)).toBe('profile');
  });

  test('returns to the state of a fresh install', () => {
    store.resetProgress();

    expect(getProfile(store)).toEqual(buildProfile({ onboarded: false }));
    expect(getStatuses(getLearnerData(store))).toEqual({
      alpha: 'available',
      beta: 'locked',
      gamma: 'locked',
    });
    expect(listUnlockedIds(getLearnerData(store))).toEqual([]);
  });

  test('discards pending writes', () => {
    device.storage.failWritesAfter(0);
    store.finishSession(buildSessionResult({ id: 'pending' }));
    device.storage.failWritesAfter(Infinity);

    store.resetProgress();
    store.finishSession(buildSessionResult({ id: 'after-reset' }));

    expect(readStoredValue(device, 'sessionRecords')).toMatchObject([
      { id: 'after-reset' },
    ]);
    expect(getProfile(launchStore(device)).totalXp).toBe(90);
  });
});
