import { buildItems, listItemAnswers } from '../services/questionItems';
import { useContent } from './useDependencies';
import { usePlaySound } from './usePlaySound';
import { useSession } from './useSession';

/** `step` is { type: 'quiz' | 'pairs' | 'expert', moduleId }. */
export const useQuestionSession = (step, onShowSummary) => {
  const content = useContent();
  const playSound = usePlaySound();
  const { state, updateState, saveSession, closeSession, quitConfirmation } =
    useSession(
      step,
      () => ({ items: buildItems(step, content), itemIndex: 0 }),
      onShowSummary,
    );
  const { items, itemIndex, responses } = state;
  const item = items[itemIndex];
  const isLastItem = itemIndex === items.length - 1;

  const selectOption = optionIndex =>
    updateState(() => {
      playSound(optionIndex === item.correctIndex ? 'correct' : 'wrong');
      const selectedIndexes = [...responses, optionIndex];
      return {
        responses: selectedIndexes,
        summary: isLastItem
          ? saveSession(listItemAnswers(items, selectedIndexes))
          : null,
      };
    });

  const showNextItem = () =>
    isLastItem
      ? closeSession()
      : updateState(() => ({ itemIndex: itemIndex + 1 }));

  return {
    item,
    itemIndex,
    itemCount: items.length,
    answeredCount: responses.length,
    selectedIndex: responses[itemIndex] ?? null,
    selectOption,
    showNextItem,
    quitConfirmation,
  };
};
