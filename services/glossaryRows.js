import { getStrength } from './termStrength';

const getInitial = ({ term }) =>
  /^[a-z]/i.test(term) ? term[0].toUpperCase() : '0–9';

/** `filter` is a strength, or 'all'. */
export const filterByStrength = (terms, filter, cardStates) =>
  filter === 'all'
    ? terms
    : terms.filter(term => getStrength(cardStates.get(term.id)) === filter);

/** Term rows that form one card: isFirst and isLast mark its rounded ends. */
export const buildTermRows = terms =>
  terms.map((term, index) => ({
    kind: 'term',
    id: term.id,
    term,
    isFirst: index === 0,
    isLast: index === terms.length - 1,
  }));

/** A heading and a card for each initial of the alphabetically sorted terms. */
export const buildAlphabeticalRows = sortedTerms => {
  const termsByInitial = new Map();
  for (const term of sortedTerms) {
    const initial = getInitial(term);
    if (!termsByInitial.has(initial)) {
      termsByInitial.set(initial, []);
    }
    termsByInitial.get(initial).push(term);
  }
  return [...termsByInitial].flatMap(([initial, terms]) => [
    { kind: 'heading', id: initial },
    ...buildTermRows(terms),
  ]);
};
