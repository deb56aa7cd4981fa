// Each check takes the content and returns one message per violation.
// Every message starts with the file path and the record id.
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const v = require('valibot');
const {
  ExpertFileSchema,
  ManifestSchema,
  ModuleFileSchema,
} = require('./contentSchemas');

const EXPERT_FILE_PATH = 'content/expert.json';
const MIN_PAIR_COUNT = 4;
const MAX_BANK_STRATEGY_SCORE = 0.32;
const MAX_FILE_STRATEGY_SCORE = 0.5;

const getFilePath = ({ module }) => `content/modules/${module.id}.json`;

const formatMessage = (record, text) =>
  `${record.filePath}: ${record.id}: ${text}`;

const listRecords = (content, field) =>
  content.moduleFiles.flatMap(file =>
    [file[field]]
      .flat()
      .map(record => ({ ...record, file, filePath: getFilePath(file) })),
  );

const listQuestions = content => [
  ...listRecords(content, 'questions'),
  ...content.expertQuestions.map(question => ({
    ...question,
    filePath: EXPERT_FILE_PATH,
  })),
];

const listNames = term =>
  [term.term, term.fullName, ...term.aliases].filter(Boolean);

const splitWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const findDuplicates = (records, label, listValues) => {
  const firstRecordByKey = new Map();
  return records.flatMap(record =>
    listValues(record).flatMap(value => {
      const key = splitWords(value).join('');
      const firstRecord = firstRecordByKey.get(key);
      if (!firstRecord) {
        firstRecordByKey.set(key, record);
        return [];
      }
      const location = `${firstRecord.id} in ${firstRecord.filePath}`;
      return formatMessage(record, `${label} "${value}" repeats ${location}`);
    }),
  );
};

const checkSchemas = content =>
  [
    ['content/manifest.json', ManifestSchema, content.manifest],
    [EXPERT_FILE_PATH, ExpertFileSchema, content.expertQuestions],
    ...content.moduleFiles.map(file => [
      getFilePath(file),
      ModuleFileSchema,
      file,
    ]),
  ].flatMap(([filePath, schema, value]) =>
    (v.safeParse(schema, value).issues ?? []).map(issue => {
      const id = issue.path?.findLast(item => item.input.id)?.input.id;
      const text = `${v.getDotPath(issue) ?? 'file'}: ${issue.message}`;
      return formatMessage({ filePath, id: id ?? 'root' }, text);
    }),
  );

const checkUniqueIds = content =>
  [
    listRecords(content, 'module'),
    listRecords(content, 'terms'),
    listRecords(content, 'pairs'),
    listQuestions(content),
  ].flatMap(records => findDuplicates(records, 'id', record => [record.id]));

const checkUniqueNames = content =>
  findDuplicates(listRecords(content, 'terms'), 'name', listNames);

const checkUniqueTexts = content => {
  const questions = listQuestions(content);
  return [
    ...findDuplicates(questions, 'prompt', ({ prompt }) => [prompt]),
    ...findDuplicates(
      [...questions, ...listRecords(content, 'pairs')],
      'explanation',
      ({ explanation }) => [explanation],
    ),
  ];
};

const findViolations = (records, isValid, text) =>
  records
    .filter(record => !isValid(record))
    .map(record => formatMessage(record, text));

const joinIds = records => records.map(record => record.id).join();

const checkReferences = content => {
  const modules = listRecords(content, 'module');
  const questions = listRecords(content, 'questions');
  return [
    ...findViolations(
      modules,
      ({ unitId }) => content.manifest.units.some(unit => unit.id === unitId),
      'unitId is not in the manifest',
    ),
    ...findDuplicates(modules, 'order', ({ unitId, order }) => [
      `${unitId} ${order}`,
    ]),
    ...findViolations(
      modules,
      ({ termIds, pairIds, file }) =>
        termIds.join() === joinIds(file.terms) &&
        pairIds.join() === joinIds(file.pairs),
      'termIds and pairIds must list the records of this file, in order',
    ),
    ...findViolations(
      [...listRecords(content, 'terms'), ...questions],
      ({ moduleId, file }) => moduleId === file.module.id,
      'moduleId differs from the module of this file',
    ),
    ...findViolations(
      questions,
      ({ termId, file }) => file.module.termIds.includes(termId),
      'termId is not a term of this module',
    ),
  ];
};

