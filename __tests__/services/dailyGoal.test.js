import {
  addDailyXp,
  applyGoalToToday,
  getDailyProgress,
  getWeeklyProgress,
} from '../../services/dailyGoal';
import {
  TODAY,
  buildDailyLog,
  buildLearnerData,
} from '../support/buildLearner';

test.each([
  [49, false],
  [50, true],
  [51, true],
])('with %i of 50 XP, isGoalMet is %s', (xp, isGoalMet) => {
  const learnerData = buildLearnerData({
    dailyLogs: [buildDailyLog(TODAY, xp)],
  });

  expect(getDailyProgress(learnerData, TODAY).isGoalMet).toBe(isGoalMet);
});

test('a date without a log has 0 XP and the current goal', () => {
  expect(
    getDailyProgress(buildLearnerData({ profile: { dailyGoalXp: 20 } }), TODAY),
  ).toEqual({ date: '2027-01-10', xp: 0, goalXp: 20, isGoalMet: false });
});

test("addDailyXp adds to today's log, also when a later date follows it", () => {
  const dailyLogs = [buildDailyLog(TODAY, 30), buildDailyLog('2030-01-01', 10)];

  expect(addDailyXp(buildLearnerData({ dailyLogs }), 90, TODAY)).toEqual([
    buildDailyLog(TODAY, 120),
    buildDailyLog('2030-01-01', 10),
  ]);
});

test("a goal change rewrites today's log only", () => {
  const learnerData = buildLearnerData({
    profile: { dailyGoalXp: 100 },
    dailyLogs: [
      buildDailyLog('2027-01-09', 30, 20),
      buildDailyLog(TODAY, 30, 20),
    ],
  });

  expect(applyGoalToToday(learnerData, TODAY).dailyLogs).toEqual([
    buildDailyLog('2027-01-09', 30, 20),
    buildDailyLog(TODAY, 30, 100),
  ]);
});

test('a goal change creates no log on a date without a session', () => {
  expect(
    applyGoalToToday(buildLearnerData({ profile: { dailyGoalXp: 100 } }), TODAY)
      .dailyLogs,
  ).toEqual([]);
});

test('the week is the 7 dates that end today, with 0 XP in the gaps', () => {
  const dailyLogs = [
    buildDailyLog('2027-01-03', 99),
    buildDailyLog('2027-01-04', 30),
    buildDailyLog(TODAY, 90),
    buildDailyLog('2027-01-11', 99),
  ];

  expect(
    getWeeklyProgress(buildLearnerData({ dailyLogs }), TODAY).map(
      day => day.xp,
    ),
  ).toEqual([30, 0, 0, 0, 0, 0, 90]);
});
