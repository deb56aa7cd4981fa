import { unlockModules } from '../../services/moduleProgress';
import { buildContent } from './buildContent';

/** A Sunday. */
export const TODAY = '2027-01-10';
export const CURRENT_TIME = '2027-01-10T12:00:00.000Z';

export const buildProfile = overrides => ({
  totalXp: 0,
  level: 1,
  currentStreak: 0,
  longestStreak: 0,
  lastActiveDate: null,
  lastReviewDate: null,
  dailyGoalXp: 50,
  theme: 'system',
  sound: true,
  onboarded: true,
  expertBestPct: null,
  schemaVersion: 1,
  ...overrides,
});

export const buildCardState = overrides => ({
  termId: 'alpha-1',
  ease: 2.5,
  intervalDays: 0,
  dueDate: TODAY,
  reps: 0,
  lapses: 0,
  lastIncorrectDate: null,
  ...overrides,
});

/** One CardState per term id, all with the same `overrides`. */
export const buildCardStates = (termIds, overrides) =>
  termIds.map(termId => buildCardState({ termId, ...overrides }));

export const buildDailyLog = (date, xp, goalXp = 50) => ({ date, xp, goalXp });

export const buildCompletedProgress = moduleId => ({
  moduleId,
  status: 'completed',
  bestQuizPct: 90,
  completedAt: '2027-01-01T12:00:00.000Z',
});

export const buildLearnerData = ({
  content = buildContent(),
  profile,
  cardStates = [],
  completedIds = [],
  dailyLogs = [],
  achievements = [],
} = {}) => ({
  profile: buildProfile(profile),
  cardStates: new Map(cardStates.map(state => [state.termId, state])),
  moduleProgress: unlockModules(
    new Map(completedIds.map(id => [id, buildCompletedProgress(id)])),
    content,
  ),
  dailyLogs,
  achievements,
});

export const buildContext = overrides => ({
  content: buildContent(),
  currentTime: CURRENT_TIME,
  today: TODAY,
  ...overrides,
});

/** The first `correct` of `total` answers are correct. The default earns 90 XP. */
export const buildSessionResult = ({
  id = 'session-1',
  type = 'quiz',
  moduleId = 'alpha',
  correct = 8,
  total = 10,
} = {}) => ({
  id,
  type,
  moduleId,
  startedAt: CURRENT_TIME,
  answers: Array.from({ length: total }, (_, index) => ({
    termId: `${moduleId}-${index + 1}`,
    isCorrect: index < correct,
  })),
});

export const getStatuses = ({ moduleProgress }) =>
  Object.fromEntries(
    [...moduleProgress].map(([moduleId, { status }]) => [moduleId, status]),
  );

export const listUnlockedIds = ({ achievements }) =>
  achievements.filter(record => record.unlockedAt).map(record => record.id);
