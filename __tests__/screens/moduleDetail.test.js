import {
  expectLabel,
  expectText,
  getControl,
  listLabels,
  press,
  queryControl,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import {
  MASTERED,
  WEAK,
  buildCard,
  buildCards,
  buildLearner,
} from '../support/screenFixtures';

const openModule = (title, learnerFields) => {
  renderApp({ learner: buildLearner(learnerFields) });
  press(title);
};

test('a new module shows its term count and 0% mastery, with Flashcards up next', () => {
  openModule('Alpha');

  expectText('12 terms');
  expectLabel('0% mastered');
  expect(listLabels(/Up next$/)).toEqual(['Flashcards, 12 new, Up next']);
});

test('a new module tells an informed learner to go straight to the quiz', () => {
  openModule('Alpha');

  expect(getControl('Quiz')).toHaveTextContent(/Go straight here/);
});

test('a module in progress shows its mastery and the strength of each term', () => {
  openModule('Alpha', {
    cardStates: [
      buildCard('alpha-1', MASTERED),
      buildCard('alpha-2', { ...MASTERED, ...WEAK }),
      buildCard('alpha-3', WEAK),
      buildCard('alpha-4'),
    ],
  });

  expectLabel('17% mastered');
  expect(listLabels(/^Alpha [1-5],/)).toEqual([
    'Alpha 1, Mastered',
    'Alpha 2, Mastered, missed recently',
    'Alpha 3, Weak',
    'Alpha 4, Learning',
    'Alpha 5, New',
  ]);
});

test.each([
  ['Quiz', []],
  ['Confusable Pairs', ['alpha']],
])(
  'with every term seen, %s is up next when completedIds is %j',
  (title, completedIds) => {
    openModule('Alpha', { completedIds, cardStates: buildCards('alpha', 12) });

    expect(getControl(title)).toHaveTextContent(/Up next/);
    expect(listLabels(/Up next$/)).toHaveLength(1);
  },
);

test('a module without pairs has no pairs button', () => {
  openModule('Beta', { completedIds: ['alpha'] });

  expectText('3 terms');
  expect(queryControl('Confusable Pairs')).not.toBeOnTheScreen();
});

test('an incomplete module has no link to the next module', () => {
  openModule('Alpha');

  expect(queryControl('Next module')).not.toBeOnTheScreen();
});

test('a completed module shows its best score', () => {
  openModule('Alpha', { completedIds: ['alpha'] });

  expectText('12 terms · Best quiz 90% · Completed');
});

test('a completed module links to the next one, and Back then leads to the Path', () => {
  openModule('Alpha', { completedIds: ['alpha'] });

  press('Next module');
  expectText('Description of Beta.');

  press('Back');
  expectLabel('Beta, available');
});

test('a term row opens the term detail', () => {
  openModule('Alpha');

  press('Alpha 2');

  expectText('Definition of Alpha 2.');
});
