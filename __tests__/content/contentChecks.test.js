import { content } from '../../content';
import {
  CONTENT_CHECKS,
  calculateStrategyScore,
} from '../../scripts/content/contentChecks';

const FILE_PATH = 'content/modules/esg-basics.json';

const [firstFile] = content.moduleFiles;
const QUESTION_ID = firstFile.questions[1].id;
const PAIR_ID = firstFile.pairs[1].id;

/** A deep copy of the first two module files, the manifest and the expert questions. */
const copyContent = () =>
  JSON.parse(
    JSON.stringify({
      ...content,
      moduleFiles: content.moduleFiles.slice(0, 2),
    }),
  );

const expectViolation = (messages, filePath, id) =>
  expect(messages).toContainEqual(
    expect.stringContaining(`${filePath}: ${id}: `),
  );

const findTerm = ({ terms }, id) => terms.find(term => term.id === id);

const setField = (record, field, value) => {
  record[field] = value;
};

const setCorrectOptions = (questions, text) =>
  questions.forEach(({ options, correctIndex }) =>
    setField(options, correctIndex, text),
  );

test.each([
  [
    'checkSchemas',
    'a missing example',
    'csr',
    file => delete findTerm(file, 'csr').example,
  ],
  [
    'checkSchemas',
    'an unknown field',
    'csr',
    file => setField(findTerm(file, 'csr'), 'note', 'Text'),
  ],
  [
    'checkSchemas',
    'correctIndex 4',
    QUESTION_ID,
    file => setField(file.questions[1], 'correctIndex', 4),
  ],
  [
    'checkSchemas',
    'three options',
    QUESTION_ID,
    file => file.questions[1].options.pop(),
  ],
  [
    'checkUniqueIds',
    'a repeated term id',
    'esg',
    file => setField(findTerm(file, 'csr'), 'id', 'esg'),
  ],
  [
    'checkUniqueNames',
    "an alias that is another term's name",
    'csr',
    file => findTerm(file, 'csr').aliases.push('esg'),
  ],
  [
    'checkUniqueTexts',
    'a repeated prompt',
    QUESTION_ID,
    ({ questions }) => setField(questions[1], 'prompt', questions[0].prompt),
  ],
  [
    'checkUniqueTexts',
    'a repeated explanation',
    PAIR_ID,
    ({ pairs }) => setField(pairs[1], 'explanation', pairs[0].explanation),
  ],
  [
    'checkReferences',
    'an unknown unitId',
    'esg-basics',
    file => setField(file.module, 'unitId', 'unknown'),
  ],
  [
    'checkReferences',
    'an incomplete termIds',
    'esg-basics',
    file => file.module.termIds.pop(),
  ],
  [
    'checkReferences',
    'a wrong moduleId',
    'csr',
    file => setField(findTerm(file, 'csr'), 'moduleId', 'csrd'),
  ],
  [
    'checkReferences',
    'an unknown termId',
    QUESTION_ID,
    file => setField(file.questions[1], 'termId', 'unknown'),
  ],
  [
    'checkIcons',
    'an unknown icon',
    'esg-basics',
    file => setField(file.module, 'icon', 'unknown-icon'),
  ],
  [
    'checkTermCoverage',
    'a term without a question',
    'csr',
    file =>
      setField(
        file,
        'questions',
        file.questions.filter(({ termId }) => termId !== 'csr'),
      ),
  ],
  [
    'checkDefinitions',
    'a definition with the plural of its term',
    'carbon-footprint',
    file =>
      setField(
        findTerm(file, 'carbon-footprint'),
        'definition',
        'One of many carbon-footprints.',
      ),
  ],
  [
    'checkOptions',
    'options that differ in letter case only',
    QUESTION_ID,
    file => setField(file.questions[1], 'options', ['A', 'a', 'B', 'C']),
  ],
  [
    'checkPairs',
    'three pairs',
    'esg-basics',
    file => file.module.pairIds.splice(3),
  ],
  [
    'checkPairs',
    'a term of a later module',
    PAIR_ID,
    file => setField(file.pairs[1], 'termBId', 'degrowth'),
  ],
  [
    'checkPairs',
    'a reversed duplicate',
    PAIR_ID,
    ({ pairs }) =>
      Object.assign(pairs[1], {
        termAId: pairs[0].termBId,
        termBId: pairs[0].termAId,
      }),
  ],
  [
    'checkOptionLengths',
    'correct options that are always longest',
    'questions',
    file => setCorrectOptions(file.questions, 'x'.repeat(500)),
  ],
  [
    'checkOptionLengths',
    'correct options that are always shortest',
    'questions',
    file => setCorrectOptions(file.questions, 'x'),
  ],
])(
  '%s reports %s with its file and the id %s',
  (checkName, _, id, injectFault) => {
    const faultyContent = copyContent();

    injectFault(faultyContent.moduleFiles[0]);

    expectViolation(CONTENT_CHECKS[checkName](faultyContent), FILE_PATH, id);
  },
);

test('checkOptions reports an expert question with the expert file', () => {
  const faultyContent = copyContent();
  const [question] = faultyContent.expertQuestions;
  question.options[1] = question.options[0];

  expectViolation(
    CONTENT_CHECKS.checkOptions(faultyContent),
    'content/expert.json',
    question.id,
  );
});

test('checkSchemas reports a null record instead of throwing', () => {
  const faultyContent = copyContent();
  faultyContent.moduleFiles[0].terms[0] = null;

  expect(CONTENT_CHECKS.checkSchemas(faultyContent)).toEqual([
    expect.stringContaining(FILE_PATH),
  ]);
});

test('calculateStrategyScore shares a tie between the tied options', () => {
  const questions = [
    { options: ['aaa', 'bbb', 'c', 'dd'], correctIndex: 0 },
    { options: ['aaa', 'bb', 'c', 'dd'], correctIndex: 2 },
  ];

  expect(calculateStrategyScore(questions, Math.max)).toBe(0.25);
  expect(calculateStrategyScore(questions, Math.min)).toBe(0.5);
});
