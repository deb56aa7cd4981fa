import {
  answerItems,
  expectLabel,
  expectText,
  press,
  queryControl,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { ALL_MODULE_IDS, buildLearner } from '../support/screenFixtures';

const openChallenge = (completedIds, profile) => {
  renderApp({ learner: buildLearner({ completedIds, profile }) });
  press('Expert Challenge');
};

test('the locked challenge shows the modules completed, and cannot start', () => {
  openChallenge(['alpha', 'beta']);

  expectText('2 of 3');
  expectText('Complete Gamma first');
  expect(queryControl('Start the challenge')).not.toBeOnTheScreen();
});

test('the intro shows the rules, and "Not attempted" before the first attempt', () => {
  openChallenge(ALL_MODULE_IDS);

  expectText('Not attempted');
  expectText('5 questions');
  expectText('20 XP per right answer');
});

test('a first score of 0% is shown as the best score', () => {
  openChallenge(ALL_MODULE_IDS);
  press('Start the challenge');
  answerItems(5, 0);

  press('Continue', 'Expert Challenge');

  expectText('Best score 0%');
});

test('a worse attempt keeps the best score', () => {
  openChallenge(ALL_MODULE_IDS, { expertBestPct: 80 });
  press('Start the challenge');
  answerItems(5, 3);

  press('Continue', 'Expert Challenge');

  expectText('Best score 80%');
});

test('a score of 80% earns the achievement', () => {
  openChallenge(ALL_MODULE_IDS);
  press('Start the challenge');

  answerItems(5, 4);

  expectLabel('+90 XP earned');
  expectText('Expert Challenge 80%+');
});
