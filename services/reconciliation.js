import { sumXp } from '../utils/numbers';
import { awardAchievements } from './achievements';
import { reconcileCardStates } from './cardStates';
import { applyGoalToToday } from './dailyGoal';
import { unlockModules } from './moduleProgress';
import { restoreStreak } from './streak';
import { setTotalXp } from './xp';

const restoreProfile = (profile, dailyLogs) => {
  const totalXp = Math.max(profile.totalXp, sumXp(dailyLogs));
  // Logs without onboarding mean that the stored profile was lost.
  const isProfileLost = !profile.onboarded && dailyLogs.length > 0;
  return {
    ...restoreStreak(setTotalXp(profile, totalXp), dailyLogs),
    ...(isProfileLost && {
      onboarded: true,
      dailyGoalXp: dailyLogs.at(-1).goalXp,
    }),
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
