import { completeSession } from '../../services/sessionCompletion';
import {
  buildContext,
  buildDailyLog,
  buildLearnerData,
  buildSessionResult,
  getStatuses,
} from '../support/buildLearner';

const finishSession = (sessionOptions, learnerOptions) =>
  completeSession(
    buildLearnerData(learnerOptions),
    buildSessionResult(sessionOptions),
    buildContext(),
  );

describe('a quiz with 8 of 10', () => {
  const { learnerData, sessionRecord, summary } = finishSession({ correct: 8 });

  test('completes the module and opens only the next one', () => {
    expect(getStatuses(learnerData)).toEqual({
      alpha: 'completed',
      beta: 'available',
      gamma: 'locked',
    });
  });

  test('stores the score and the completion time', () => {
    expect(learnerData.moduleProgress.get('alpha')).toMatchObject({
      bestQuizPct: 80,
      completedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  test('adds 90 XP to the profile and to the daily log', () => {
    expect(learnerData.profile.totalXp).toBe(90);
    expect(learnerData.dailyLogs).toEqual([buildDailyLog('2027-01-10', 90)]);
  });

  test("returns a SessionRecord with the spec's fields only", () => {
    expect(sessionRecord).toEqual({
      id: 'session-1',
      type: 'quiz',
      moduleId: 'alpha',
      startedAt: '2027-01-10T12:00:00.000Z',
      correct: 8,
      total: 10,
      xp: 90,
    });
  });

  test('summarises the result', () => {
    expect(summary).toMatchObject({
      xp: 90,
      scorePct: 80,
      streak: 1,
      newLevel: null,
      hasCompletedModule: true,
      unlockedModuleId: 'beta',
      dailyProgress: { xp: 90, goalXp: 50, isGoalMet: true },
      mistakes: [{ termId: 'alpha-9' }, { termId: 'alpha-10' }],
      newAchievements: [{ id: 'first-lesson' }],
    });
  });
});

test('a quiz with 7 of 10 stores the score and completes nothing', () => {
  expect(
    finishSession({ correct: 7 }).learnerData.moduleProgress.get('alpha'),
  ).toEqual({
    moduleId: 'alpha',
    status: 'available',
    bestQuizPct: 70,
    completedAt: null,
  });
});

test('the last module of a unit opens the first module of the next unit', () => {
  expect(
    finishSession({ moduleId: 'beta' }, { completedIds: ['alpha'] }).summary
      .unlockedModuleId,
  ).toBe('gamma');
});

test.each([
  [2, 90],
  [10, 100],
])(
  'a retake with %i of 10 after 90%% keeps the completion and has best score %i',
  (correct, bestQuizPct) => {
    const { learnerData } = finishSession(
      { correct },
      { completedIds: ['alpha'] },
    );

    expect(learnerData.moduleProgress.get('alpha')).toEqual({
      moduleId: 'alpha',
      status: 'completed',
      bestQuizPct,
      completedAt: '2027-01-01T12:00:00.000Z',
    });
  },
);

test('a retake announces no completion', () => {
  expect(finishSession({}, { completedIds: ['alpha'] }).summary).toMatchObject({
    hasCompletedModule: false,
    unlockedModuleId: null,
  });
});

test.each(['flash', 'pairs'])(
  'a perfect %s session completes no module',
  type => {
    expect(
      getStatuses(finishSession({ type, correct: 10 }).learnerData).alpha,
    ).toBe('available');
  },
);

test.each([
  ['quiz', ['alpha-9', 'alpha-10']],
  ['pairs', ['alpha-9', 'alpha-10']],
  ['flash', []],
  ['expert', []],
])(
  'wrong answers in a %s session create the states %j',
  (type, expectedIds) => {
    expect([...finishSession({ type }).learnerData.cardStates.keys()]).toEqual(
      expectedIds,
    );
  },
);

test('reaching 100 XP announces level 2', () => {
  expect(finishSession({}, { profile: { totalXp: 10 } }).summary.newLevel).toBe(
    2,
  );
});

test.each([
  [null, 0, 0],
  [null, 20, 80],
  [88, 20, 88],
  [88, 25, 100],
])(
  'expertBestPct %s with %i of 25 becomes %i',
  (expertBestPct, correct, expectedPct) => {
    const { learnerData } = finishSession(
      { type: 'expert', moduleId: 'expert', correct, total: 25 },
      { profile: { expertBestPct } },
    );

    expect(learnerData.profile.expertBestPct).toBe(expectedPct);
  },
);

test.each([
  ['review', '2027-01-10'],
  ['alpha', null],
])(
  'a flash session on "%s" leaves lastReviewDate at %s',
  (moduleId, expectedDate) => {
    expect(
      finishSession({ type: 'flash', moduleId }).learnerData.profile
        .lastReviewDate,
    ).toBe(expectedDate);
  },
);

test('the previous learnerData is not mutated', () => {
  const learnerData = buildLearnerData();

  completeSession(learnerData, buildSessionResult(), buildContext());

  expect(learnerData).toEqual(buildLearnerData());
});
