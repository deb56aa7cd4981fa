import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { content } from '../../content';
import {
  expectLabel,
  expectText,
  getControl,
  listLabels,
  openGlossary,
  press,
  searchGlossary,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import {
  MASTERED,
  WEAK,
  buildCard,
  buildContent,
  buildLearner,
} from '../support/screenFixtures';
import { findScrollView } from '../support/screenTree';

const listTerms = () => listLabels(/, (New|Learning|Weak|Mastered)$/);

const buildGlossaryContent = () => {
  const fixtureContent = buildContent();
  const [alphaFile, , gammaFile] = fixtureContent.moduleFiles;
  alphaFile.terms[0].term = 'Zero waste';
  gammaFile.terms[0].term = 'Additionality';
  return fixtureContent;
};

const renderGlossary = (cardStates = []) => {
  renderApp({
    content: buildGlossaryContent(),
    learner: buildLearner({ cardStates }),
  });
  openGlossary();
};

test('the search field has the focus when the glossary opens from the Path', () => {
  renderGlossary();

  expect(getControl('Search the glossary').props.autoFocus).toBe(true);
});

test('the list starts at A, with terms of locked modules too', () => {
  renderGlossary();

  expect(screen.getByRole('header', { name: 'A' })).toBeOnTheScreen();
  expect(listTerms().slice(0, 2)).toEqual([
    'Additionality, New',
    'Alpha 10, New',
  ]);
});

test('typing shows the matching terms, and Clear search restores the list', () => {
  renderGlossary();

  searchGlossary('zero');
  expect(listTerms()).toEqual(['Zero waste, New']);

  press('Clear search');
  expectLabel('Additionality, New');
});

test.each(['qqqq', '(*[\\', '🌱'])(
  'the query %s shows a helpful empty state',
  query => {
    renderGlossary();

    searchGlossary(query);

    expectText('No term found');
  },
);

test('with the keyboard open, the first tap reaches a result and dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderGlossary();
  searchGlossary('zero');
  expect(
    findScrollView(getControl('Zero waste')).props.keyboardShouldPersistTaps,
  ).toBe('handled');

  press('Zero waste');

  expect(dismissKeyboard).toHaveBeenCalled();
  dismissKeyboard.mockRestore();
});

test('Back from a term keeps the search', () => {
  renderGlossary();
  searchGlossary('zero');

  press('Zero waste', 'Back');

  expect(getControl('Search the glossary')).toHaveDisplayValue('zero');
});

test.each([
  ['Weak', 'Beta 1, Weak'],
  ['Learning', 'Beta 2, Learning'],
  ['Mastered', 'Beta 3, Mastered'],
])('the %s filter lists only its terms', (filter, label) => {
  renderGlossary([
    buildCard('beta-1', WEAK),
    buildCard('beta-2'),
    buildCard('beta-3', MASTERED),
  ]);

  press(filter);

  expect(listTerms()).toEqual([label]);
});

test.each([
  ['Weak', 'No weak terms'],
  ['Learning', 'Nothing in progress'],
  ['Mastered', 'Nothing mastered yet'],
])('an empty %s filter says so', (filter, title) => {
  renderGlossary();

  press(filter);

  expectText(title);
});

test('Show all reveals the results that a filter hides', () => {
  renderGlossary();
  press('Mastered');
  searchGlossary('zero');
  expectText('Your search finds 1 other term.');

  press('Show all');

  expect(listTerms()).toEqual(['Zero waste, New']);
});

test('an alias finds its term in the bundled content', () => {
  renderApp({ content });
  openGlossary();

  searchGlossary('CS3D');

  expectLabel('CSDDD, New');
});
