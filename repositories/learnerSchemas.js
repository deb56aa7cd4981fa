import * as v from 'valibot';
import {
  DAILY_GOALS_XP,
  DEFAULT_DAILY_GOAL_XP,
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  THEME_PREFERENCES,
} from '../utils/constants';
import { isValidDate } from '../utils/dates';

const isCount = value => Number.isSafeInteger(value) && value >= 0;
const isDate = value => typeof value === 'string' && isValidDate(value);

// v.custom is one call per field, where v.pipe is one per condition. Launch
// validates thousands of records.
const createIntegerSchema = (min, max = Infinity) =>
  v.custom(value => isCount(value) && value >= min && value <= max);

const CountSchema = v.custom(isCount);
const PctSchema = createIntegerSchema(0, 100);
const DateSchema = v.custom(isDate);
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const ProfileSchema = v.object({
  totalXp: v.fallback(CountSchema, 0),
  level: v.fallback(createIntegerSchema(1), 1),
  currentStreak: v.fallback(CountSchema, 0),
  longestStreak: v.fallback(CountSchema, 0),
  lastActiveDate: v.fallback(v.nullable(DateSchema), null),
  lastReviewDate: v.fallback(v.nullable(DateSchema), null),
  dailyGoalXp: v.fallback(v.picklist(DAILY_GOALS_XP), DEFAULT_DAILY_GOAL_XP),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  sound: v.fallback(v.boolean(), true),
  onboarded: v.fallback(v.boolean(), false),
  expertBestPct: v.fallback(v.nullable(PctSchema), null),
  schemaVersion: v.fallback(createIntegerSchema(1), 1),
});

const CardStateSchema = v.object({
  termId: v.string(),
  ease: v.pipe(v.number(), v.minValue(MIN_EASE), v.maxValue(MAX_EASE)),
  intervalDays: createIntegerSchema(0, MAX_INTERVAL_DAYS),
  dueDate: DateSchema,
  reps: CountSchema,
  lapses: CountSchema,
  lastIncorrectDate: v.nullable(DateSchema),
});

const ModuleProgressSchema = v.object({
  moduleId: v.string(),
  status: v.picklist(['locked', 'available', 'completed']),
  bestQuizPct: PctSchema,
  completedAt: v.nullable(TimestampSchema),
});

// One check for the whole record, because this array grows every day.
const DailyLogSchema = v.custom(
  log =>
    isDate(log?.date) && isCount(log.xp) && DAILY_GOALS_XP.includes(log.goalXp),
);

const AchievementSchema = v.object({
  id: v.string(),
  unlockedAt: v.nullable(TimestampSchema),
});

export const parseArray = value => (Array.isArray(value) ? value : []);

/** Maps each valid record by `idField`. An invalid record is dropped alone. */
const parseRecords = (value, schema, idField) => {
  const recordsById = new Map();
  for (const record of parseArray(value)) {
    if (v.is(schema, record)) {
      recordsById.set(record[idField], record);
    }
  }
  return recordsById;
};

/** An invalid field takes its default alone. */
export const parseProfile = value =>
  v.parse(ProfileSchema, v.is(v.object({}), value) ? value : {});

/** Converts the JSON values of the stored keys to learnerData. Never throws. */
export const parseLearnerData = values => ({
  profile: parseProfile(values.profile),
  cardStates: parseRecords(values.cardStates, CardStateSchema, 'termId'),
  moduleProgress: parseRecords(
    values.moduleProgress,
    ModuleProgressSchema,
    'moduleId',
  ),
  dailyLogs: [
    ...parseRecords(values.dailyLogs, DailyLogSchema, 'date').values(),
  ],
  achievements: [
    ...parseRecords(values.achievements, AchievementSchema, 'id').values(),
  ],
});
