import { Platform } from 'react-native';
import { content } from '../../content';
import {
  answerItems,
  expectLabel,
  expectNoText,
  expectText,
  goBackBySystem,
  listLabels,
  press,
  rateCards,
  selectCorrectOption,
} from '../support/appDriver';
import { setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import {
  DUE,
  MASTERED,
  buildCard,
  buildLearner,
} from '../support/screenFixtures';

const DIALOG_TITLE = 'Quit this lesson?';

/** Starts a session of Beta, which has 3 terms. */
const startSession = title => {
  const app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  press('Beta', title);
  return app;
};

describe.each([
  ['the close button', () => press('Close')],
  [
    Platform.select({ android: 'the back key', ios: 'the back swipe' }),
    goBackBySystem,
  ],
])('%s', (name, requestQuit) => {
  test('leaves at once when nothing was answered', () => {
    startSession('Quiz');

    requestQuit();

    expectText('Description of Beta.');
  });

  test('asks first after an answer, and Keep going resumes the question', () => {
    startSession('Quiz');
    const { explanation } = selectCorrectOption();

    requestQuit();
    expectText(DIALOG_TITLE);
    press('Keep going');

    expectNoText(DIALOG_TITLE);
    expectText(explanation);
  });

  test('asks first after a rating, and Quit leads to Module Detail', () => {
    startSession('Flashcards');
    rateCards('Good');

    requestQuit();
    expectText('Your card ratings are kept. The XP from this lesson is lost.');
    press('Quit');

    expectText('Description of Beta.');
  });

  test('shows the summary after the last answer', () => {
    startSession('Quiz');
    answerItems(2);
    selectCorrectOption();

    requestQuit();

    expectText('Module complete');
  });
});

test('quitting flashcards keeps the ratings, but no XP or record', () => {
  const app = startSession('Flashcards');
  rateCards('Good');

  press('Close', 'Quit');

  expectLabel('Beta 1, Learning');
  expect(app.readStoredValue('profile').totalXp).toBe(0);
  expect(app.readStoredValue('sessionRecords')).toBeNull();
});

test('quitting a quiz keeps no weak term, XP or record', () => {
  const app = startSession('Quiz');
  answerItems(2, 1);

  press('Close', 'Quit');

  expect(listLabels(/^Beta \d, /)).toEqual([
    'Beta 1, New',
    'Beta 2, New',
    'Beta 3, New',
  ]);
  expect(app.readStoredValue('profile').totalXp).toBe(0);
  expect(app.readStoredValue('sessionRecords')).toBeNull();
});

test('going back from the confirmation resumes the session', () => {
  startSession('Quiz');
  answerItems(1);
  press('Close');

  goBackBySystem();

  expectNoText(DIALOG_TITLE);
  expectText('2 / 3');
});

test('going to the background does not quit', () => {
  startSession('Quiz');
  answerItems(1);

  setAppState('background');
  setAppState('active');
  answerItems(2);

  expectLabel('+40 XP earned');
});

test('a rating that masters the 100th term earns the achievement on quitting', () => {
  const cardStates = content.moduleFiles
    .slice(1)
    .flatMap(file => file.module.termIds)
    .slice(0, 99)
    .map(termId => buildCard(termId, MASTERED));
  renderApp({
    content,
    learner: buildLearner({
      cardStates: [...cardStates, buildCard('esg', DUE)],
    }),
  });
  press('ESG basics', 'Flashcards');
  rateCards('Good');

  press('Close', 'Quit');

  expectText('New achievement: 100 Terms Mastered');
});
