import licences from '../../assets/licences.json';
import packageJson from '../../package.json';

const names = licences.map(({ name }) => name);

test.each(Object.keys(packageJson.dependencies))(
  'lists the direct dependency %s',
  name => {
    expect(names).toContain(name);
  },
);

test.each(['DM Sans', 'Hermes', 'Material Design Icons', 'MMKV'])(
  'lists the native component %s',
  name => {
    expect(names).toContain(name);
  },
);

test('is sorted by name with no duplicates', () => {
  expect(names).toEqual(
    [...new Set(names)].sort((first, second) =>
      first.localeCompare(second, 'en'),
    ),
  );
});

test('contains only permissive licences', () => {
  const permissiveLicences = [
    '0BSD',
    'Apache-2.0',
    'BSD-2-Clause',
    'BSD-3-Clause',
    'ISC',
    'MIT',
    'OFL-1.1',
  ];

  expect(
    licences.filter(({ licence }) => !permissiveLicences.includes(licence)),
  ).toEqual([]);
});

test('every text includes a copyright notice', () => {
  expect(licences.filter(({ text }) => !/copyright/i.test(text))).toEqual([]);
});
