// Operations on learnerData.cardStates, a Map from term id to CardState.
import { addDays } from '../utils/dates';
import { createCardState, recordRecall, scheduleCard } from './cardScheduler';

export const getCardState = (cardStates, termId, today) =>
  cardStates.get(termId) ?? createCardState(termId, today);

export const applyRating = (cardStates, termId, rating, today) =>
  new Map(cardStates).set(
    termId,
    scheduleCard(getCardState(cardStates, termId, today), rating, today),
  );

export const setDueToday = (cardStates, termId, today) =>
  new Map(cardStates).set(termId, {
    ...getCardState(cardStates, termId, today),
    dueDate: today,
  });

/** A correct answer on an unseen term leaves it unseen. */
export const applyAnswers = (cardStates, answers, today) => {
  const nextStates = new Map(cardStates);
  for (const { termId, isCorrect } of answers) {
    if (!isCorrect || nextStates.has(termId)) {
      const cardState = getCardState(nextStates, termId, today);
      nextStates.set(termId, recordRecall(cardState, isCorrect, today));
    }
  }
  return nextStates;
};

/**
 * Drops the states of removed terms, and caps dates that were written while
 * the clock was ahead. Returns the same Map when nothing changes.
 */
export const reconcileCardStates = (cardStates, content, today) => {
  // A date before the content was written is a wrong clock: capping to it would
  // erase the schedule.
  const isDatePlausible = today >= content.verifiedMonth;
  const nextStates = new Map();
  const maxDueDates = [];
  let hasChanged = false;
  cardStates.forEach((cardState, termId) => {
    const { intervalDays, dueDate, lastIncorrectDate } = cardState;
    maxDueDates[intervalDays] ??= addDays(today, intervalDays);
    const isDueDateAhead = dueDate > maxDueDates[intervalDays];
    const isIncorrectDateAhead = (lastIncorrectDate ?? today) > today;
    if (!content.getTerm(termId)) {
      hasChanged = true;
    } else if (isDatePlausible && (isDueDateAhead || isIncorrectDateAhead)) {
      hasChanged = true;
      nextStates.set(termId, {
        ...cardState,
        dueDate: isDueDateAhead ? maxDueDates[intervalDays] : dueDate,
        lastIncorrectDate: isIncorrectDateAhead ? today : lastIncorrectDate,
      });
    } else {
      nextStates.set(termId, cardState);
    }
  });
  return hasChanged ? nextStates : cardStates;
};
