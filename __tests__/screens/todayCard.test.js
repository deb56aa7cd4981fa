import {
  expectLabel,
  expectText,
  listLabels,
  press,
  rateCards,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import {
  ALL_MODULE_IDS,
  DUE,
  buildCards,
  buildLearner,
} from '../support/screenFixtures';

const renderBacklog = (dueCount = 12) =>
  renderApp({
    learner: buildLearner({
      completedIds: ['alpha'],
      cardStates: buildCards('alpha', 12).map((card, index) =>
        index < dueCount ? { ...card, ...DUE } : card,
      ),
    }),
  });

test("one tap starts a new learner's first flashcards", () => {
  renderApp();
  expectText("Today's lesson");

  press('Start, Flashcards · Alpha');

  expectLabel('Alpha 1');
});

test('the card leads with the quiz once every term was seen', () => {
  renderApp({ learner: buildLearner({ cardStates: buildCards('alpha', 12) }) });

  press('Start, Quiz · Alpha');

  expect(listLabels(/^(Right|Wrong) option/)).toHaveLength(4);
});

test('12 due cards lead with a review of 10, and the next step is second', () => {
  renderBacklog();
  expectText("Today's review");
  expectLabel('Next, Flashcards · Beta, Start');

  press('Review, 10 for today');

  expectText('1 / 10');
});

test('9 due cards lead with the next step, and the review is second', () => {
  renderBacklog(9);
  expectText("Today's lesson");

  press('Review, 9 for today');

  expectText('1 / 9');
});

test('a finished review reads "Done for today", with more on request', () => {
  renderBacklog();
  press('Review');
  rateCards('Good', 10);

  press('Continue');
  expectText("Today's lesson");

  press('Review, Done for today, More');
  expectText('1 / 2');
});

test('with every module complete, the card leads with the Expert Challenge', () => {
  renderApp({ learner: buildLearner({ completedIds: ALL_MODULE_IDS }) });

  press('Start, Expert Challenge');

  expectText(/^What is Expert \d\?$/);
});

test('with nothing left to do, the card reads "Done for today" and has no action', () => {
  renderApp({
    learner: buildLearner({
      completedIds: ALL_MODULE_IDS,
      profile: { expertBestPct: 80 },
      cardStates: [
        ...buildCards('alpha', 12),
        ...buildCards('beta', 3),
        ...buildCards('gamma', 8),
      ],
    }),
  });

  expectText('Done for today');
  expect(listLabels(/^(Start|Review|More)/)).toEqual([]);
});
