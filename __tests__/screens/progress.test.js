import {
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
  rateCards,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import {
  DUE,
  MASTERED,
  WEAK,
  buildCard,
  buildCards,
  buildLearner,
} from '../support/screenFixtures';

const WEEKDAY_PATTERN = /^\w+day, /;

const ACTIVE_LEARNER = {
  profile: {
    totalXp: 250,
    currentStreak: 2,
    longestStreak: 5,
    lastActiveDate: TODAY,
  },
  dailyLogs: [buildDailyLog('2027-01-09', 60), buildDailyLog(TODAY, 30)],
  cardStates: [
    ...buildCards('alpha', 3),
    ...buildCards('beta', 2, WEAK),
    ...buildCards('gamma', 1, MASTERED),
  ],
};

const openProgress = learnerFields => {
  renderApp({ learner: buildLearner(learnerFields) });
  press('Progress');
};

test('the first day shows no streak, an empty ring and 8 unearned achievements', () => {
  openProgress();

  expectText('0 days');
  expect(getControl('Daily goal, 0 of 50 XP')).toHaveAccessibilityValue({
    now: 0,
  });
  expect(
    listLabels(/, not earned yet$/).map(label => label.split(',')[0]),
  ).toEqual([
    'First Lesson',
    '7-Day Streak',
    '30-Day Streak',
    'Level 5',
    'Unit Complete',
    '100 Terms Mastered',
    'Curriculum Complete',
    'Expert Challenge 80%+',
  ]);
});

test('an active learner sees the streaks, the level and the XP to the next level', () => {
  openProgress(ACTIVE_LEARNER);

  [
    '2 days',
    'Streak · longest 5',
    'Level 2',
    '250 XP',
    '150 XP to level 3',
  ].forEach(expectText);
});

test('the goal ring has a text equivalent', () => {
  openProgress(ACTIVE_LEARNER);

  expect(getControl('Daily goal, 30 of 50 XP')).toHaveAccessibilityValue({
    now: 60,
  });
});

test('the chart has a text equivalent for each of the last 7 days', () => {
  openProgress(ACTIVE_LEARNER);

  expect(listLabels(WEEKDAY_PATTERN)).toEqual([
    'Monday, 0 XP',
    'Tuesday, 0 XP',
    'Wednesday, 0 XP',
    'Thursday, 0 XP',
    'Friday, 0 XP',
    'Saturday, 60 XP, goal met',
    'Sunday, 30 XP',
  ]);
});

test('the chart ignores a session dated 2030, and its XP is kept', () => {
  openProgress({ dailyLogs: [buildDailyLog('2030-01-06', 90)] });

  expect(listLabels(/^\w+day, 0 XP$/)).toHaveLength(7);
  expectText('90 XP');
});

test.each([
  ['three weeks later', '2026-12-20', '0 days'],
  ['the next morning', '2027-01-09', '35 days'],
])(
  'a streak of 35 opened %s (last active %s) reads %s',
  (name, lastActiveDate, streakText) => {
    openProgress({
      profile: { currentStreak: 35, longestStreak: 35, lastActiveDate },
    });

    expectText(streakText);
    expectText('Streak · longest 35');
  },
);

test('the strength bar has a text equivalent with the count of each strength', () => {
  openProgress(ACTIVE_LEARNER);

  expect(listLabels(/^\d+ (mastered|learning|weak|new)$/)).toEqual([
    '1 mastered',
    '3 learning',
    '2 weak',
    '17 new',
  ]);
});

test('the weak list opens from Progress, and practises the weak terms only', () => {
  openProgress({
    ...ACTIVE_LEARNER,
    cardStates: [buildCard('alpha-1', DUE), ...buildCards('beta', 2, WEAK)],
  });

  press('See 2 weak terms');
  expect(listLabels(/^(Alpha|Beta|Gamma) /)).toEqual([
    'Beta 1, Weak',
    'Beta 2, Weak',
  ]);

  press('Practise 2 weak terms');
  expectText('1 / 2');
  expectLabel('Beta 1');
});

test('practised terms leave the weak list', () => {
  openProgress(ACTIVE_LEARNER);
  press('See 2 weak terms', 'Practise 2 weak terms');

  rateCards('Good', 2);
  press('Continue');

  expectText('No weak terms');
});

test('an unearned achievement shows the progress toward it', () => {
  openProgress(ACTIVE_LEARNER);

  press('7-Day Streak, not earned yet');

  expectText('5 of 7');
});

test('an earned achievement shows its date until Close', () => {
  openProgress({
    achievements: [
      { id: 'first-lesson', unlockedAt: '2027-01-05T11:00:00.000Z' },
    ],
  });

  press('First Lesson, earned');
  expectText('Earned on 5 January 2027');

  press('Close');
  expectNoText(/^Earned on/);
});
