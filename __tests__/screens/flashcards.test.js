import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
  rateCards,
} from '../support/appDriver';
import { getAnnouncements } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import {
  DUE,
  buildCard,
  buildCards,
  buildContent,
  buildLearner,
} from '../support/screenFixtures';
import { isInScrollView } from '../support/screenTree';

const RATING_PATTERN = /^(Again|Hard|Good)/;

/** Starts the flashcards of Beta, which has 3 terms. */
const startFlashcards = (cardStates = [], fixtureContent) => {
  const app = renderApp({
    content: fixtureContent,
    learner: buildLearner({ completedIds: ['alpha'], cardStates }),
  });
  press('Beta', 'Flashcards');
  return app;
};

test('a module of 12 terms gives 10 cards, the due one first', () => {
  renderApp({
    learner: buildLearner({ cardStates: [buildCard('alpha-12', DUE)] }),
  });

  press('Alpha', 'Flashcards');

  expectText('1 / 10');
  expectLabel('Alpha 12');
});

test('a module of 3 terms gives 3 cards', () => {
  startFlashcards();

  expectText('1 / 3');
});

test('the front has a tap hint and no rating buttons', () => {
  startFlashcards();

  expectText('Tap the card to turn it over');
  expect(listLabels(RATING_PATTERN)).toEqual([]);
});

test('only a term seen for the first time is marked as new', () => {
  startFlashcards([buildCard('beta-1', DUE)]);
  expectNoText('New term');

  rateCards('Good');

  expectText('New term');
});

test('an unflipped card gives the screen reader the term only', () => {
  startFlashcards();

  expect(getControl('Beta 1')).toHaveAccessibleName('Beta 1');
  expect(getAnnouncements()).toEqual(['Beta 1']);
  expect(
    screen.queryByText(/^Definition/, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('a tap on the card shows the definition and the example, and hides the front', () => {
  startFlashcards();

  press('Beta 1');

  expectText('Definition of Beta 1.');
  expectText('“Example 1.”');
  expectNoText('Tap the card to turn it over');
});

test('the next definition is not read by any render before its card is flipped', () => {
  const fixtureContent = buildContent();
  const getDefinition = jest.fn(() => 'Second definition.');
  Object.defineProperty(fixtureContent.moduleFiles[1].terms[1], 'definition', {
    get: getDefinition,
  });
  startFlashcards([], fixtureContent);

  rateCards('Good');
  expectLabel('Beta 2');
  expect(getDefinition).not.toHaveBeenCalled();

  press('Show definition');
  expectText('Second definition.');
});

test('a long definition scrolls, and the rating buttons stay outside the scroll view', () => {
  const fixtureContent = buildContent();
  const definition = 'A long definition. '.repeat(40).trim();
  fixtureContent.moduleFiles[1].terms[0].definition = definition;
  startFlashcards([], fixtureContent);

  press('Show definition');

  expect(screen.getByText(definition).props.numberOfLines).toBeUndefined();
  expect(isInScrollView(screen.getByText(definition))).toBe(true);
  expect(isInScrollView(getControl('Good'))).toBe(false);
});

test.each([
  ['a new card', [], ['Again, today', 'Hard, 1 day', 'Good, 1 day']],
  [
    'a due card',
    [buildCard('beta-1', DUE)],
    ['Again, today', 'Hard, 4 days', 'Good, 8 days'],
  ],
  ['extra practice', buildCards('beta', 3), ['Again, today', 'Hard', 'Good']],
])(
  'the rating buttons show the intervals of %s',
  (name, cardStates, labels) => {
    startFlashcards(cardStates);

    press('Show definition');

    expect(listLabels(RATING_PATTERN)).toEqual(labels);
  },
);

test('a rating stores the interval that its button showed', () => {
  const app = startFlashcards([buildCard('beta-1', DUE)]);

  rateCards('Good, 8 days');

  expect(app.readStoredValue('cardStates')).toMatchObject([
    { termId: 'beta-1', intervalDays: 8, dueDate: '2027-01-18' },
  ]);
});

test('a card rated Again returns at the end of the session', () => {
  startFlashcards();

  rateCards('Again');
  rateCards('Good', 2);

  expectText('4 / 4');
  expectLabel('Beta 1');
  expectText('One more try');
});

test('a card returns only once, and only its first rating counts', () => {
  startFlashcards();

  ['Again', 'Hard', 'Good', 'Again'].forEach(rating => rateCards(rating));

  expectLabel('+15 XP earned');
  expectLabel('67% Accuracy');
});

test('a rating re-renders no screen behind the session', () => {
  renderApp();
  press(
    'Progress',
    'Settings',
    'Path',
    'Alpha',
    'Flashcards',
    'Show definition',
  );
  // A re-render gives an element a new props object.
  const listProps = () =>
    [
      'Look up any term or acronym',
      'Level 1',
      'Reset progress',
      '0% mastered',
    ].map(
      label =>
        screen.getByLabelText(label, { includeHiddenElements: true }).props,
    );
  const previousProps = listProps();

  press('Good');

  expectText('2 / 10');
  expect(
    listProps().map((props, index) => props === previousProps[index]),
  ).toEqual([true, true, true, true]);
});
