import { isExpertChallengeOpen } from '../../services/achievements';
import { reconcileLearnerData } from '../../services/reconciliation';
import { DEFAULT_MODULES, buildContent } from '../support/buildContent';
import {
  buildCardState,
  buildCardStates,
  buildContext,
  buildDailyLog,
  buildLearnerData,
  getStatuses,
  listUnlockedIds,
} from '../support/buildLearner';

const [ALPHA, BETA, GAMMA] = DEFAULT_MODULES;
const DELTA = { id: 'delta' };

const reconcileWith = (learnerData, modules) =>
  reconcileLearnerData(
    learnerData,
    buildContext({ content: buildContent(modules) }),
  );

describe('a content update', () => {
  const learnerData = reconcileWith(
    buildLearnerData({
      completedIds: ['alpha'],
      cardStates: buildCardStates(['alpha-1', 'beta-1', 'beta-12']),
      dailyLogs: [buildDailyLog('2027-01-09', 120)],
    }),
  );

  test.each([
    [
      'inserts a first module',
      [DELTA, ALPHA, BETA, GAMMA],
      {
        delta: 'available',
        alpha: 'completed',
        beta: 'available',
        gamma: 'locked',
      },
    ],
    [
      'inserts a module after a completed one',
      [ALPHA, DELTA, BETA, GAMMA],
      {
        alpha: 'completed',
        delta: 'available',
        beta: 'available',
        gamma: 'locked',
      },
    ],
    [
      'inserts a module after an incomplete one',
      [ALPHA, BETA, DELTA, GAMMA],
      {
        alpha: 'completed',
        beta: 'available',
        delta: 'locked',
        gamma: 'locked',
      },
    ],
    [
      'reorders modules',
      [GAMMA, BETA, ALPHA],
      { gamma: 'available', beta: 'available', alpha: 'completed' },
    ],
    [
      'removes the available module',
      [ALPHA, GAMMA],
      { alpha: 'completed', gamma: 'available' },
    ],
  ])('that %s locks nothing again', (_, modules, expectedStatuses) => {
    expect(getStatuses(reconcileWith(learnerData, modules))).toEqual(
      expectedStatuses,
    );
  });

  describe('that inserts, reorders and removes', () => {
    const modules = [GAMMA, DELTA, { ...BETA, termCount: 11 }];
    const updatedData = reconcileWith(learnerData, modules);

    test('drops the states of removed terms only', () => {
      expect([...updatedData.cardStates.keys()]).toEqual(['beta-1']);
    });

    test('keeps XP, history and achievements', () => {
      expect(updatedData.profile).toMatchObject({
        totalXp: 120,
        level: 2,
        currentStreak: 1,
      });
      expect(updatedData.dailyLogs).toEqual([buildDailyLog('2027-01-09', 120)]);
      expect(listUnlockedIds(updatedData)).toEqual(['first-lesson']);
    });

    test('is idempotent', () => {
      expect(reconcileWith(updatedData, modules)).toEqual(updatedData);
    });
  });

  test('that adds a module keeps the Expert Challenge open', () => {
    const modules = [ALPHA, BETA, DELTA, GAMMA];
    const completedData = reconcileWith(
      buildLearnerData({ completedIds: ['alpha', 'beta', 'gamma'] }),
    );

    expect(
      isExpertChallengeOpen(
        reconcileWith(completedData, modules),
        buildContent(modules),
      ),
    ).toBe(true);
  });

  test('that removes the last incomplete module awards Curriculum Complete', () => {
    expect(listUnlockedIds(reconcileWith(learnerData, [ALPHA]))).toContain(
      'curriculum-complete',
    );
  });
});

describe('derived values', () => {
  const profile = {
    totalXp: 90,
    currentStreak: 1,
    longestStreak: 1,
    lastActiveDate: '2027-01-08',
  };

  test('XP, level and streak follow logs that hold more than the profile', () => {
    const dailyLogs = [
      buildDailyLog('2027-01-08', 90),
      buildDailyLog('2027-01-09', 30),
    ];

    expect(
      reconcileWith(buildLearnerData({ profile, dailyLogs })).profile,
    ).toMatchObject({
      totalXp: 120,
      level: 2,
      currentStreak: 2,
      longestStreak: 2,
      lastActiveDate: '2027-01-09',
    });
  });

  test('XP and streak stay when the logs hold less than the profile', () => {
    expect(reconcileWith(buildLearnerData({ profile })).profile).toMatchObject(
      profile,
    );
  });

  test.each([
    ['2027-01-12', '2027-01-12'],
    ['2027-01-13', '2027-01-13'],
    ['2030-06-04', '2027-01-13'],
  ])(
    'dueDate %s with interval 3 is read on 2027-01-10 as %s',
    (dueDate, expectedDate) => {
      const cardStates = [buildCardState({ intervalDays: 3, dueDate })];

      expect(
        reconcileWith(buildLearnerData({ cardStates })).cardStates.get(
          'alpha-1',
        ).dueDate,
      ).toBe(expectedDate);
    },
  );
});
