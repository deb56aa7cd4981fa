import fc from 'fast-check';
import { content } from '../../content';
import { createContentRepository } from '../../repositories/contentRepository';
import { buildSearchIndex, searchTerms } from '../../services/glossarySearch';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

const terms = createContentRepository(content).getSortedTerms();
const searchIndex = buildSearchIndex(terms);
const names = terms.flatMap(({ id, term, fullName, aliases }) =>
  [term, fullName, ...aliases].filter(Boolean).map(name => ({ id, name })),
);

const searchIds = query => searchTerms(searchIndex, query).map(term => term.id);

const expectFirstResult = (query, expectedId) =>
  expect(searchIds(query)[0]).toBe(expectedId);

test.each([
  ['csddd', 'csddd'],
  ['CS3D', 'csddd'],
  ['scope3', 'scope-3'],
  ['co2e', 'co2e'],
  ['CO₂e', 'co2e'],
  ['net-zero', 'net-zero'],
  ['labor rights', 'fundamental-principles-and-rights-at-work'],
  ['materialty', 'materiality'],
  [' Green Bonds ', 'green-bond'],
  ['nét zéro', 'net-zero'],
  ['netzero', 'net-zero'],
  ['green wash', 'greenwashing'],
  ['organizational boundary', 'organisational-boundary'],
  ['social license', 'social-licence-to-operate'],
  ['carbon taxes', 'carbon-tax'],
  ['sdg', 'sdgs'],
  ['tfcd', 'tcfd'],
  ['biodiveristy', 'biodiversity'],
  ['article 8', 'article-8-product'],
  ['paris', 'paris-agreement'],
  ['taxonomy', 'eu-taxonomy'],
])('"%s" finds %s first', (query, expectedId) => {
  expectFirstResult(query, expectedId);
});

test.each([
  ['the Paris Agreement', 'paris-agreement'],
  ['what is double materiality?', 'double-materiality'],
  ['greenwashing meaning', 'greenwashing'],
  ['TCFD report', 'tcfd'],
  ['COP30', 'cop'],
])('"%s", a name with an extra word, finds %s first', (query, expectedId) => {
  expectFirstResult(query, expectedId);
});

test.each([
  ['crsd', 'csrd'],
  ['art 8', 'article-8-product'],
  ['sfdr article 8', 'article-8-product'],
  ['net 0', 'net-zero'],
  ['decarbonize', 'decarbonisation'],
  ['whistleblowers', 'whistleblowing'],
])('the shorthand "%s" finds %s first', (query, expectedId) => {
  expectFirstResult(query, expectedId);
});

test('a word of a term ranks above the start of another term’s alias', () => {
  expect(searchIds('bond')[0]).toMatch(/-bond$/);
});

test('every term, full name and alias finds its own term first', () => {
  expect(names.filter(({ id, name }) => searchIds(name)[0] !== id)).toEqual([]);
});

test('a name match precedes a definition match', () => {
  const smallIndex = buildSearchIndex([
    { id: 'sink', term: 'Carbon sink', definition: 'A peatland.', aliases: [] },
    { id: 'tax', term: 'Carbon tax', definition: 'A price.', aliases: [] },
    { id: 'peat', term: 'Drained peatland', definition: 'Dry.', aliases: [] },
  ]);

  expect(searchTerms(smallIndex, 'peatland').map(term => term.id)).toEqual([
    'peat',
    'sink',
  ]);
});

test.each(['', '   ', '?!.*(', '🌱🌍', 'zzzzqqqq'])(
  '"%s" finds nothing',
  query => {
    expect(searchIds(query)).toEqual([]);
  },
);

test.each([
  ['a pasted paragraph', 'Our Scope 3 emissions (tCO₂e) fell 4%. '.repeat(200)],
  ['an Object.prototype key', 'constructor'],
  ['a regular expression', '[a-z]+(\\d'],
])('%s returns a list', (_, query) => {
  expect(searchIds(query)).toBeInstanceOf(Array);
});

describe('properties', () => {
  const nameArbitrary = fc.constantFrom(...names);

  test('letter case does not matter', () => {
    fc.assert(
      fc.property(nameArbitrary, fc.boolean(), ({ id, name }, isUpperCase) => {
        expectFirstResult(
          isUpperCase ? name.toUpperCase() : name.toLowerCase(),
          id,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('spaces and hyphens do not matter', () => {
    fc.assert(
      fc.property(
        nameArbitrary,
        fc.constantFrom('', '   ', '-', '\u00a0'),
        ({ id, name }, separator) => {
          expectFirstResult(`  ${name.replace(/[ -]/g, separator)} `, id);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  // A typo can be one edit from two terms, such as Deforestation and Reforestation.
  test('one typo in a term of 8 or more characters keeps it in the first two results', () => {
    const editArbitrary = fc.constantFrom(
      suffix => suffix.slice(1),
      suffix => `q${suffix}`,
      suffix => `q${suffix.slice(1)}`,
      suffix => suffix[1] + suffix[0] + suffix.slice(2),
    );
    const termArbitrary = fc.constantFrom(
      ...terms.filter(({ term }) => term.length >= 8),
    );

    fc.assert(
      fc.property(
        termArbitrary,
        fc.nat(),
        editArbitrary,
        ({ id, term }, offset, editSuffix) => {
          const index = offset % (term.length - 1);
          const query = term.slice(0, index) + editSuffix(term.slice(index));

          expect(searchIds(query).slice(0, 2)).toContain(id);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('any input returns each term at most once', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()),
        query => {
          const ids = searchIds(query);

          expect(ids).toEqual([...new Set(ids)]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
