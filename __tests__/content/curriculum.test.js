import { content as bundledContent } from '../../content';
import { createContentRepository } from '../../repositories/contentRepository';
import { isExpertChallengeOpen } from '../../services/achievements';
import { buildDeck, listDeckAnswers } from '../../services/flashcardDecks';
import { getTodayPlan } from '../../services/nextStep';
import { buildItems, listItemAnswers } from '../../services/questionItems';
import { createUuid } from '../../utils/uuid';
import { CURRENT_TIME, listUnlockedIds } from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  launchStore,
} from '../support/storeHarness';

const content = createContentRepository(bundledContent);

const rateDeck = (store, step) => {
  const { learnerData, today } = store.getState();
  const deck = buildDeck(step, learnerData, content, today);
  deck.forEach(termId => store.rateCard(termId, 'good'));
  return listDeckAnswers(
    deck,
    deck.map(() => 'good'),
    content,
  );
};

const answerItems = step => {
  const items = buildItems(step, content);
  return listItemAnswers(
    items,
    items.map(item => item.correctIndex),
  );
};

/** Plays `step` without a mistake, and returns its summary. */
const playStep = (store, step) =>
  store.finishSession({
    ...step,
    id: createUuid(),
    startedAt: CURRENT_TIME,
    answers: step.type === 'flash' ? rateDeck(store, step) : answerItems(step),
  });

const playSuggestedStep = store => {
  const { learnerData, today } = store.getState();
  return playStep(store, getTodayPlan(learnerData, content, today).step);
};

test('the suggested steps lead from the first module to a finished Expert Challenge', () => {
  const device = createDevice({ content });
  const store = launchStore(device);
  store.updateProfile({ onboarded: true });

  for (const { id: moduleId } of content.modules) {
    expect(isExpertChallengeOpen(getLearnerData(store), content)).toBe(false);
    expect(playSuggestedStep(store)).toMatchObject({
      type: 'flash',
      moduleId,
      xp: 30,
    });
    expect(playSuggestedStep(store)).toMatchObject({
      type: 'flash',
      moduleId,
      xp: 30,
    });
    expect(playSuggestedStep(store)).toMatchObject({
      type: 'quiz',
      moduleId,
      xp: 110,
      hasCompletedModule: true,
    });
    expect(playStep(store, { type: 'pairs', moduleId })).toMatchObject({
      total: 8,
      xp: 130,
    });
  }
  expect(playSuggestedStep(store)).toMatchObject({
    type: 'expert',
    total: 25,
    xp: 510,
  });

  const learnerData = getLearnerData(launchStore(device));
  expect(learnerData.profile).toMatchObject({
    totalXp: 13710,
    level: 12,
    expertBestPct: 100,
  });
  expect(learnerData.cardStates.size).toBe(content.termIds.length);
  expect(listUnlockedIds(learnerData)).toEqual([
    'first-lesson',
    'level-5',
    'unit-complete',
    'curriculum-complete',
    'expert-80',
  ]);
});
