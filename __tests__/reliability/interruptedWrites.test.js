import {
  buildSessionResult,
  getStatuses,
  listUnlockedIds,
} from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  getProfile,
  launchStore,
} from '../support/storeHarness';

let device;
let store;

const restartWithWorkingStorage = () => {
  device.storage.failWritesAfter(Infinity);
  return launchStore(device);
};

// One session of 90 XP on 2027-01-10, with the clock on the next date.
beforeEach(() => {
  device = createDevice();
  store = launchStore(device);
  store.updateProfile({ onboarded: true, theme: 'dark' });
  store.finishSession(buildSessionResult());
  device.clock.advanceDays(1);
});

describe("a session's save", () => {
  const finishSecondQuiz = writeCount => {
    device.storage.failWritesAfter(writeCount);
    store.finishSession(
      buildSessionResult({ id: 'session-2', moduleId: 'beta' }),
    );
  };

  test('interrupted before any write leaves the previous state', () => {
    const previousData = getLearnerData(store);

    finishSecondQuiz(0);

    expect(getLearnerData(restartWithWorkingStorage())).toEqual(previousData);
  });

  test.each([1, 2, 3, 4, 5])(
    'interrupted after %i writes restores XP, level and streak',
    writeCount => {
      finishSecondQuiz(writeCount);

      expect(device.onSaveError).toHaveBeenCalledTimes(1);
      expect(getProfile(restartWithWorkingStorage())).toMatchObject({
        totalXp: 180,
        level: 2,
        currentStreak: 2,
        longestStreak: 2,
        lastActiveDate: '2027-01-11',
        theme: 'dark',
      });
    },
  );

  test.each([2, 3, 4, 5])(
    'interrupted after %i writes restores the unlock and the achievement',
    writeCount => {
      finishSecondQuiz(writeCount);

      const learnerData = getLearnerData(restartWithWorkingStorage());
      expect(getStatuses(learnerData)).toEqual({
        alpha: 'completed',
        beta: 'completed',
        gamma: 'available',
      });
      expect(listUnlockedIds(learnerData)).toEqual([
        'first-lesson',
        'unit-complete',
      ]);
    },
  );
});

describe.each([0, 1, 2, 3, 4, 5])(
  'a reset interrupted after %i writes',
  writeCount => {
    let storedTexts;
    let isReset;

    beforeEach(() => {
      storedTexts = new Map(device.backend);
      device.storage.failWritesAfter(writeCount);
      isReset = store.resetProgress();
    });

    test('reports the failure and keeps the progress in memory', () => {
      expect(isReset).toBe(false);
      expect(getProfile(store).totalXp).toBe(90);
    });

    test('is undone by the next successful save', () => {
      device.storage.failWritesAfter(Infinity);

      store.savePendingChanges();

      expect(device.backend).toEqual(storedTexts);
    });

    test('opens after a restart with the profile intact', () => {
      expect(getProfile(restartWithWorkingStorage())).toMatchObject({
        totalXp: 90,
        currentStreak: 1,
        onboarded: true,
        theme: 'dark',
      });
    });

    test('can be repeated after a restart', () => {
      expect(restartWithWorkingStorage().resetProgress()).toBe(true);
      expect(device.backend.size).toBe(0);
    });
  },
);
