import { createContentRepository } from '../../repositories/contentRepository';

export const DEFAULT_MODULES = [
  { id: 'alpha', unitId: 'first', termCount: 12, pairCount: 4 },
  { id: 'beta', unitId: 'first', termCount: 12, pairCount: 9 },
  { id: 'gamma', unitId: 'second', termCount: 4 },
];

/** Returns `${prefix}-1` to `${prefix}-${count}`. */
export const buildIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);

const buildQuestion = (id, moduleId, termId) => ({
  id,
  moduleId,
  termId,
  prompt: `Prompt ${id}`,
  options: ['Wrong A', `Answer ${id}`, 'Wrong B', 'Wrong C'],
  correctIndex: 1,
  explanation: `Explanation ${id}`,
});

const buildModuleFile = (
  { id, unitId = 'first', termCount = 12, pairCount = 0 },
  index,
) => {
  const termIds = buildIds(id, termCount);
  const pairIds = buildIds(`${id}-pair`, pairCount);
  return {
    module: {
      id,
      unitId,
      title: `Module ${id}`,
      order: index + 1,
      icon: 'sprout',
      termIds,
      pairIds,
    },
    terms: termIds.map(termId => ({
      id: termId,
      moduleId: id,
      term: `Term ${termId}`,
      definition: `Definition ${termId}`,
      aliases: [],
    })),
    questions: termIds.flatMap(termId =>
      buildIds(`${termId}-question`, 3).map(questionId =>
        buildQuestion(questionId, id, termId),
      ),
    ),
    pairs: pairIds.map((pairId, pairIndex) => ({
      id: pairId,
      termAId: termIds[pairIndex],
      termBId: termIds[pairIndex + 1],
      explanation: `Explanation ${pairId}`,
    })),
  };
};

/** Content in the shape of content/index.js. `modules` is in path order. */
export const buildContentFiles = (modules = DEFAULT_MODULES) => {
  const moduleFiles = modules.map(buildModuleFile);
  const unitIds = new Set(moduleFiles.map(file => file.module.unitId));
  return {
    manifest: {
      version: '2027.01',
      verifiedMonth: '2027-01',
      units: [...unitIds].map((id, index) => ({
        id,
        title: `Unit ${id}`,
        order: index + 1,
      })),
    },
    moduleFiles,
    expertQuestions: buildIds('expert', 25).map(id =>
      buildQuestion(id, 'expert'),
    ),
  };
};

export const buildContent = modules =>
  createContentRepository(buildContentFiles(modules));
