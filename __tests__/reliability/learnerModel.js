// An independent model of XP and the streak, written from the spec. It imports
// no app code, and a day is an integer offset from 2027-01-10.
const DAY_MS = 86400000;
const CORRECT_XP = { flash: 2, quiz: 10, pairs: 15, expert: 20 };

export const INITIAL_PROGRESS = {
  totalXp: 0,
  currentStreak: 0,
  longestStreak: 0,
  lastActiveDay: null,
};

export const formatDay = day =>
  new Date(Date.UTC(2027, 0, 10) + day * DAY_MS).toISOString().slice(0, 10);

export const addSession = (progress, { type, correct, total }, day) => {
  const againXp = type === 'flash' ? total - correct : 0;
  const totalXp = progress.totalXp + correct * CORRECT_XP[type] + againXp + 10;
  const elapsedDays = day - (progress.lastActiveDay ?? -Infinity);
  if (elapsedDays <= 0) {
    return { ...progress, totalXp };
  }
  const currentStreak = elapsedDays === 1 ? progress.currentStreak + 1 : 1;
  return {
    totalXp,
    currentStreak,
    longestStreak: Math.max(progress.longestStreak, currentStreak),
    lastActiveDay: day,
  };
};

/** The Profile fields that `progress` implies. */
export const deriveProfile = ({ lastActiveDay, ...counts }) => ({
  ...counts,
  level: Math.floor(Math.sqrt(counts.totalXp / 100)) + 1,
  lastActiveDate: lastActiveDay === null ? null : formatDay(lastActiveDay),
});
