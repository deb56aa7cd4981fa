/**
 * Reduces text to lowercase ASCII words separated by single spaces, with digits
 * split from letters: "CO₂e" becomes "co 2 e".
 */
export const normalizeText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/&/g, ' and ')
    .match(/[a-z]+|\d+/g)
    ?.join(' ') ?? '';

// Both the query and the content pass through these replacements, so a result
// need only be the same for both spellings, not a real word.
const STEM_REPLACEMENTS = [
  [/([iy])z/g, '$1s'],
  [/\Bour/g, 'or'],
  [/ies\b/g, 'y'],
  [/(ss|x|ch|sh)es\b/g, '$1'],
  [/\B([^s ])s\b/g, '$1'],
  [/([bt])re\b/g, '$1er'],
  [/ence\b/g, 'ense'],
  [/gramme\b/g, 'gram'],
  [/sulph/g, 'sulf'],
  [/isor\b/g, 'iser'],
];

/** Maps plurals and US spellings in normalised text to one form. */
export const stemText = normalizedText =>
  STEM_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizedText,
  );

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
