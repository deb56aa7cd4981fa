import { MAX_EASE, MAX_INTERVAL_DAYS, MIN_EASE } from '../utils/constants';
import { addDays } from '../utils/dates';

const DEFAULT_EASE = 2.5;
const HARD_INTERVAL_FACTOR = 1.2;
const EASE_CHANGES = { again: -0.2, hard: -0.15, good: 0 };
const INITIAL_GOOD_INTERVALS = [1, 3];

export const createCardState = (termId, today) => ({
  termId,
  ease: DEFAULT_EASE,
  intervalDays: 0,
  dueDate: today,
  reps: 0,
  lapses: 0,
  lastIncorrectDate: null,
});

export const isDue = (cardState, today) => cardState.dueDate <= today;

// Multiplies in whole hundredths: 50 * 2.2 is 110.00000000000001 as a float.
const multiplyInterval = (intervalDays, factor) =>
  Math.min(
    MAX_INTERVAL_DAYS,
    Math.max(1, Math.ceil((intervalDays * Math.round(factor * 100)) / 100)),
  );

const calculateInterval = ({ intervalDays, ease, reps }, rating) => {
  if (rating === 'again') {
    return 0;
  }
  if (rating === 'hard') {
    return multiplyInterval(intervalDays, HARD_INTERVAL_FACTOR);
  }
  return INITIAL_GOOD_INTERVALS[reps] ?? multiplyInterval(intervalDays, ease);
};

const calculateEase = (ease, rating) => {
  const roundedEase = Math.round((ease + EASE_CHANGES[rating]) * 100) / 100;
  return Math.min(MAX_EASE, Math.max(MIN_EASE, roundedEase));
};

/** Sets lastIncorrectDate on a wrong answer; a right one clears it on a later date. */
export const recordRecall = (cardState, isCorrect, today) => {
  if (!isCorrect) {
    return { ...cardState, lastIncorrectDate: today };
  }
  const { lastIncorrectDate } = cardState;
  return lastIncorrectDate !== null && lastIncorrectDate < today
    ? { ...cardState, lastIncorrectDate: null }
    : cardState;
};

/** Hard and Good on a card that is not due are extra practice. */
const changesSchedule = (cardState, rating, today) =>
  rating === 'again' || isDue(cardState, today);

export const scheduleCard = (cardState, rating, today) => {
  const recalledState =
    rating === 'hard'
      ? cardState
      : recordRecall(cardState, rating === 'good', today);
  if (!changesSchedule(cardState, rating, today)) {
    return recalledState;
  }
  const isLapse = rating === 'again';
  const intervalDays = calculateInterval(cardState, rating);
  return {
    ...recalledState,
    ease: calculateEase(cardState.ease, rating),
    intervalDays,
    dueDate: addDays(today, intervalDays),
    reps: isLapse ? 0 : cardState.reps + 1,
    lapses: isLapse ? cardState.lapses + 1 : cardState.lapses,
  };
};

/** The interval that each rating would give; null where it changes no schedule. */
export const previewIntervals = (cardState, today) =>
  Object.fromEntries(
    Object.keys(EASE_CHANGES).map(rating => [
      rating,
      changesSchedule(cardState, rating, today)
        ? scheduleCard(cardState, rating, today).intervalDays
        : null,
    ]),
  );
