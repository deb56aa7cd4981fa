// An item is { termId, prompt, options, correctIndex, explanation }.
import groupBy from 'lodash-es/groupBy';
import shuffle from 'lodash-es/shuffle';
import zip from 'lodash-es/zip';

const QUIZ_SIZE = 10;
const PAIRS_SIZE = 8;

const createItem = ({ termId, prompt, options, correctIndex, explanation }) => {
  const shuffledOptions = shuffle(options);
  return {
    termId,
    prompt,
    options: shuffledOptions,
    correctIndex: shuffledOptions.indexOf(options[correctIndex]),
    explanation,
  };
};

/** Takes one question of every term before a second question of any. */
const buildQuizItems = (content, moduleId) => {
  const questionsByTerm = groupBy(
    shuffle(content.getQuestions(moduleId)),
    'termId',
  );
  return zip(...shuffle(Object.values(questionsByTerm)))
    .flat()
    .filter(Boolean)
    .slice(0, QUIZ_SIZE)
    .map(createItem);
};

/**
 * Takes one direction of every pair, then the other direction in the same
 * order, which keeps the two items of a pair apart.
 */
const buildPairItems = (content, moduleId) => {
  const pairs = shuffle(content.getPairs(moduleId)).map(pair => ({
    explanation: pair.explanation,
    terms: shuffle([pair.termAId, pair.termBId]).map(content.getTerm),
  }));
  return [0, 1]
    .flatMap(correctIndex =>
      pairs.map(({ terms, explanation }) => ({
        termId: terms[correctIndex].id,
        prompt: terms[correctIndex].definition,
        options: terms.map(({ term }) => term),
        correctIndex,
        explanation,
      })),
    )
    .slice(0, PAIRS_SIZE)
    .map(createItem);
};

const buildExpertItems = content =>
  shuffle(content.expertQuestions).map(createItem);

const ITEM_BUILDERS = {
  quiz: buildQuizItems,
  pairs: buildPairItems,
  expert: buildExpertItems,
};

export const buildItems = ({ type, moduleId }, content) =>
  ITEM_BUILDERS[type](content, moduleId);

export const listItemAnswers = (items, selectedIndexes) =>
  items.map((item, index) => ({
    termId: item.termId,
    isCorrect: selectedIndexes[index] === item.correctIndex,
    prompt: item.prompt,
    correctAnswer: item.options[item.correctIndex],
    explanation: item.explanation,
  }));
