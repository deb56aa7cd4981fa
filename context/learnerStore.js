import { awardAchievements } from '../services/achievements';
import { applyRating, setDueToday } from '../services/cardStates';
import { applyGoalToToday } from '../services/dailyGoal';
import { reconcileLearnerData } from '../services/reconciliation';
import { completeSession } from '../services/sessionCompletion';

/**
 * Holds { learnerData, today } and every action that changes it. Memory is the
 * source of truth: a failed save calls onSaveError and is retried by the next.
 */
export const createLearnerStore = ({
  repository,
  content,
  clock,
  onSaveError,
}) => {
  const listeners = new Set();
  let state = null;

  const readContext = () => ({
    content,
    currentTime: clock.getCurrentTime(),
    today: clock.getLocalDate(),
  });

  const createState = (learnerData, context) => ({
    learnerData: reconcileLearnerData(learnerData, context),
    today: context.today,
  });

  /** Loads on the first call, and throws while the storage cannot be read. */
  const getState = () =>
    (state ??= createState(repository.loadLearnerData(), readContext()));

  const setState = nextState => {
    state = nextState;
    listeners.forEach(listener => listener());
  };

  const saveState = sessionRecord => {
    try {
      repository.saveLearnerData(state.learnerData, sessionRecord);
    } catch (error) {
      onSaveError(error);
    }
  };

  /** `action` returns { learnerData, sessionRecord? } and any values for the caller. */
  const runAction = action => {
    const context = readContext();
    const { learnerData, today } =
      context.today === getState().today
        ? state
        : createState(state.learnerData, context);
    const result = action(learnerData, context);
    setState({ learnerData: result.learnerData, today });
    saveState(result.sessionRecord);
    return result;
  };

  const updateCardStates = transform =>
    runAction((learnerData, { today }) => ({
      learnerData: {
        ...learnerData,
        cardStates: transform(learnerData.cardStates, today),
      },
    }));

  return {
    getState,

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    savePendingChanges: () => {
      if (state !== null) {
        saveState();
      }
    },

    refreshDate: () => {
      if (clock.getLocalDate() !== getState().today) {
        runAction(learnerData => ({ learnerData }));
      }
    },

    updateProfile: changes => {
      runAction((learnerData, { today }) => {
        const profile = { ...learnerData.profile, ...changes };
        return {
          learnerData: applyGoalToToday({ ...learnerData, profile }, today),
        };
      });
    },

    rateCard: (termId, rating) => {
      updateCardStates((cardStates, today) =>
        applyRating(cardStates, termId, rating, today),
      );
    },

    addToReview: termId => {
      updateCardStates((cardStates, today) =>
        setDueToday(cardStates, termId, today),
      );
    },

    /** Returns the summary. */
    finishSession: sessionResult =>
      runAction((learnerData, context) =>
        completeSession(learnerData, sessionResult, context),
      ).summary,

    /** Returns the achievements that the kept ratings unlocked. */
    quitSession: () =>
      runAction((learnerData, { currentTime }) =>
        awardAchievements(learnerData, content, currentTime),
      ).newAchievements,

    /** Returns false, with the progress intact, when a key cannot be removed. */
    resetProgress: () => {
      let defaultData;
      try {
        defaultData = repository.clearLearnerData();
      } catch {
        saveState();
        return false;
      }
      setState(createState(defaultData, readContext()));
      return true;
    },
  };
};
