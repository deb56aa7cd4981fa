// Content and stored learners for the screen tests.
import range from 'lodash-es/range';
import { buildCardState, buildCompletedProgress } from './buildLearner';

const buildQuestion = (id, name) => ({
  id,
  prompt: `What is ${name}?`,
  options: [
    'Right option',
    'Wrong option A',
    'Wrong option B',
    'Wrong option C',
  ],
  correctIndex: 0,
  explanation: `Explanation of ${name}.`,
});

const buildModuleFile = ({ title, unitId, order, termCount, pairCount }) => {
  const moduleId = title.toLowerCase();
  const terms = range(1, termCount + 1).map(number => ({
    id: `${moduleId}-${number}`,
    moduleId,
    term: `${title} ${number}`,
    definition: `Definition of ${title} ${number}.`,
    example: `Example ${number}.`,
    aliases: [],
  }));
  Object.assign(terms[0], {
    fullName: 'Full name',
    source: 'Directive 1',
    verifiedMonth: '2026-12',
  });
  const pairs = range(pairCount).map(index => ({
    id: `${moduleId}-pair-${index + 1}`,
    termAId: terms[index * 2].id,
    termBId: terms[index * 2 + 1].id,
    explanation: `Difference in pair ${index + 1}.`,
  }));
  return {
    module: {
      id: moduleId,
      unitId,
      title,
      order,
      icon: 'sprout',
      description: `Description of ${title}.`,
      termIds: terms.map(term => term.id),
      pairIds: pairs.map(pair => pair.id),
    },
    terms,
    pairs,
    questions: terms.map(({ id, term }) => ({
      ...buildQuestion(`${id}-q1`, term),
      moduleId,
      termId: id,
    })),
  };
};

/** Alpha has 12 terms and 4 pairs, Beta 3 terms and no pairs, Gamma 8 terms and 4 pairs. */
export const buildContent = () => ({
  manifest: {
    version: '2027.01',
    verifiedMonth: '2027-01',
    units: [
      { id: 'first', title: 'First unit', order: 1 },
      { id: 'second', title: 'Second unit', order: 2 },
    ],
  },
  moduleFiles: [
    { title: 'Alpha', unitId: 'first', order: 1, termCount: 12, pairCount: 4 },
    { title: 'Beta', unitId: 'first', order: 2, termCount: 3, pairCount: 0 },
    { title: 'Gamma', unitId: 'second', order: 1, termCount: 8, pairCount: 4 },
  ].map(buildModuleFile),
  expertQuestions: range(1, 6).map(number => ({
    ...buildQuestion(`expert-${number}`, `Expert ${number}`),
    moduleId: 'expert',
  })),
});

export const ALL_MODULE_IDS = ['alpha', 'beta', 'gamma'];

/** By default the card is learning, and due in 2 days. */
export const buildCard = (termId, fields) =>
  buildCardState({
    termId,
    intervalDays: 3,
    dueDate: '2027-01-12',
    reps: 2,
    ...fields,
  });

/** Cards for the first `cardCount` terms of the module. */
export const buildCards = (moduleId, cardCount, fields) =>
  range(1, cardCount + 1).map(number =>
    buildCard(`${moduleId}-${number}`, fields),
  );

export const DUE = { dueDate: '2027-01-09' };
export const WEAK = { lastIncorrectDate: '2027-01-09' };
export const MASTERED = { intervalDays: 8, reps: 3 };

/** The stored values of an onboarded learner, by storage key. */
export const buildLearner = ({
  profile,
  completedIds = [],
  ...storedValues
} = {}) => ({
  profile: { onboarded: true, schemaVersion: 1, ...profile },
  moduleProgress: completedIds.map(buildCompletedProgress),
  ...storedValues,
});
