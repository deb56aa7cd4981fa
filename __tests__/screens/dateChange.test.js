import {
  answerItems,
  expectLabel,
  expectText,
  getControl,
  listLabels,
  press,
} from '../support/appDriver';
import { advanceTimers, setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import { buildCards, buildLearner } from '../support/screenFixtures';

const MINUTE_MS = 60000;

const renderActiveLearner = () =>
  renderApp({
    learner: buildLearner({
      profile: {
        totalXp: 60,
        currentStreak: 1,
        longestStreak: 1,
        lastActiveDate: TODAY,
      },
      dailyLogs: [buildDailyLog(TODAY, 60)],
      cardStates: buildCards('alpha', 10, { dueDate: '2027-01-11' }),
    }),
  });

test('Progress left open over midnight empties the ring and moves the chart', () => {
  const app = renderActiveLearner();
  press('Progress');

  app.clock.advanceDays(1);
  advanceTimers(MINUTE_MS);

  expect(getControl('Daily goal, 0 of 50 XP')).toHaveAccessibilityValue({
    now: 0,
  });
  expect(listLabels(/^\w+day, /).slice(-2)).toEqual([
    'Sunday, 60 XP, goal met',
    'Monday, 0 XP',
  ]);
});

test('the Path follows the date on return to the foreground', () => {
  const app = renderActiveLearner();
  expectText("Today's lesson");
  setAppState('background');

  app.clock.advanceDays(2);
  setAppState('active');

  expectLabel('0-day streak');
  expectLabel('0 of 50 XP today');
  expectText("Today's review");
});

test('a tab that was unfocused at midnight shows the new date when it is focused', () => {
  const app = renderActiveLearner();
  press('Settings');

  app.clock.advanceDays(1);
  advanceTimers(MINUTE_MS);
  press('Path');

  expectLabel('0 of 50 XP today');
});

test('a session over midnight counts on the date of its last answer', () => {
  const app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  press('Beta', 'Quiz');
  answerItems(2);

  app.clock.advanceDays(1);
  answerItems(1);

  expect(app.readStoredValue('dailyLogs')).toEqual([
    { date: '2027-01-11', xp: 40, goalXp: 50 },
  ]);
});
