import { addDays } from '../utils/dates';

const CHART_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

// Recent dates are at the end of dailyLogs, so searches start there.
const findLogIndex = (dailyLogs, date) =>
  dailyLogs.findLastIndex(log => log.date === date);

const putLog = (dailyLogs, log) => {
  const logIndex = findLogIndex(dailyLogs, log.date);
  const nextLogs = dailyLogs.slice();
  nextLogs[logIndex === -1 ? dailyLogs.length : logIndex] = log;
  return nextLogs;
};

export const getDailyProgress = ({ dailyLogs, profile }, date) => {
  const log = dailyLogs[findLogIndex(dailyLogs, date)];
  const { xp, goalXp } = log ?? { xp: 0, goalXp: profile.dailyGoalXp };
  return { date, xp, goalXp, isGoalMet: xp >= goalXp };
};

export const getWeeklyProgress = ({ dailyLogs, profile }, today) => {
  const dates = CHART_DAY_OFFSETS.map(offset => addDays(today, offset));
  // One pass over the history, instead of one for each date without a log.
  const recentLogs = dailyLogs.filter(log => log.date >= dates[0]);
  return dates.map(date =>
    getDailyProgress({ dailyLogs: recentLogs, profile }, date),
  );
};

export const addDailyXp = (learnerData, xp, today) =>
  putLog(learnerData.dailyLogs, {
    date: today,
    xp: getDailyProgress(learnerData, today).xp + xp,
    goalXp: learnerData.profile.dailyGoalXp,
  });

/** Copies profile.dailyGoalXp to today's log; other dates keep their goal. */
export const applyGoalToToday = (learnerData, today) =>
  getDailyProgress(learnerData, today).goalXp ===
  learnerData.profile.dailyGoalXp
    ? learnerData
    : { ...learnerData, dailyLogs: addDailyXp(learnerData, 0, today) };
