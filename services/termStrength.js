import { countDaysBetween } from '../utils/dates';
import { STRENGTH_LABELS } from '../utils/labels';
import { calculatePct, formatCount } from '../utils/numbers';
import { isDue } from './cardScheduler';

const MASTERY_INTERVAL_DAYS = 7;

export const isMastered = cardState =>
  cardState !== undefined && cardState.intervalDays >= MASTERY_INTERVAL_DAYS;

export const getStrength = cardState => {
  if (cardState === undefined) {
    return 'new';
  }
  if (cardState.lastIncorrectDate !== null) {
    return 'weak';
  }
  return isMastered(cardState) ? 'mastered' : 'learning';
};

export const describeStrength = cardState => {
  const strength = getStrength(cardState);
  const strengthLabel =
    strength === 'weak' && isMastered(cardState)
      ? 'Mastered, missed recently'
      : STRENGTH_LABELS[strength];
  return { strength, strengthLabel };
};

export const describeNextReview = (cardState, today) => {
  if (cardState === undefined) {
    return 'Not studied yet';
  }
  if (isDue(cardState, today)) {
    return 'Due for review today';
  }
  const dayCount = countDaysBetween(today, cardState.dueDate);
  return dayCount === 1
    ? 'Next review tomorrow'
    : `Next review in ${formatCount(dayCount, 'day')}`;
};

export const countStrengths = (termIds, cardStates) => {
  const counts = { new: 0, learning: 0, weak: 0, mastered: 0 };
  for (const termId of termIds) {
    counts[getStrength(cardStates.get(termId))] += 1;
  }
  return counts;
};

export const calculateMasteryPct = (termIds, cardStates) =>
  calculatePct(
    termIds.filter(termId => isMastered(cardStates.get(termId))).length,
    termIds.length,
  );
