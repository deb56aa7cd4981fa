import { readdirSync } from 'node:fs';
import path from 'node:path';
import { content } from '../../content';
import { CONTENT_CHECKS } from '../../scripts/content/contentChecks';

// A standard's number or a brand name, which abbreviates nothing, and a version of an acronym that has its own term.
const IDS_WITHOUT_FULL_NAME = [
  'iso-14001',
  'iso-14064',
  'iso-37001',
  're100',
  'sfdr-2-0',
];

const listRecords = field => content.moduleFiles.flatMap(file => file[field]);

test.each(Object.keys(CONTENT_CHECKS))('%s finds no violation', checkName => {
  expect(CONTENT_CHECKS[checkName](content)).toEqual([]);
});

test('content/index.js lists every file in content/modules, each named after its module', () => {
  const fileNames = readdirSync(path.join(__dirname, '../../content/modules'));

  expect(
    listRecords('module')
      .map(({ id }) => `${id}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

test('there are 11 units, 44 modules and 25 expert questions', () => {
  expect(content.manifest.units).toHaveLength(11);
  expect(content.moduleFiles).toHaveLength(44);
  expect(content.expertQuestions).toHaveLength(25);
});

test('every unit has a module', () => {
  const unitIds = listRecords('module').map(module => module.unitId);

  expect(
    content.manifest.units.filter(unit => !unitIds.includes(unit.id)),
  ).toEqual([]);
});

test.each([
  [660, 'terms'],
  [800, 'questions'],
  [160, 'pairs'],
])('there are at least %i %s', (minCount, field) => {
  expect(listRecords(field).length).toBeGreaterThanOrEqual(minCount);
});

test('at least 70% of the terms have a source', () => {
  const terms = listRecords('terms');

  expect(
    terms.filter(term => term.source).length / terms.length,
  ).toBeGreaterThanOrEqual(0.7);
});

test('an all-capitals term has a fullName', () => {
  const ids = listRecords('terms')
    .filter(({ term, fullName }) => !/[a-z]/.test(term) && !fullName)
    .map(({ id }) => id);

  expect(ids.filter(id => !IDS_WITHOUT_FULL_NAME.includes(id))).toEqual([]);
});
