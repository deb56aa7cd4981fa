/**
 * Splits text into lowercase ASCII words, with digits apart from letters:
 * "CO₂e" becomes ['co', '2', 'e'].
 */
export const splitWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('&', ' and ')
    .match(/[a-z]+|\d+/g) ?? [];

// Both the query and the content pass through these replacements, so a result
// need only be the same for both spellings, not a real word.
const STEM_REPLACEMENTS = [
  [/([iy])z/, '$1s'],
  [/\Bour/, 'or'],
  [/ies$/, 'y'],
  [/(ss|x|ch|sh)es$/, '$1'],
  [/\B([^s])s$/, '$1'],
  [/([bt])re$/, '$1er'],
  [/ence$/, 'ense'],
  [/gramme$/, 'gram'],
  [/sulph/, 'sulf'],
  [/isor$/, 'iser'],
  [/^art$/, 'article'],
  [/^0$/, 'zero'],
];
const ANY_STEM_PATTERN = new RegExp(
  STEM_REPLACEMENTS.map(([pattern]) => pattern.source).join('|'),
);

// The content repeats each word about seven times.
const stemsByWord = new Map();

const applyReplacements = word =>
  STEM_REPLACEMENTS.reduce(
    (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
    word,
  );

/** Maps the plural, US and British spellings of a word to one form. */
export const stemWord = word => {
  let stem = stemsByWord.get(word);
  if (stem === undefined) {
    stem = ANY_STEM_PATTERN.test(word) ? applyReplacements(word) : word;
    stemsByWord.set(word, stem);
  }
  return stem;
};

/** True when at most one insertion, deletion, substitution or transposition separates the texts. */
export const isWithinOneEdit = (first, second) => {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const firstRest = first.slice(index + 1);
  const secondRest = second.slice(index + 1);
  return (
    firstRest === secondRest ||
    firstRest === second.slice(index) ||
    secondRest === first.slice(index) ||
    (first[index] === secondRest[0] &&
      second[index] === firstRest[0] &&
      firstRest.slice(1) === secondRest.slice(1))
  );
};
