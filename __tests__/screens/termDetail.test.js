import {
  expectLabel,
  expectText,
  openGlossary,
  press,
  queryControl,
  searchGlossary,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import {
  MASTERED,
  buildCard,
  buildContent,
  buildLearner,
} from '../support/screenFixtures';

/** Opens Gamma 1, a term of a locked module unless `learnerFields` opens it. */
const openTerm = learnerFields => {
  const fixtureContent = buildContent();
  fixtureContent.moduleFiles[2].terms[0].aliases = ['G1', 'G one'];
  const app = renderApp({
    content: fixtureContent,
    learner: buildLearner(learnerFields),
  });
  openGlossary();
  searchGlossary('G1');
  press('Gamma 1');
  return app;
};

test('a term shows its definition, example, aliases, source and date', () => {
  openTerm();

  [
    'Full name',
    'Definition of Gamma 1.',
    '“Example 1.”',
    'Also: G1, G one',
    'Source: Directive 1',
    'As of December 2026',
  ].forEach(expectText);
});

test('a studied term shows its strength and next review', () => {
  openTerm({ cardStates: [buildCard('gamma-1')] });

  expectText('Learning');
  expectText('Next review in 2 days');
});

test('a confused term shows the difference, and opens its own detail', () => {
  openTerm();

  press('Gamma 2, Difference in pair 1.');
  expectText('Definition of Gamma 2.');

  press('Back');
  expectText('Definition of Gamma 1.');
});

test('the link to a locked module shows the lock toast', () => {
  openTerm();

  press('Gamma, Unit 2 · Locked');

  expectText('Complete Alpha first');
  expectText('Definition of Gamma 1.');
});

test('the link to an open module shows Module Detail', () => {
  openTerm({ completedIds: ['alpha', 'beta'] });

  press('Gamma');

  expectText('Description of Gamma.');
});

test('Add to my review makes a scheduled term due today', () => {
  openTerm({ cardStates: [buildCard('gamma-1', MASTERED)] });

  press('Add to my review');

  expectText('Due for review today');
  expect(queryControl('Add to my review')).not.toBeOnTheScreen();
});

test('an added term of a locked module is in the review', () => {
  openTerm();

  press('Add to my review', 'Back', 'Back', 'Review, 1 for today');

  expectLabel('Gamma 1');
});
