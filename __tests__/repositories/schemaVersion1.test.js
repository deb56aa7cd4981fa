// Never edit fixtures/learnerSchemaVersion1.json: it is what release 1.0 stored.
// When a test here fails, the app needs a migration.
import {
  isExpertChallengeOpen,
  listAchievements,
} from '../../services/achievements';
import { getWeeklyProgress } from '../../services/dailyGoal';
import { buildDeck } from '../../services/flashcardDecks';
import { describeStrength } from '../../services/termStrength';
import { TODAY, buildSessionResult } from '../support/buildLearner';
import {
  createFrozenLearnerDevice,
  frozenLearner,
} from '../support/storeFrozenLearner';
import {
  getLearnerData,
  getProfile,
  launchStore,
  readStoredValue,
} from '../support/storeHarness';

let device;
let store;
let learnerData;

beforeEach(() => {
  device = createFrozenLearnerDevice();
  store = launchStore(device);
  learnerData = getLearnerData(store);
});

test('every Profile field opens unchanged', () => {
  expect(learnerData.profile).toMatchObject({
    ...frozenLearner.profile,
    schemaVersion: expect.any(Number),
  });
});

test.each(['cardStates', 'moduleProgress', 'dailyLogs', 'achievements'])(
  'every record of %s opens unchanged',
  key => {
    expect([...learnerData[key].values()]).toEqual(
      expect.arrayContaining(
        frozenLearner[key].map(record => expect.objectContaining(record)),
      ),
    );
  },
);

test.each([
  ['esg', 'Mastered'],
  ['greenwashing', 'Weak'],
  ['net-zero', 'Mastered, missed recently'],
  ['csrd', 'Learning'],
])('%s still reads "%s"', (termId, expectedLabel) => {
  expect(
    describeStrength(learnerData.cardStates.get(termId)).strengthLabel,
  ).toBe(expectedLabel);
});

test('the review starts with the due cards, then the weak term', () => {
  expect(
    buildDeck({ moduleId: 'review' }, learnerData, device.content, TODAY).slice(
      0,
      3,
    ),
  ).toEqual(['csrd', 'greenwashing', 'net-zero']);
});

test('each date keeps its own goal', () => {
  expect(
    getWeeklyProgress(learnerData, TODAY)
      .filter(day => day.isGoalMet)
      .map(day => day.date),
  ).toEqual(['2027-01-04', '2027-01-05', '2027-01-09']);
});

test('the stored achievement ids keep their titles', () => {
  expect(
    listAchievements(learnerData, device.content)
      .filter(({ unlockedAt }) => unlockedAt)
      .map(({ title }) => title),
  ).toEqual(['First Lesson', 'Unit Complete', 'Curriculum Complete']);
});

test('the Expert Challenge stays open', () => {
  expect(isExpertChallengeOpen(learnerData, device.content)).toBe(true);
});

test('the next session continues XP, the streak and the history', () => {
  store.finishSession(
    buildSessionResult({ moduleId: 'esg-basics', correct: 10 }),
  );

  expect(getProfile(store)).toMatchObject({ totalXp: 557, currentStreak: 3 });
  expect(readStoredValue(device, 'sessionRecords')).toMatchObject([
    ...frozenLearner.sessionRecords,
    { id: 'session-1', xp: 110 },
  ]);
});
