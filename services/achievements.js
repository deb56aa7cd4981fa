import { PASS_PCT } from '../utils/constants';
import { countCompletedModules, findCurrentModule } from './moduleProgress';
import { isMastered } from './termStrength';

const CURRICULUM_ACHIEVEMENT_ID = 'curriculum-complete';

const measureModules = (modules, moduleProgress) => ({
  current: countCompletedModules(modules, moduleProgress),
  target: modules.length,
});

const measureBestUnit = ({ moduleProgress }, content) =>
  content.units
    .map(unit => measureModules(unit.modules, moduleProgress))
    .reduce((best, unit) =>
      unit.current / unit.target > best.current / best.target ? unit : best,
    );

const createStreakAchievement = (dayCount, icon) => ({
  id: `streak-${dayCount}`,
  title: `${dayCount}-Day Streak`,
  description: `Finish a lesson on ${dayCount} days in a row.`,
  icon,
  progressLabel: 'Longest streak',
  measureProgress: ({ profile }) => ({
    current: profile.longestStreak,
    target: dayCount,
  }),
});

// The ids are stored, so they never change.
const ACHIEVEMENTS = [
  {
    id: 'first-lesson',
    title: 'First Lesson',
    description: 'Finish your first lesson.',
    icon: 'sprout',
    progressLabel: 'Lessons finished',
    measureProgress: ({ profile }) => ({
      current: profile.totalXp > 0 ? 1 : 0,
      target: 1,
    }),
  },
  createStreakAchievement(7, 'fire'),
  createStreakAchievement(30, 'calendar-star'),
  {
    id: 'level-5',
    title: 'Level 5',
    description: 'Earn enough XP to reach level 5.',
    icon: 'star',
    progressLabel: 'Your level',
    measureProgress: ({ profile }) => ({ current: profile.level, target: 5 }),
  },
  {
    id: 'unit-complete',
    title: 'Unit Complete',
    description: 'Complete every module in a unit.',
    icon: 'flag-variant',
    progressLabel: 'Modules completed',
    measureProgress: measureBestUnit,
  },
  {
    id: 'terms-mastered-100',
    title: '100 Terms Mastered',
    description: 'Know 100 terms well enough to leave them for a week.',
    icon: 'brain',
    progressLabel: 'Terms mastered',
    measureProgress: ({ cardStates }) => ({
      current: [...cardStates.values()].filter(isMastered).length,
      target: 100,
    }),
  },
  {
    id: CURRICULUM_ACHIEVEMENT_ID,
    title: 'Curriculum Complete',
    description: 'Complete every module on the path.',
    icon: 'school',
    progressLabel: 'Modules completed',
    measureProgress: ({ moduleProgress }, content) =>
      measureModules(content.modules, moduleProgress),
  },
  {
    id: 'expert-80',
    title: 'Expert Challenge 80%+',
    description: 'Score 80% or more in the Expert Challenge.',
    icon: 'crown',
    progressLabel: 'Best score, in percent',
    measureProgress: ({ profile }) => ({
      current: profile.expertBestPct ?? 0,
      target: PASS_PCT,
    }),
  },
];

const getUnlockedAt = ({ achievements }, id) =>
  achievements.find(record => record.id === id)?.unlockedAt ?? null;

export const listAchievements = (learnerData, content) =>
  ACHIEVEMENTS.map(({ measureProgress, ...achievement }) => ({
    ...achievement,
    ...measureProgress(learnerData, content),
    unlockedAt: getUnlockedAt(learnerData, achievement.id),
  }));

/** Returns the updated learnerData, and the achievements that this call unlocked. */
export const awardAchievements = (learnerData, content, currentTime) => {
  const newAchievements = [];
  const achievements = ACHIEVEMENTS.map(
    ({ measureProgress, ...achievement }) => {
      const { id } = achievement;
      const unlockedAt = getUnlockedAt(learnerData, id);
      if (unlockedAt !== null) {
        return { id, unlockedAt };
      }
      const { current, target } = measureProgress(learnerData, content);
      if (current < target) {
        return { id, unlockedAt: null };
      }
      newAchievements.push(achievement);
      return { id, unlockedAt: currentTime };
    },
  );
  return { learnerData: { ...learnerData, achievements }, newAchievements };
};

/** The achievement keeps the challenge open after an update adds modules. */
export const isExpertChallengeOpen = (learnerData, content) =>
  getUnlockedAt(learnerData, CURRICULUM_ACHIEVEMENT_ID) !== null ||
  findCurrentModule(learnerData.moduleProgress, content) === undefined;
