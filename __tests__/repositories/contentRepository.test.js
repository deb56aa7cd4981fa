import { createContentRepository } from '../../repositories/contentRepository';
import { buildContent, buildContentFiles } from '../support/buildContent';

test('modules follow unit order and module order, not file order', () => {
  const contentFiles = buildContentFiles();
  contentFiles.moduleFiles.reverse();
  contentFiles.manifest.units.reverse();

  expect(
    createContentRepository(contentFiles).modules.map(module => module.id),
  ).toEqual(['alpha', 'beta', 'gamma']);
});

test.each([
  ['alpha', 'beta'],
  ['beta', 'gamma'],
  ['gamma', undefined],
])('the module after %s is %s', (moduleId, expectedId) => {
  expect(buildContent().getNextModule(moduleId)?.id).toBe(expectedId);
});

test('terms sort from A to Z in any letter case', () => {
  const contentFiles = buildContentFiles([{ id: 'alpha', termCount: 3 }]);
  ['ESG', 'e-waste', 'Biome'].forEach((name, index) => {
    contentFiles.moduleFiles[0].terms[index].term = name;
  });

  expect(
    createContentRepository(contentFiles)
      .getSortedTerms()
      .map(({ term }) => term),
  ).toEqual(['Biome', 'e-waste', 'ESG']);
});

test('confused terms come from both sides of a pair', () => {
  expect(buildContent().listConfusedTerms('alpha-2')).toMatchObject([
    { term: { id: 'alpha-1' }, explanation: 'Explanation alpha-pair-1' },
    { term: { id: 'alpha-3' }, explanation: 'Explanation alpha-pair-2' },
  ]);
});
