const compareOrder = (first, second) => first.order - second.order;

const sortAlphabetically = terms =>
  terms
    .map(term => ({ term, sortKey: term.term.toLowerCase() }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ term }) => term);

/** Look-ups over the bundled content. `units` and `modules` are in path order. */
export const createContentRepository = ({
  manifest,
  moduleFiles,
  expertQuestions,
}) => {
  const filesById = new Map(moduleFiles.map(file => [file.module.id, file]));
  const units = [...manifest.units]
    .sort(compareOrder)
    .map(unit => ({
      ...unit,
      modules: moduleFiles
        .map(file => file.module)
        .filter(module => module.unitId === unit.id)
        .sort(compareOrder),
    }))
    .filter(unit => unit.modules.length > 0);
  const modules = units.flatMap(unit => unit.modules);
  const terms = modules.flatMap(module => filesById.get(module.id).terms);
  const termsById = new Map(terms.map(term => [term.id, term]));
  let sortedTerms;

  return {
    version: manifest.version,
    verifiedMonth: manifest.verifiedMonth,
    units,
    modules,
    terms,
    termIds: [...termsById.keys()],
    expertQuestions,
    getUnit: unitId => units.find(unit => unit.id === unitId),
    getModule: moduleId => filesById.get(moduleId)?.module,
    getNextModule: moduleId =>
      modules[modules.findIndex(module => module.id === moduleId) + 1],
    getTerm: termId => termsById.get(termId),
    getSortedTerms: () => (sortedTerms ??= sortAlphabetically(terms)),
    getQuestions: moduleId => filesById.get(moduleId).questions,
    getPairs: moduleId => filesById.get(moduleId).pairs,
    listConfusedTerms: termId =>
      moduleFiles
        .flatMap(file => file.pairs)
        .filter(pair => pair.termAId === termId || pair.termBId === termId)
        .map(({ termAId, termBId, explanation }) => ({
          term: termsById.get(termAId === termId ? termBId : termAId),
          explanation,
        })),
  };
};
