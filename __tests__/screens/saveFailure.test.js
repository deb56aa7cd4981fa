import {
  answerItems,
  expectLabel,
  expectNoText,
  expectText,
  press,
} from '../support/appDriver';
import { getAnnouncements, setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { MASTERED, buildCards, buildLearner } from '../support/screenFixtures';

const TOAST_MESSAGE = "Progress couldn't be saved";

const finishQuizWithoutStorage = () => {
  const app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  press('Beta', 'Quiz');
  app.storage.failWritesAfter(0);
  answerItems(3);
  return app;
};

test('a failed save shows and announces the toast', () => {
  finishQuizWithoutStorage();

  expectText(TOAST_MESSAGE);
  expect(getAnnouncements()).toContain(TOAST_MESSAGE);
});

test('the screens keep the progress that could not be saved', () => {
  finishQuizWithoutStorage();

  press('Continue', 'Back');

  expectLabel('Beta, completed');
  expectLabel('40 of 50 XP today');
});

test.each([
  ['the next write', () => press('Continue', 'Back', 'Settings', 'Sound')],
  ['going to the background', () => setAppState('background')],
])('%s saves the pending session once', (name, triggerSave) => {
  const app = finishQuizWithoutStorage();
  app.storage.failWritesAfter(Infinity);

  triggerSave();
  app.relaunchApp();

  expectLabel('Beta, completed');
  expectLabel('40 of 50 XP today');
  expect(app.readStoredValue('sessionRecords')).toHaveLength(1);
});

test('a failed Add to my review shows the failure, not the confirmation', () => {
  const app = renderApp();
  press('Alpha', 'Alpha 1');
  app.storage.failWritesAfter(0);

  press('Add to my review');

  expectText(TOAST_MESSAGE);
  expectNoText('Added to your review');
});

test('a corrupt key loses only its own data', () => {
  const app = renderApp({
    learner: buildLearner({
      completedIds: ['alpha'],
      cardStates: buildCards('alpha', 12, MASTERED),
    }),
  });

  app.storage.corruptKey('cardStates');
  app.relaunchApp();

  press('Alpha, completed');
  expectLabel('0% mastered');
});
