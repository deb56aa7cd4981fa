import { answerItems, expectText, press } from '../support/appDriver';
import { advanceTimers } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { buildLearner } from '../support/screenFixtures';
import { listAnimatedStyles } from '../support/screenTree';

const listRotations = () =>
  listAnimatedStyles()
    .flatMap(style => style.transform ?? [])
    .flatMap(({ rotateY }) => (rotateY ? [parseFloat(rotateY)] : []));

test('the card rotates from its front to its back', () => {
  renderApp();
  press('Alpha', 'Flashcards');
  expect(listRotations()).toEqual([0, -180]);

  press('Show definition');
  advanceTimers(100);

  expect(listRotations()).toEqual([180, 0]);
});

test('Continue works while the rewards are still animating', () => {
  renderApp({
    learner: buildLearner({
      completedIds: ['alpha'],
      profile: { totalXp: 90 },
    }),
  });
  press('Beta', 'Quiz');
  answerItems(3);
  expect(listAnimatedStyles().some(({ opacity }) => opacity < 1)).toBe(true);

  press('Continue');

  expectText('Description of Beta.');
});
