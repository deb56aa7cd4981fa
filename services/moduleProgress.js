// Operations on learnerData.moduleProgress, a Map from module id to ModuleProgress.
import { PASS_PCT } from '../utils/constants';

export const isModuleCompleted = (moduleProgress, moduleId) =>
  moduleProgress.get(moduleId)?.status === 'completed';

export const countCompletedModules = (modules, moduleProgress) =>
  modules.filter(module => isModuleCompleted(moduleProgress, module.id)).length;

/** The first incomplete module, which is always available; undefined when all are complete. */
export const findCurrentModule = (moduleProgress, content) =>
  content.modules.find(module => !isModuleCompleted(moduleProgress, module.id));

/** Returns one record per module of `content`. A status never goes down. */
export const unlockModules = (moduleProgress, content) =>
  new Map(
    content.modules.map(({ id }, index) => {
      const progress = moduleProgress.get(id) ?? {
        moduleId: id,
        status: 'locked',
        bestQuizPct: 0,
        completedAt: null,
      };
      const isReachable =
        index === 0 ||
        isModuleCompleted(moduleProgress, content.modules[index - 1].id);
      return [
        id,
        progress.status === 'locked' && isReachable
          ? { ...progress, status: 'available' }
          : progress,
      ];
    }),
  );

export const recordQuizScore = (
  moduleProgress,
  { moduleId, scorePct },
  { content, currentTime },
) => {
  const progress = moduleProgress.get(moduleId);
  const isNewlyCompleted =
    scorePct >= PASS_PCT && progress.status !== 'completed';
  return unlockModules(
    new Map(moduleProgress).set(moduleId, {
      ...progress,
      bestQuizPct: Math.max(progress.bestQuizPct, scorePct),
      ...(isNewlyCompleted && {
        status: 'completed',
        completedAt: currentTime,
      }),
    }),
    content,
  );
};

/** Correct answers still needed to reach PASS_PCT; 0 once it is reached. */
export const countMissingAnswers = (correct, total) =>
  Math.max(0, Math.ceil((total * PASS_PCT) / 100) - correct);

/** True for a quiz or an Expert Challenge below PASS_PCT; other types have no pass mark. */
export const hasMissedPassMark = ({ type, correct, total }) =>
  (type === 'quiz' || type === 'expert') &&
  countMissingAnswers(correct, total) > 0;
