import MiniSearch from 'minisearch';
import { isWithinOneEdit, splitWords, stemWord } from './searchText';

// Shorter queries match only the start of a name.
const MIN_LOOSE_QUERY_LENGTH = 3;
const MIN_FUZZY_WORD_LENGTH = 5;
// Bounds the cost of a pasted paragraph, which cannot be a name.
const MAX_NAME_WORD_COUNT = 12;

/** The keys ignore spaces. `phrase` has a space around every stem. */
const analyzeText = text => {
  const words = splitWords(text);
  const stems = words.map(stemWord);
  return {
    stems,
    phrase: ` ${stems.join(' ')} `,
    exactKey: words.join(''),
    stemKey: stems.join(''),
  };
};

const analyzeNames = term =>
  [term.term, term.fullName, ...term.aliases]
    .filter(Boolean)
    .map((name, index) => ({ ...analyzeText(name), term, isAlias: index > 0 }));

const joinStems = names =>
  [...new Set(names.flatMap(name => name.stems))].join(' ');

export const buildSearchIndex = terms => {
  const namesByTerm = terms.map(analyzeNames);
  const wordIndex = new MiniSearch({
    fields: ['term', 'otherNames'],
    tokenize: text => text.split(' '),
    searchOptions: {
      boost: { term: 3 },
      combineWith: 'AND',
      prefix: (word, index, words) =>
        index === words.length - 1 && word.length > 1,
      fuzzy: word => (word.length >= MIN_FUZZY_WORD_LENGTH ? 1 : false),
    },
  });
  wordIndex.addAll(
    namesByTerm.map((names, id) => ({
      id,
      term: joinStems(names.slice(0, 1)),
      otherNames: joinStems(names.slice(1)),
    })),
  );
  return {
    terms,
    wordIndex,
    names: namesByTerm.flat(),
    definitions: terms.map(
      term => ` ${splitWords(term.definition).map(stemWord).join(' ')}`,
    ),
  };
};

const compareLengths = (first, second) =>
  first.stemKey.length - second.stemKey.length;

const listTerms = names => names.map(name => name.term);

const matchPrefixes = ({ names }, { exactKey, stemKey }) =>
  names
    .filter(
      name =>
        name.exactKey.startsWith(exactKey) || name.stemKey.startsWith(stemKey),
    )
    .sort(compareLengths);

const matchTypos = ({ names }, { exactKey, stemKey }) => [
  ...names.filter(name => isWithinOneEdit(name.exactKey, exactKey)),
  ...names.filter(name => isWithinOneEdit(name.stemKey, stemKey)),
];

/** Names inside a longer query, such as "what is double materiality?", longest first. */
const matchContainedNames = ({ names }, { phrase }) =>
  names
    .filter(name => phrase.includes(name.phrase))
    .sort((first, second) => compareLengths(second, first));

const matchNameWords = ({ terms, wordIndex }, { stems }) =>
  stems.length > MAX_NAME_WORD_COUNT
    ? []
    : wordIndex.search(stems.join(' ')).map(result => terms[result.id]);

const matchDefinitions = ({ terms, definitions }, { phrase }) => {
  const openPhrase = phrase.trimEnd();
  return terms.filter((_, index) => definitions[index].includes(openPhrase));
};

/** Returns the matching terms, best first. */
export const searchTerms = (searchIndex, queryText) => {
  const query = analyzeText(queryText);
  if (query.exactKey === '') {
    return [];
  }
  const isLoose = query.exactKey.length >= MIN_LOOSE_QUERY_LENGTH;
  const prefixMatches = matchPrefixes(searchIndex, query);
  const hasNoPrefixMatch = isLoose && prefixMatches.length === 0;
  const rankedGroups = [
    listTerms(prefixMatches.filter(name => name.exactKey === query.exactKey)),
    listTerms(prefixMatches.filter(name => name.stemKey === query.stemKey)),
    listTerms(prefixMatches.filter(name => !name.isAlias)),
    hasNoPrefixMatch ? listTerms(matchTypos(searchIndex, query)) : [],
    hasNoPrefixMatch ? listTerms(matchContainedNames(searchIndex, query)) : [],
    isLoose ? matchNameWords(searchIndex, query) : [],
    listTerms(prefixMatches),
    isLoose ? matchDefinitions(searchIndex, query) : [],
  ];
  return [...new Set(rankedGroups.flat())];
};
