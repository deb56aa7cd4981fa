import { addDays } from '../utils/dates';

/** Counts `today` as active. A date at or before lastActiveDate changes nothing. */
export const updateStreak = (profile, today) => {
  const { lastActiveDate } = profile;
  if (lastActiveDate !== null && today <= lastActiveDate) {
    return profile;
  }
  const currentStreak =
    lastActiveDate === addDays(today, -1) ? profile.currentStreak + 1 : 1;
  return {
    ...profile,
    currentStreak,
    longestStreak: Math.max(profile.longestStreak, currentStreak),
    lastActiveDate: today,
  };
};

export const getDisplayedStreak = ({ currentStreak, lastActiveDate }, today) =>
  lastActiveDate !== null && lastActiveDate >= addDays(today, -1)
    ? currentStreak
    : 0;

/**
 * Counts the logged dates that the profile lacks: those after lastActiveDate,
 * or all of them when a streak field was lost.
 */
export const restoreStreak = (profile, dailyLogs) => {
  const { currentStreak, longestStreak } = profile;
  const isIntact = currentStreak > 0 && longestStreak >= currentStreak;
  const lastActiveDate = isIntact ? profile.lastActiveDate : null;
  return dailyLogs
    .filter(({ date }) => lastActiveDate === null || date > lastActiveDate)
    .map(({ date }) => date)
    .sort()
    .reduce(updateStreak, { ...profile, lastActiveDate });
};
