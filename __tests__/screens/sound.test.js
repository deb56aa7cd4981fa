import { answerItems, expectText, press } from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { buildLearner } from '../support/screenFixtures';

const finishQuiz = profile => {
  const app = renderApp({
    learner: buildLearner({ completedIds: ['alpha'], profile }),
  });
  press('Beta', 'Quiz');
  answerItems(3, 2);
  return app.soundPlayer.playedClips;
};

test('each answer plays its clip, and the summary plays "finished"', () => {
  expect(finishQuiz()).toEqual(['correct', 'correct', 'wrong', 'finished']);
});

test('a summary with a level-up plays "level_up"', () => {
  expect(finishQuiz({ totalXp: 90 })).toEqual([
    'correct',
    'correct',
    'wrong',
    'level_up',
  ]);
});

test('with Sound off, a session plays nothing', () => {
  expect(finishQuiz({ sound: false })).toEqual([]);
});

test('the Sound switch applies without a restart', () => {
  const app = renderApp();

  press('Settings', 'Sound', 'Path', 'Alpha', 'Quiz', 'Right option');

  expectText('Correct');
  expect(app.soundPlayer.playedClips).toEqual([]);
});
