// Each seed is a function of (bundledContent, today) that returns the stored
// JSON values by key. Launch derives the rest: level, streaks and achievements.
import { createContentRepository } from '../repositories/contentRepository';
import { STORAGE_KEYS } from '../repositories/learnerRepository';
import { addDays } from '../utils/dates';

const INTERVAL_CYCLE = [8, 20, 3, 8, 1, 20, 50, 3, 8];
const SCORE_CYCLE = [100, 90, 80, 90];
const DAILY_XP_CYCLE = [30, 110, 50, 90, 30, 110, 60];
const SESSION_TYPES = ['flash', 'quiz', 'pairs'];
const WEAK_TERM_PERIOD = 11;

const getCyclic = (values, index) => values[index % values.length];

const buildCardState = (termId, index, lastActiveDate) => {
  const intervalDays = getCyclic(INTERVAL_CYCLE, index);
  const isWeak = index % WEAK_TERM_PERIOD === 2;
  return {
    termId,
    ease: 2.5,
    intervalDays,
    dueDate: addDays(lastActiveDate, 1 + (index % intervalDays)),
    reps: intervalDays > 1 ? 3 : 1,
    lapses: isWeak ? 1 : 0,
    lastIncorrectDate: isWeak ? lastActiveDate : null,
  };
};

const buildSessionRecords = ({ date, xp }, dayIndex, modules) =>
  SESSION_TYPES.map((type, typeIndex) => ({
    id: `00000000-0000-4000-8000-${String(dayIndex * 3 + typeIndex).padStart(12, '0')}`,
    type,
    moduleId: getCyclic(modules, dayIndex).id,
    startedAt: `${date}T12:0${typeIndex}:00.000Z`,
    correct: 8,
    total: 10,
    xp: typeIndex === 0 ? xp - 20 : 10,
  }));

/** A learner who did three sessions a day on `dayCount` days, up to `lastActiveDate`. */
export const buildStoredLearner = (
  bundledContent,
  { completedCount, dayCount, lastActiveDate },
) => {
  const { modules } = createContentRepository(bundledContent);
  const completedModules = modules.slice(0, completedCount);
  const dailyLogs = Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(lastActiveDate, index + 1 - dayCount),
    xp: getCyclic(DAILY_XP_CYCLE, index),
    goalXp: 50,
  }));
  return {
    profile: { onboarded: true, dailyGoalXp: 50, schemaVersion: 1 },
    dailyLogs,
    sessionRecords: dailyLogs.flatMap((log, index) =>
      buildSessionRecords(log, index, modules),
    ),
    cardStates: completedModules
      .flatMap(module => module.termIds)
      .map((termId, index) => buildCardState(termId, index, lastActiveDate)),
    moduleProgress: completedModules.map((module, index) => ({
      moduleId: module.id,
      status: 'completed',
      bestQuizPct: getCyclic(SCORE_CYCLE, index),
      completedAt: `${lastActiveDate}T12:00:00.000Z`,
    })),
    achievements: [],
  };
};

const createSeed =
  (completedCount, dayCount, absentDayCount = 1) =>
  (bundledContent, today) =>
    buildStoredLearner(bundledContent, {
      completedCount,
      dayCount,
      lastActiveDate: addDays(today, -absentDayCount),
    });

export const SEEDS = {
  'Fresh install': () => ({}),
  New: createSeed(0, 0),
  'Mid-course': createSeed(6, 12),
  'Long absence': createSeed(6, 35, 21),
  'One module left': createSeed(-1, 90),
  'All complete': createSeed(Infinity, 95),
  'Ten years': createSeed(Infinity, 3653),
};

export const writeStoredLearner = (storage, values) => {
  for (const key of STORAGE_KEYS) {
    if (key in values) {
      storage.set(key, JSON.stringify(values[key]));
    } else {
      storage.remove(key);
    }
  }
};
