import { PASS_PCT } from '../utils/constants';
import { SESSION_LABELS } from '../utils/labels';
import { formatCount } from '../utils/numbers';
import { DECK_SIZE, countDueCards, listUnseenTermIds } from './flashcardDecks';
import { REVIEW_STEP } from './nextStep';

const joinParts = parts => parts.filter(Boolean).join(' · ');

const describeStep = ({ type, moduleId }, content) =>
  joinParts([SESSION_LABELS[type], content.getModule(moduleId)?.title]);

const describeReview = ({ isReviewDone, reviewCount }) => {
  const action = {
    icon: 'refresh',
    title: 'Review',
    detail: `${reviewCount} for today`,
    actionLabel: 'Review',
    step: REVIEW_STEP,
  };
  return isReviewDone
    ? {
        ...action,
        icon: 'check-circle',
        detail: 'Done for today',
        actionLabel: 'More',
      }
    : action;
};

/** The lead and secondary actions of the Path's card for a plan from getTodayPlan. */
export const describeTodayPlan = (plan, content) => {
  const { lead, step, reviewCount } = plan;
  const review = reviewCount > 0 ? describeReview(plan) : null;
  const lesson = step && {
    icon: 'book-open-variant',
    title: 'Next',
    detail: describeStep(step, content),
    actionLabel: 'Start',
    step,
  };
  if (lead === 'review') {
    return { lead: { ...review, title: "Today's review" }, secondary: lesson };
  }
  if (lead === 'step') {
    return {
      lead: { ...lesson, title: "Today's lesson" },
      secondary: review && {
        ...review,
        actionLabel: plan.isReviewDone ? 'More' : 'Start',
      },
    };
  }
  return {
    isDone: true,
    lead: {
      ...review,
      title: 'Done for today',
      detail: review ? 'Your review is finished' : 'Nothing is due for review',
    },
    secondary: null,
  };
};

/** The label of Summary's second button for a step from getFollowUpStep. */
export const describeFollowUp = (step, summary, content) => {
  if (step.isRetry) {
    return 'Try again';
  }
  if (step.type === 'module') {
    return `Next: ${content.getModule(step.moduleId).title}`;
  }
  if (step.moduleId !== summary.moduleId) {
    return `Next: ${describeStep(step, content)}`;
  }
  return step.type === summary.type
    ? 'More flashcards'
    : `Next: ${SESSION_LABELS[step.type]}`;
};

const describeModuleCards = ({ termIds }, cardStates, today) => {
  const dueCount = countDueCards(termIds, cardStates, today);
  const newCount = listUnseenTermIds(termIds, cardStates).length;
  return (
    joinParts([
      dueCount > 0 && `${dueCount} due`,
      newCount > 0 && `${newCount} new`,
    ]) || 'Nothing due. Practise anyway'
  );
};

const describeQuiz = ({ status, bestQuizPct }) => {
  if (status === 'completed') {
    return `Passed with ${bestQuizPct}%`;
  }
  return bestQuizPct > 0
    ? `Score ${PASS_PCT}% to complete this module`
    : `Know this already? Go straight here: ${PASS_PCT}% completes the module`;
};

/** The buttons of Module Detail: { step, icon, title, detail } each. */
export const listModuleActions = (module, learnerData, content, today) => {
  const progress = learnerData.moduleProgress.get(module.id);
  const nextModule = content.getNextModule(module.id);
  const createAction = (type, icon, detail) => ({
    step: { type, moduleId: module.id },
    title: SESSION_LABELS[type],
    icon,
    detail,
  });
  return [
    createAction(
      'flash',
      'cards-outline',
      describeModuleCards(module, learnerData.cardStates, today),
    ),
    createAction('quiz', 'help-circle-outline', describeQuiz(progress)),
    module.pairIds.length > 0 &&
      createAction(
        'pairs',
        'compare-horizontal',
        'Tell look-alike terms apart',
      ),
    progress.status === 'completed' &&
      nextModule && {
        step: { type: 'module', moduleId: nextModule.id },
        icon: nextModule.icon,
        title: 'Next module',
        detail: nextModule.title,
      },
  ].filter(Boolean);
};

export const describeWeakPractice = weakCount =>
  `Practise ${formatCount(Math.min(weakCount, DECK_SIZE), 'weak term')}`;
