import {
  isWithinOneEdit,
  splitWords,
  stemWord,
} from '../../services/searchText';

test.each([
  ['CO₂e', 'co 2 e'],
  ['  Net-Zéro ', 'net zero'],
  ['Workers’ rights', 'workers rights'],
  ['D&I', 'd and i'],
  ['🌱?!', ''],
])('splitWords converts "%s" to "%s"', (text, expectedText) => {
  expect(splitWords(text).join(' ')).toBe(expectedText);
});

test.each([
  ['labour', 'labor'],
  ['organisation', 'organization'],
  ['licence', 'license'],
  ['centre', 'center'],
  ['programme', 'program'],
  ['bonds', 'bond'],
  ['policies', 'policy'],
  ['taxes', 'tax'],
])('"%s" and "%s" have the same stem', (firstText, secondText) => {
  expect(stemWord(firstText)).toBe(stemWord(secondText));
});

test.each([
  ['csrd', true],
  ['csd', true],
  ['csrdd', true],
  ['xsrd', true],
  ['crsd', true],
  ['csdr', true],
  ['cs', false],
  ['cdrs', false],
  ['esrs', false],
])('isWithinOneEdit of "csrd" and "%s" is %s', (text, isWithin) => {
  expect(isWithinOneEdit('csrd', text)).toBe(isWithin);
});
