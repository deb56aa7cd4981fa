// A deck is the list of term ids that a flashcard session shows.
import { REVIEW_MODULE_ID } from '../utils/constants';
import { isDue } from './cardScheduler';
import { isModuleCompleted } from './moduleProgress';
import { getStrength } from './termStrength';

export const DECK_SIZE = 10;

// Sorts the distinct dates only, which keeps the cost linear in the cards.
const sortByDueDate = cardStates => {
  const termIdsByDate = {};
  for (const { termId, dueDate } of cardStates) {
    (termIdsByDate[dueDate] ??= []).push(termId);
  }
  return Object.keys(termIdsByDate)
    .sort()
    .flatMap(date => termIdsByDate[date]);
};

const isWeak = cardState => getStrength(cardState) === 'weak';

const listStates = (termIds, cardStates) =>
  termIds.map(termId => cardStates.get(termId)).filter(Boolean);

export const listUnseenTermIds = (termIds, cardStates) =>
  termIds.filter(termId => !cardStates.has(termId));

export const countDueCards = (termIds, cardStates, today) =>
  listStates(termIds, cardStates).filter(state => isDue(state, today)).length;

const listModuleCandidates = ({ termIds }, { cardStates }, today) => {
  const states = listStates(termIds, cardStates);
  const notDueStates = states.filter(state => !isDue(state, today));
  return [
    ...sortByDueDate(states.filter(state => isDue(state, today))),
    ...listUnseenTermIds(termIds, cardStates),
    ...sortByDueDate(notDueStates.filter(isWeak)),
    ...sortByDueDate(notDueStates.filter(state => !isWeak(state))),
  ];
};

const listReviewCandidates = (learnerData, content, today) => {
  const { cardStates, moduleProgress } = learnerData;
  const states = [...cardStates.values()];
  // A due date precedes every date that is not due, so one sort orders both.
  return [
    ...sortByDueDate(
      states.filter(state => isDue(state, today) || isWeak(state)),
    ),
    ...content.modules
      .filter(module => isModuleCompleted(moduleProgress, module.id))
      .flatMap(module => listUnseenTermIds(module.termIds, cardStates)),
  ];
};

export const buildDeck = (
  { moduleId, isWeakOnly = false },
  learnerData,
  content,
  today,
) => {
  const candidates =
    moduleId === REVIEW_MODULE_ID
      ? listReviewCandidates(learnerData, content, today)
      : listModuleCandidates(content.getModule(moduleId), learnerData, today);
  return candidates
    .filter(termId => !isWeakOnly || isWeak(learnerData.cardStates.get(termId)))
    .slice(0, DECK_SIZE);
};

/** The deck, followed once by each card whose first rating was Again. */
export const buildQueue = (deck, ratings) => [
  ...deck,
  ...deck.filter((_, index) => ratings[index] === 'again'),
];

/** XP and accuracy count each card's first rating only. */
export const listDeckAnswers = (deck, ratings, content) =>
  deck.map((termId, index) => {
    const { term, definition } = content.getTerm(termId);
    return {
      termId,
      isCorrect: ratings[index] !== 'again',
      correctAnswer: term,
      explanation: definition,
    };
  });