const checkIcons = content =>
  findViolations(
    listRecords(content, 'module'),
    ({ icon }) => icon in glyphMap,
    'icon is not a Material Design icon name',
  );

const checkTermCoverage = content =>
  findViolations(
    listRecords(content, 'terms'),
    ({ id, file }) => file.questions.some(question => question.termId === id),
    'no question tests this term',
  );

const containsName = (text, name) => {
  const stem = splitWords(name).join(' ').replace(/s$/, '');
  return new RegExp(`\\b${stem}(s|es)?\\b`).test(splitWords(text).join(' '));
};

const checkDefinitions = content =>
  listRecords(content, 'terms').flatMap(term =>
    listNames(term)
      .filter(name => containsName(term.definition, name))
      .map(name => formatMessage(term, `definition contains "${name}"`)),
  );

const checkOptions = content =>
  findViolations(
    listQuestions(content),
    ({ options }) =>
      new Set(options.map(option => option.toLowerCase())).size === 4,
    'options must be four distinct texts',
  );

const checkPairs = content => {
  const getUnitOrder = ({ unitId }) =>
    content.manifest.units.find(unit => unit.id === unitId)?.order;
  const listTaughtTermIds = ({ module }) =>
    content.moduleFiles
      .map(file => file.module)
      .filter(
        other =>
          (getUnitOrder(other) - getUnitOrder(module) ||
            other.order - module.order) <= 0,
      )
      .flatMap(other => other.termIds);
  const pairs = listRecords(content, 'pairs');
  return [
    ...findViolations(
      listRecords(content, 'module'),
      ({ pairIds }) => pairIds.length === 0 || pairIds.length >= MIN_PAIR_COUNT,
      `a module has no pairs or at least ${MIN_PAIR_COUNT}`,
    ),
    ...findViolations(
      pairs,
      ({ termAId, termBId, file }) =>
        termAId !== termBId &&
        [termAId, termBId].some(id => file.module.termIds.includes(id)) &&
        [termAId, termBId].every(id => listTaughtTermIds(file).includes(id)),
      'a pair needs one term of this module and another of this or an earlier module',
    ),
    ...findDuplicates(pairs, 'pair', ({ termAId, termBId }) => [
      [termAId, termBId].sort().join(' and '),
    ]),
  ];
};

/** Expected score of choosing by option length, with ties broken at random. */
const calculateStrategyScore = (questions, selectLength) =>
  questions.reduce((score, { options, correctIndex }) => {
    const lengths = options.map(option => option.length);
    const selectedLength = selectLength(...lengths);
    const tieCount = lengths.filter(length => length === selectedLength).length;
    return (
      score + (lengths[correctIndex] === selectedLength ? 1 / tieCount : 0)
    );
  }, 0) / questions.length;

const checkOptionLengths = content =>
  [
    ['content/', listQuestions(content), MAX_BANK_STRATEGY_SCORE],
    [EXPERT_FILE_PATH, content.expertQuestions, MAX_FILE_STRATEGY_SCORE],
    ...content.moduleFiles.map(file => [
      getFilePath(file),
      file.questions,
      MAX_FILE_STRATEGY_SCORE,
    ]),
  ].flatMap(([filePath, questions, maxScore]) =>
    Object.entries({ longest: Math.max, shortest: Math.min }).flatMap(
      ([strategyName, selectLength]) => {
        const score = calculateStrategyScore(questions, selectLength);
        const text = `the ${strategyName} option scores ${score.toFixed(2)}, above ${maxScore}`;
        return score > maxScore
          ? formatMessage({ filePath, id: 'questions' }, text)
          : [];
      },
    ),
  );

const CONTENT_CHECKS = {
  checkSchemas,
  checkUniqueIds,
  checkUniqueNames,
  checkUniqueTexts,
  checkReferences,
  checkIcons,
  checkTermCoverage,
  checkDefinitions,
  checkOptions,
  checkPairs,
  checkOptionLengths,
};

module.exports = { CONTENT_CHECKS, calculateStrategyScore };
