import { sumXp } from '../utils/numbers';
import { awardAchievements } from './achievements';
import { reconcileCardStates } from './cardStates';
import { applyGoalToToday } from './dailyGoal';
import { unlockModules } from './moduleProgress';
import { restoreStreak } from './streak';
import { setTotalXp } from './xp';

const restoreProfile = (profile, dailyLogs) => {
  const totalXp = Math.max(profile.totalXp, sumXp(dailyLogs));
  const hasHistory = dailyLogs.length > 0;
  const isProfileLost =
    hasHistory && !profile.onboarded && profile.totalXp === 0;
  return {
    ...restoreStreak(setTotalXp(profile, totalXp), dailyLogs),
    onboarded: profile.onboarded || hasHistory,
    dailyGoalXp: isProfileLost ? dailyLogs.at(-1).goalXp : profile.dailyGoalXp,
  };
};

/**
 * Aligns learnerData with the installed content and the date, and recomputes
 * every derived value. Idempotent.
 */
export const reconcileLearnerData = (learnerData, context) => {
  const { content, currentTime, today } = context;
  const { profile, dailyLogs, cardStates, moduleProgress } = learnerData;
  const restoredData = {
    ...learnerData,
    profile: restoreProfile(profile, dailyLogs),
    cardStates: reconcileCardStates(cardStates, content, today),
    moduleProgress: unlockModules(moduleProgress, content),
  };
  return awardAchievements(
    applyGoalToToday(restoredData, today),
    content,
    currentTime,
  ).learnerData;
};
