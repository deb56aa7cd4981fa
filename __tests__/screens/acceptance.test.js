// The acceptance checks of the specification, on the bundled content.
import { screen } from '@testing-library/react-native';
import { content } from '../../content';
import { SEEDS } from '../../dev/seededLearners';
import {
  answerItems,
  enterText,
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
  queryControl,
  rateCards,
  selectCorrectOption,
  selectWrongOption,
} from '../support/appDriver';
import { setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import { buildLearner } from '../support/screenFixtures';

const renderWithBundledContent = learner => renderApp({ content, learner });

const finishFlashcards = () => {
  press('ESG basics', 'Flashcards');
  rateCards('Good', 10);
  press('Continue', 'Back');
};

test('acceptance 1: first launch opens only the first module, at streak 0 and level 1', () => {
  const app = renderWithBundledContent({});

  press('Next', 'Next', 'Casual', 'Start learning');

  expect(listLabels(/, (available|completed)$/)).toEqual([
    'ESG basics, available',
  ]);
  expectLabel('Sustainability concepts, locked');
  press('Progress');
  expectText('0 days');
  expectText('Level 1');
  expect(app.readStoredValue('profile').dailyGoalXp).toBe(20);
});

test('acceptance 2: a locked module shows a toast that names the first module', () => {
  renderWithBundledContent({});
  press('Skip');

  press('Sustainability concepts');

  expectText('Complete ESG basics first');
  expectLabel('Sustainability concepts, locked');
  expect(queryControl('Flashcards')).not.toBeOnTheScreen();
});

test('acceptance 3: a flipped card shows its definition, and returns after Again', () => {
  const app = renderWithBundledContent();
  const { definition } = content.moduleFiles[0].terms[0];
  press('ESG basics', 'Flashcards');
  expectNoText(definition);

  press('ESG');
  expectText(definition);
  press('Again');
  rateCards('Good', 9);

  expectLabel('ESG');
  expect(app.readStoredValue('cardStates')[0]).toMatchObject({
    termId: 'esg',
    dueDate: '2027-01-10',
  });
});

test('acceptance 4: a right answer shows the explanation before the Next button', () => {
  renderWithBundledContent();
  press('ESG basics', 'Quiz');
  expect(queryControl('Next')).not.toBeOnTheScreen();

  const { explanation } = selectCorrectOption();

  const texts = screen.getAllByText(/./).map(text => text.props.children);
  expectText('Correct');
  expect(texts.filter(text => [explanation, 'Next'].includes(text))).toEqual([
    explanation,
    'Next',
  ]);
});

test('acceptance 5: a wrong answer shows the explanation and highlights the correct option', () => {
  renderWithBundledContent();
  press('ESG basics', 'Quiz');

  const { explanation, correctLabel, wrongLabel } = selectWrongOption();

  expectText(explanation);
  expectLabel(`${wrongLabel}, your answer, wrong`);
  expect(getControl(`${correctLabel}, correct answer`)).toHaveStyle({
    borderColor: '#3F6F47',
  });
});

test('acceptance 6: 8 of 10 completes the module, opens the next and earns 90 XP', () => {
  renderWithBundledContent();
  press('ESG basics', 'Quiz');

  answerItems(10, 8);

  expectLabel('+90 XP earned');
  press('Continue', 'Back');
  expectLabel('ESG basics, completed');
  expectLabel('Sustainability concepts, available');
});

test('acceptance 7: sessions on two consecutive dates give a streak of 2', () => {
  const app = renderWithBundledContent();
  finishFlashcards();

  app.clock.advanceDays(1);
  setAppState('active');
  finishFlashcards();

  press('Progress');
  expectText('2 days');
});

test('acceptance 8: a skipped date resets the streak to 1 and keeps the longest at 2', () => {
  renderWithBundledContent(
    buildLearner({
      profile: {
        totalXp: 60,
        currentStreak: 2,
        longestStreak: 2,
        lastActiveDate: '2027-01-08',
      },
      dailyLogs: [
        buildDailyLog('2027-01-07', 30),
        buildDailyLog('2027-01-08', 30),
      ],
    }),
  );

  finishFlashcards();

  press('Progress');
  expectText('1 day');
  expectText('Streak · longest 2');
});

test('acceptance 9: 20 XP fills the ring of a 20 XP goal, also after a restart', () => {
  const app = renderWithBundledContent(
    buildLearner({ profile: { dailyGoalXp: 20 } }),
  );
  press('ESG basics', 'Quiz');
  answerItems(10, 1);

  press('Continue', 'Back', 'Progress');
  expect(getControl('Daily goal met, 20 of 20 XP')).toHaveAccessibilityValue({
    now: 100,
  });

  app.relaunchApp();
  press('Progress');
  expect(getControl('Daily goal met, 20 of 20 XP')).toHaveAccessibilityValue({
    now: 100,
  });
});

test('acceptance 10: the last module unlocks the Expert Challenge with 25 questions', () => {
  renderWithBundledContent(SEEDS['One module left'](content, TODAY));
  press('Expert Challenge, locked');
  expect(queryControl('Start the challenge')).not.toBeOnTheScreen();

  press('Back', content.moduleFiles.at(-1).module.title, 'Quiz');
  answerItems(10);
  press(
    'Continue',
    'Back',
    'Expert Challenge, available',
    'Start the challenge',
  );

  expectText('1 / 25');
});

describe('without a network', () => {
  const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalApis = Object.fromEntries(
    NETWORK_API_NAMES.map(name => [name, global[name]]),
  );

  afterEach(() => Object.assign(global, originalApis));

  test('acceptance 11: a session completes without fetch, XMLHttpRequest or WebSocket', () => {
    const networkApi = jest.fn();
    NETWORK_API_NAMES.forEach(name => (global[name] = networkApi));
    renderWithBundledContent();

    press('ESG basics', 'Confusable Pairs');
    answerItems(8);

    expectText('Pairs complete');
    expect(networkApi).not.toHaveBeenCalled();
  });
});

test('acceptance 12: a confirmed reset returns to onboarding with no progress', () => {
  const app = renderWithBundledContent(SEEDS['Mid-course'](content, TODAY));
  press('Settings', 'Reset progress');

  enterText('Type RESET to confirm', 'RESET');
  press('Reset');

  expectText('Speak fluent ESG');
  app.relaunchApp();
  press('Skip');
  expect(listLabels(/, (available|completed)$/)).toEqual([
    'ESG basics, available',
  ]);
  press('Progress');
  expectText('100 XP to level 2');
  expectText('Streak · longest 0');
  expect(listLabels(/, earned$/)).toEqual([]);
  expect(app.readStoredValue('sessionRecords')).toBeNull();
});
