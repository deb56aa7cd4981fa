import { previewIntervals } from '../services/cardScheduler';
import { getCardState } from '../services/cardStates';
import {
  buildDeck,
  buildQueue,
  listDeckAnswers,
} from '../services/flashcardDecks';
import { useContent } from './useDependencies';
import { useLearnerStore } from './useLearner';
import { useSession } from './useSession';

/** `step` is { type: 'flash', moduleId, isWeakOnly? }. */
export const useFlashcardSession = (step, onShowSummary) => {
  const content = useContent();
  const store = useLearnerStore();

  const createCard = termId => {
    const { learnerData, today } = store.getState();
    const { cardStates } = learnerData;
    return {
      term: content.getTerm(termId),
      isNew: !cardStates.has(termId),
      intervals: previewIntervals(
        getCardState(cardStates, termId, today),
        today,
      ),
    };
  };

  const { state, updateState, saveSession, quitConfirmation } = useSession(
    step,
    ({ learnerData, today }) => {
      const deck = buildDeck(step, learnerData, content, today);
      return {
        deck,
        cardIndex: 0,
        card: createCard(deck[0]),
        isFlipped: false,
      };
    },
    onShowSummary,
  );
  const { deck, card, cardIndex, isFlipped, responses } = state;

  const rateCard = rating =>
    updateState(() => {
      store.rateCard(card.term.id, rating);
      const ratings = [...responses, rating];
      const nextTermId = buildQueue(deck, ratings)[ratings.length];
      if (nextTermId === undefined) {
        const summary = saveSession(listDeckAnswers(deck, ratings, content));
        return { responses: ratings, summary, isClosed: true };
      }
      return {
        responses: ratings,
        cardIndex: ratings.length,
        card: createCard(nextTermId),
        isFlipped: false,
      };
    });

  return {
    ...card,
    cardIndex,
    cardCount: buildQueue(deck, responses).length,
    ratedCount: responses.length,
    isRepeat: cardIndex >= deck.length,
    isFlipped,
    flipCard: () => updateState(() => ({ isFlipped: true })),
    rateCard,
    quitConfirmation,
  };
};
