/**
 * Reanimated reads this global, which its native side sets, once at import.
 *
 * @jest-environment-options {"_REANIMATED_IS_REDUCED_MOTION": true}
 */
import {
  answerItems,
  expectText,
  press,
  pressWithoutDelay,
} from '../support/appDriver';
import { advanceTimers } from '../support/appSystem';
import { finishTransition, renderApp } from '../support/renderApp';
import { buildLearner } from '../support/screenFixtures';
import { listAnimatedStyles, listStackScreens } from '../support/screenTree';

const STATIC_TRANSFORMS = [
  { translateX: 0 },
  { translateY: 0 },
  { scale: 1 },
  { rotate: '0deg' },
];

const expectFadeWithoutMovement = () => {
  const styles = listAnimatedStyles();
  expect(styles.some(({ opacity }) => opacity > 0 && opacity < 1)).toBe(true);
  for (const transform of styles.flatMap(style => style.transform ?? [])) {
    expect(STATIC_TRANSFORMS).toContainEqual(transform);
  }
};

test('the card flip fades', () => {
  renderApp();
  press('Alpha', 'Flashcards');
  finishTransition();

  pressWithoutDelay('Show definition');
  advanceTimers(100);

  expectFadeWithoutMovement();
});

test('the feedback panel fades', () => {
  renderApp();
  press('Alpha', 'Quiz');

  pressWithoutDelay('Right option');
  advanceTimers(100);

  expectFadeWithoutMovement();
});

test('the level-up and achievement cards fade', () => {
  renderApp({
    learner: buildLearner({
      completedIds: ['alpha'],
      profile: { totalXp: 90 },
    }),
  });
  press('Beta', 'Quiz');

  answerItems(3);
  advanceTimers(150);

  expectText('Level up');
  expectFadeWithoutMovement();
});

test('screens fade', () => {
  renderApp();

  press('Alpha');

  expect(listStackScreens().at(-1).props.stackAnimation).toBe('fade');
});
