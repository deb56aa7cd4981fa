import { buildItems, listItemAnswers } from '../../services/questionItems';
import { buildContent } from '../support/buildContent';

const content = buildContent();

// lodash-es/shuffle takes no seed. Over 100 sessions, the probability that a
// variety assertion fails by chance is below 1e-10.
const buildSessions = (type, moduleId) =>
  Array.from({ length: 100 }, () => buildItems({ type, moduleId }, content));

const listDistinct = (values, getValue) => [...new Set(values.map(getValue))];

const listDistinctCounts = (sessions, field) =>
  listDistinct(
    sessions,
    items => listDistinct(items, item => item[field]).length,
  );

describe('a quiz', () => {
  const sessions = buildSessions('quiz', 'alpha');

  test('has 10 questions', () => {
    expect(listDistinct(sessions, items => items.length)).toEqual([10]);
  });

  test('covers 10 different terms', () => {
    expect(listDistinctCounts(sessions, 'termId')).toEqual([10]);
  });

  test('on 4 terms still has 10 different questions', () => {
    expect(
      listDistinctCounts(buildSessions('quiz', 'gamma'), 'prompt'),
    ).toEqual([10]);
  });

  test('on 4 terms covers all 4', () => {
    expect(
      listDistinctCounts(buildSessions('quiz', 'gamma'), 'termId'),
    ).toEqual([4]);
  });

  test('samples from all 36 questions of the module', () => {
    expect(listDistinct(sessions.flat(), item => item.prompt)).toHaveLength(36);
  });

  test('puts the correct option at every index', () => {
    expect(
      listDistinct(sessions.flat(), item => item.correctIndex).sort(),
    ).toEqual([0, 1, 2, 3]);
  });

  test('keeps the correct option and the explanation with their prompt', () => {
    for (const {
      prompt,
      options,
      correctIndex,
      explanation,
    } of sessions.flat()) {
      expect(options[correctIndex]).toBe(prompt.replace('Prompt', 'Answer'));
      expect(explanation).toBe(prompt.replace('Prompt', 'Explanation'));
    }
  });
});

describe('a pairs session', () => {
  const fourPairSessions = buildSessions('pairs', 'alpha');

  test('on 9 pairs uses 8 different pairs', () => {
    expect(
      listDistinctCounts(buildSessions('pairs', 'beta'), 'explanation'),
    ).toEqual([8]);
  });

  test('on 4 pairs uses both directions of each', () => {
    expect(
      listDistinct(
        fourPairSessions,
        items =>
          listDistinct(items, item => item.explanation + item.termId).length,
      ),
    ).toEqual([8]);
  });

  test('never shows a pair back to back', () => {
    const repeatedItems = fourPairSessions.flatMap(items =>
      items.filter(
        (item, index) => item.explanation === items[index - 1]?.explanation,
      ),
    );

    expect(repeatedItems).toEqual([]);
  });

  test('gives a definition and two terms, of which the defined one is correct', () => {
    for (const {
      termId,
      prompt,
      options,
      correctIndex,
    } of fourPairSessions.flat()) {
      expect(prompt).toBe(`Definition ${termId}`);
      expect(options).toHaveLength(2);
      expect(options[correctIndex]).toBe(`Term ${termId}`);
    }
  });

  test('puts the correct option of the first item at both indexes', () => {
    expect(
      listDistinct(fourPairSessions, items => items[0].correctIndex).sort(),
    ).toEqual([0, 1]);
  });
});

test('the Expert Challenge has 25 different questions', () => {
  expect(
    listDistinctCounts(buildSessions('expert', 'expert'), 'prompt'),
  ).toEqual([25]);
});

test('a wrong answer carries the correct option and the explanation', () => {
  const item = {
    termId: 'esg',
    prompt: 'Which?',
    options: ['CSR', 'ESG'],
    correctIndex: 1,
    explanation: 'Because.',
  };

  expect(listItemAnswers([item], [0])).toEqual([
    {
      termId: 'esg',
      isCorrect: false,
      prompt: 'Which?',
      correctAnswer: 'ESG',
      explanation: 'Because.',
    },
  ]);
});
