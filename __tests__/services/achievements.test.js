import { createContentRepository } from '../../repositories/contentRepository';
import {
  awardAchievements,
  isExpertChallengeOpen,
  listAchievements,
} from '../../services/achievements';
import {
  buildContent,
  buildContentFiles,
  buildIds,
} from '../support/buildContent';
import {
  CURRENT_TIME,
  buildCardStates,
  buildLearnerData,
  listUnlockedIds,
} from '../support/buildLearner';

const content = buildContent();

const awardTo = learnerOptions =>
  awardAchievements(buildLearnerData(learnerOptions), content, CURRENT_TIME);

const buildMasteredStates = count =>
  buildCardStates(buildIds('term', count), { intervalDays: 7 });

test("the achievements are the spec's eight", () => {
  expect(
    listAchievements(buildLearnerData(), content).map(({ title }) => title),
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

test('a new learner has no achievement', () => {
  expect(listUnlockedIds(awardTo().learnerData)).toEqual([]);
});

describe.each([
  [
    'first-lesson',
    { cardStates: buildMasteredStates(1) },
    { profile: { totalXp: 10 } },
  ],
  [
    'streak-7',
    { profile: { longestStreak: 6 } },
    { profile: { longestStreak: 7 } },
  ],
  [
    'streak-30',
    { profile: { longestStreak: 29 } },
    { profile: { longestStreak: 30 } },
  ],
  [
    'level-5',
    { profile: { totalXp: 1599, level: 4 } },
    { profile: { totalXp: 1600, level: 5 } },
  ],
  [
    'unit-complete',
    { completedIds: ['alpha'] },
    { completedIds: ['alpha', 'beta'] },
  ],
  [
    'terms-mastered-100',
    { cardStates: buildMasteredStates(99) },
    { cardStates: buildMasteredStates(100) },
  ],
  [
    'curriculum-complete',
    { completedIds: ['alpha', 'beta'] },
    { completedIds: ['alpha', 'beta', 'gamma'] },
  ],
  [
    'expert-80',
    { profile: { expertBestPct: 76 } },
    { profile: { expertBestPct: 80 } },
  ],
])('%s', (id, belowThreshold, atThreshold) => {
  const earnedRecord = { id, unlockedAt: '2026-05-01T08:00:00.000Z' };

  test('stays locked below its threshold', () => {
    expect(listUnlockedIds(awardTo(belowThreshold).learnerData)).not.toContain(
      id,
    );
  });

  test('unlocks at its threshold', () => {
    expect(awardTo(atThreshold).learnerData.achievements).toContainEqual({
      id,
      unlockedAt: CURRENT_TIME,
    });
  });

  test('is announced only once', () => {
    const { newAchievements } = awardTo({
      ...atThreshold,
      achievements: [earnedRecord],
    });

    expect(newAchievements.map(achievement => achievement.id)).not.toContain(
      id,
    );
  });

  test('never locks again', () => {
    expect(
      awardTo({ achievements: [earnedRecord] }).learnerData.achievements,
    ).toContainEqual(earnedRecord);
  });
});

test('a unit whose modules were all removed awards no Unit Complete', () => {
  const contentFiles = buildContentFiles();
  contentFiles.manifest.units.push({ id: 'empty', title: 'Empty', order: 0 });

  const { newAchievements } = awardAchievements(
    buildLearnerData(),
    createContentRepository(contentFiles),
    CURRENT_TIME,
  );

  expect(newAchievements).toEqual([]);
});

test.each([
  [['alpha', 'beta'], false],
  [['beta', 'gamma'], false],
  [['alpha', 'beta', 'gamma'], true],
])('with %j completed, isExpertChallengeOpen is %s', (completedIds, isOpen) => {
  expect(
    isExpertChallengeOpen(buildLearnerData({ completedIds }), content),
  ).toBe(isOpen);
});
