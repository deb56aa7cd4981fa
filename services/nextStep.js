// A step is { type, moduleId }. Its type is a session type, or 'module' for
// opening Module Detail.
import { EXPERT_MODULE_ID, REVIEW_MODULE_ID } from '../utils/constants';
import {
  DECK_SIZE,
  buildDeck,
  countDueCards,
  listUnseenTermIds,
} from './flashcardDecks';
import {
  findCurrentModule,
  hasMissedPassMark,
  isModuleCompleted,
} from './moduleProgress';

export const REVIEW_STEP = { type: 'flash', moduleId: REVIEW_MODULE_ID };
export const EXPERT_STEP = { type: 'expert', moduleId: EXPERT_MODULE_ID };

export const getModuleStepType = (module, { cardStates, moduleProgress }) => {
  if (listUnseenTermIds(module.termIds, cardStates).length > 0) {
    return 'flash';
  }
  if (!isModuleCompleted(moduleProgress, module.id)) {
    return 'quiz';
  }
  return module.pairIds.length > 0 ? 'pairs' : 'module';
};

const createModuleStep = (module, learnerData) => ({
  type: getModuleStepType(module, learnerData),
  moduleId: module.id,
});

/** The current module's step, then a first Expert Challenge, then null. */
const getPathStep = (learnerData, content) => {
  const module = findCurrentModule(learnerData.moduleProgress, content);
  if (module) {
    return createModuleStep(module, learnerData);
  }
  return learnerData.profile.expertBestPct === null ? EXPERT_STEP : null;
};

/** What the Path's card offers. `lead` is 'review', 'step' or 'done'. */
export const getTodayPlan = (learnerData, content, today) => {
  const step = getPathStep(learnerData, content);
  const isReviewDone = learnerData.profile.lastReviewDate === today;
  const reviewCount = buildDeck(
    REVIEW_STEP,
    learnerData,
    content,
    today,
  ).length;
  const hasBacklog =
    countDueCards(content.termIds, learnerData.cardStates, today) >= DECK_SIZE;
  const plan = { step, isReviewDone, reviewCount };
  if (!isReviewDone && reviewCount > 0 && (hasBacklog || step === null)) {
    return { ...plan, lead: 'review' };
  }
  return { ...plan, lead: step === null ? 'done' : 'step' };
};

/** The step that Summary offers besides Continue, or null. */
export const getFollowUpStep = (summary, learnerData, content) => {
  const { type, moduleId } = summary;
  if (hasMissedPassMark(summary)) {
    return { type, moduleId, isRetry: true };
  }
  const module = content.getModule(moduleId);
  if (!module) {
    return getPathStep(learnerData, content);
  }
  if (!isModuleCompleted(learnerData.moduleProgress, moduleId)) {
    return createModuleStep(module, learnerData);
  }
  const nextModule = content.getNextModule(moduleId);
  return nextModule
    ? { type: 'module', moduleId: nextModule.id }
    : getPathStep(learnerData, content);
};
