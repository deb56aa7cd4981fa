import {
  openGlossary,
  press,
  rateCards,
  searchGlossary,
  selectCorrectOption,
  selectWrongOption,
} from '../support/appDriver';
import { advanceTimers, getAnnouncements } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { buildLearner } from '../support/screenFixtures';

const getLastAnnouncement = () => getAnnouncements().at(-1);

test('a toast is announced', () => {
  renderApp();

  press('Beta');

  expect(getAnnouncements()).toEqual(['Complete Alpha first']);
});

test('each onboarding panel is announced', () => {
  renderApp({ learner: {} });

  press('Next', 'Next');

  expect(getAnnouncements()).toEqual([
    'Speak fluent ESG',
    'Free and private',
    'Pick a daily goal',
  ]);
});

test('a flip announces the definition, and a rating the next term', () => {
  renderApp();
  press('Alpha', 'Flashcards');

  rateCards('Good');

  expect(getAnnouncements()).toEqual([
    'Alpha 1',
    'Full name. Definition of Alpha 1.',
    'Alpha 2',
  ]);
});

test.each([
  ['Correct', selectCorrectOption],
  ['Not quite', selectWrongOption],
])(
  'the result "%s" is announced with the answer and the explanation',
  (verdict, selectOption) => {
    renderApp();
    press('Alpha', 'Quiz');

    const { prompt, explanation } = selectOption();

    expect(getAnnouncements()).toEqual([
      prompt,
      `${verdict}. The answer is: Right option. ${explanation}`,
    ]);
  },
);

test('the summary announces the outcome, the XP and the rewards', () => {
  renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  press('Beta', 'Flashcards');

  rateCards('Good', 3);

  expect(getLastAnnouncement()).toBe(
    'Lesson complete. You knew 3 of 3 cards. 16 XP earned. New achievement: First Lesson',
  );
});

test('a search announces its result count once, when typing pauses', () => {
  renderApp();
  openGlossary();

  searchGlossary('gamma 1');
  searchGlossary('gamma');
  advanceTimers(800);

  expect(getAnnouncements()).toEqual(['8 results']);
});
