import { screen } from '@testing-library/react-native';
import {
  answerItems,
  expectLabel,
  expectNoText,
  expectText,
  getShownItem,
  listLabels,
  press,
  selectCorrectOption,
  selectWrongOption,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import {
  ALL_MODULE_IDS,
  buildContent,
  buildLearner,
} from '../support/screenFixtures';
import { isInScrollView } from '../support/screenTree';

const SESSION_CASES = [
  {
    title: 'Quiz',
    labels: ['Alpha', 'Quiz'],
    counter: '1 / 10',
    optionCount: 4,
    xpText: '+10 XP',
  },
  {
    title: 'Confusable Pairs',
    labels: ['Alpha', 'Confusable Pairs'],
    counter: '1 / 8',
    optionCount: 2,
    xpText: '+15 XP',
  },
  {
    title: 'Expert Challenge',
    labels: ['Expert Challenge', 'Start the challenge'],
    counter: '1 / 5',
    optionCount: 4,
    xpText: '+20 XP',
  },
];

const listOptions = () =>
  listLabels(/^(Right option|Wrong option|Alpha \d)/).map(
    label => label.split(',')[0],
  );

describe.each(SESSION_CASES)(
  '$title',
  ({ labels, counter, optionCount, xpText }) => {
    beforeEach(() => {
      renderApp({ learner: buildLearner({ completedIds: ALL_MODULE_IDS }) });
      press(...labels);
    });

    test('an unanswered item has options, but no mark, explanation or Next', () => {
      expectText(counter);
      expect(listOptions()).toHaveLength(optionCount);
      expect(listLabels(/answer|^Next$/)).toEqual([]);
      expectNoText(getShownItem().explanation);
    });

    test('a right answer shows its mark, its XP and the explanation', () => {
      const { correctLabel, explanation } = selectCorrectOption();

      expect(listLabels(/answer/)).toEqual([`${correctLabel}, correct answer`]);
      expectText(xpText);
      expectText(explanation);
    });

    test('a wrong answer marks both options and shows the explanation, without XP', () => {
      const { correctLabel, wrongLabel, explanation } = selectWrongOption();

      expectText('Not quite');
      expectLabel(`${correctLabel}, correct answer`);
      expectLabel(`${wrongLabel}, your answer, wrong`);
      expectText(explanation);
      expectNoText(xpText);
    });

    test('the options keep their order after the answer', () => {
      const options = listOptions();

      selectWrongOption();

      expect(listOptions()).toEqual(options);
    });
  },
);

test('an answer cannot be changed', () => {
  renderApp();
  press('Alpha', 'Quiz');

  press('Wrong option A', 'Right option');

  expectText('Not quite');
  expectText('1 / 10');
});

test('the options are shuffled', () => {
  renderApp();
  press('Alpha', 'Quiz');
  const optionOrders = new Set();

  for (let index = 0; index < 9; index += 1) {
    optionOrders.add(listOptions().join());
    answerItems(1);
  }

  // Nine equal orders have a probability of 24 ** -8.
  expect(optionOrders.size).toBeGreaterThan(1);
});

test('long options and the explanation are untruncated, and scroll together', () => {
  const fixtureContent = buildContent();
  const longOption = 'A long option. '.repeat(15).trim();
  fixtureContent.moduleFiles[0].questions.forEach(
    question => (question.options[0] = longOption),
  );
  renderApp({ content: fixtureContent });
  press('Alpha', 'Quiz');

  const { explanation } = selectCorrectOption();

  for (const text of [longOption, explanation]) {
    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
    expect(isInScrollView(screen.getByText(text))).toBe(true);
  }
});

test.each([
  ['Quiz', 10],
  ['Confusable Pairs', 8],
])('a wrong answer in %s marks its term weak', (title, itemCount) => {
  renderApp();
  press('Alpha', title);

  const { termId } = answerItems(itemCount, itemCount - 1).at(-1);
  press('Continue');

  expect(listLabels(/, Weak$/)).toEqual([
    `${termId.replace('alpha-', 'Alpha ')}, Weak`,
  ]);
});

test('a session is saved at its last answer, before Next', () => {
  const app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  press('Beta', 'Quiz');

  answerItems(2);
  selectCorrectOption();

  expect(app.readStoredValue('sessionRecords')).toMatchObject([
    { type: 'quiz', moduleId: 'beta', correct: 3, total: 3, xp: 40 },
  ]);
});
