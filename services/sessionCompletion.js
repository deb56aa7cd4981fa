import { REVIEW_MODULE_ID } from '../utils/constants';
import { calculatePct } from '../utils/numbers';
import { awardAchievements } from './achievements';
import { applyAnswers } from './cardStates';
import { addDailyXp, getDailyProgress } from './dailyGoal';
import { isModuleCompleted, recordQuizScore } from './moduleProgress';
import { updateStreak } from './streak';
import { calculateSessionXp, setTotalXp } from './xp';

const updateProfile = (profile, { type, moduleId, xp, scorePct }, today) => ({
  ...updateStreak(setTotalXp(profile, profile.totalXp + xp), today),
  ...(type === 'expert' && {
    expertBestPct: Math.max(profile.expertBestPct ?? 0, scorePct),
  }),
  ...(moduleId === REVIEW_MODULE_ID && { lastReviewDate: today }),
});

const findUnlockedModuleId = (previousProgress, moduleProgress) =>
  [...moduleProgress.values()].find(
    ({ moduleId, status }) =>
      status === 'available' &&
      previousProgress.get(moduleId).status === 'locked',
  )?.moduleId ?? null;

/**
 * Applies a finished session of any type. Flashcard ratings are saved as they
 * are given, so a flash session leaves cardStates unchanged here.
 */
export const completeSession = (previousData, sessionResult, context) => {
  const { content, currentTime, today } = context;
  const { id, type, moduleId, startedAt, answers } = sessionResult;
  const mistakes = answers.filter(answer => !answer.isCorrect);
  const total = answers.length;
  const correct = total - mistakes.length;
  const xp = calculateSessionXp(type, correct, total);
  const sessionRecord = { id, type, moduleId, startedAt, correct, total, xp };
  const result = { ...sessionRecord, scorePct: calculatePct(correct, total) };

  const { learnerData, newAchievements } = awardAchievements(
    {
      ...previousData,
      profile: updateProfile(previousData.profile, result, today),
      dailyLogs: addDailyXp(previousData, xp, today),
      cardStates:
        type === 'quiz' || type === 'pairs'
          ? applyAnswers(previousData.cardStates, answers, today)
          : previousData.cardStates,
      moduleProgress:
        type === 'quiz'
          ? recordQuizScore(previousData.moduleProgress, result, context)
          : previousData.moduleProgress,
    },
    content,
    currentTime,
  );

  const { profile, moduleProgress } = learnerData;
  const summary = {
    ...result,
    mistakes,
    newAchievements,
    streak: profile.currentStreak,
    dailyProgress: getDailyProgress(learnerData, today),
    newLevel: profile.level > previousData.profile.level ? profile.level : null,
    hasCompletedModule:
      isModuleCompleted(moduleProgress, moduleId) &&
      !isModuleCompleted(previousData.moduleProgress, moduleId),
    unlockedModuleId: findUnlockedModuleId(
      previousData.moduleProgress,
      moduleProgress,
    ),
  };
  return { learnerData, sessionRecord, summary };
};
