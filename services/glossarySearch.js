import MiniSearch from 'minisearch';
import { isWithinOneEdit, normalizeText, stemText } from './searchText';

const MIN_TYPO_KEY_LENGTH = 3;
const MIN_FUZZY_WORD_LENGTH = 5;
const MIN_DEFINITION_QUERY_LENGTH = 3;
// Bounds the cost of a pasted paragraph, which cannot match a name.
const MAX_NAME_QUERY_WORD_COUNT = 12;

const analyzeText = text => {
  const normalizedText = normalizeText(text);
  const stems = stemText(normalizedText);
  return {
    stems,
    exactKey: normalizedText.replaceAll(' ', ''),
    stemKey: stems.replaceAll(' ', ''),
  };
};

export const buildSearchIndex = terms => {
  const names = [];
  const wordIndex = new MiniSearch({
    fields: ['term', 'otherNames'],
    tokenize: stems => stems.split(' '),
    searchOptions: {
      boost: { term: 3 },
      combineWith: 'AND',
      prefix: (word, index, words) => index === words.length - 1,
      fuzzy: word => (word.length >= MIN_FUZZY_WORD_LENGTH ? 1 : false),
    },
  });
  terms.forEach((term, termIndex) => {
    const termNames = [term.term, term.fullName, ...term.aliases]
      .filter(Boolean)
      .map((name, index) => ({
        ...analyzeText(name),
        term,
        isAlias: index > 0,
      }));
    const [stems, ...otherStems] = termNames.map(name => name.stems);
    names.push(...termNames);
    wordIndex.add({
      id: termIndex,
      term: stems,
      otherNames: otherStems.join(' '),
    });
  });
  // Filtering keeps this order: a term's own name before aliases, shortest first.
  names.sort(
    (first, second) =>
      first.isAlias - second.isAlias ||
      first.stemKey.length - second.stemKey.length,
  );
  const definitions = terms.map(
    term => ` ${stemText(normalizeText(term.definition))}`,
  );
  return { terms, names, wordIndex, definitions };
};

const matchWholeNames = ({ names }, { exactKey, stemKey }) => {
  const prefixMatches = names.filter(
    name =>
      name.exactKey.startsWith(exactKey) || name.stemKey.startsWith(stemKey),
  );
  if (prefixMatches.length === 0 && exactKey.length >= MIN_TYPO_KEY_LENGTH) {
    return names.filter(
      name =>
        isWithinOneEdit(name.exactKey, exactKey) ||
        isWithinOneEdit(name.stemKey, stemKey),
    );
  }
  return [
    ...prefixMatches.filter(name => name.exactKey === exactKey),
    ...prefixMatches.filter(name => name.stemKey === stemKey),
    ...prefixMatches,
  ];
};

const matchNameWords = ({ terms, wordIndex }, { stems }) =>
  stems.length > 1 && stems.split(' ').length <= MAX_NAME_QUERY_WORD_COUNT
    ? wordIndex.search(stems).map(result => terms[result.id])
    : [];

const matchDefinitions = ({ terms, definitions }, { stems }) => {
  const phrase = ` ${stems}`;
  return stems.length >= MIN_DEFINITION_QUERY_LENGTH
    ? terms.filter((_, index) => definitions[index].includes(phrase))
    : [];
};

/**
 * Returns terms, best first: an exact name, names that start with the query
 * (or else differ by one typo), names that hold its words, then definitions.
 */
export const searchTerms = (searchIndex, queryText) => {
  const query = analyzeText(queryText);
  if (query.exactKey === '') {
    return [];
  }
  return [
    ...new Set([
      ...matchWholeNames(searchIndex, query).map(name => name.term),
      ...matchNameWords(searchIndex, query),
      ...matchDefinitions(searchIndex, query),
    ]),
  ];
};
