import { runMigrations } from '../../repositories/migrations';
import { buildCardState, buildProfile } from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  launchStore,
  readStoredValue,
} from '../support/storeHarness';

describe('runMigrations', () => {
  const migrations = ['1 to 2', '2 to 3'].map(name => values => ({
    ...values,
    appliedNames: [...values.appliedNames, name],
  }));

  test.each([
    [{ schemaVersion: 1 }, ['1 to 2', '2 to 3']],
    [{ schemaVersion: 2 }, ['2 to 3']],
    [{ schemaVersion: 3 }, []],
    [{ schemaVersion: 4 }, []],
    [{ schemaVersion: 'two' }, ['1 to 2', '2 to 3']],
    [null, ['1 to 2', '2 to 3']],
  ])('with profile %j applies %j', (profile, expectedNames) => {
    expect(
      runMigrations({ profile, appliedNames: [] }, migrations).appliedNames,
    ).toEqual(expectedNames);
  });
});

describe('a launch with a migration', () => {
  const renameTerm = values => ({
    ...values,
    cardStates: values.cardStates.map(state => ({
      ...state,
      termId: state.termId.replace('retired', 'alpha'),
    })),
  });

  const createVersion1Device = migrate => ({
    ...createDevice({
      storedValues: {
        profile: buildProfile(),
        cardStates: [buildCardState({ termId: 'retired-1' })],
      },
    }),
    migrations: [migrate],
  });

  const launchAndListTermIds = device => [
    ...getLearnerData(launchStore(device)).cardStates.keys(),
  ];

  test('stores the migrated records and the new schemaVersion', () => {
    const device = createVersion1Device(renameTerm);

    launchStore(device);

    expect(readStoredValue(device, 'cardStates')).toEqual([
      buildCardState({ termId: 'alpha-1' }),
    ]);
    expect(readStoredValue(device, 'profile').schemaVersion).toBe(2);
  });

  test('does not repeat it at the next launch', () => {
    const migrate = jest.fn(renameTerm);
    const device = createVersion1Device(migrate);

    launchStore(device);
    launchStore(device);

    expect(migrate).toHaveBeenCalledTimes(1);
  });

  test.each([0, 1, 2, 3, 4])(
    'interrupted after %i writes completes at the next launch',
    writeCount => {
      const device = createVersion1Device(renameTerm);
      device.storage.failWritesAfter(writeCount);
      launchStore(device);
      device.storage.failWritesAfter(Infinity);

      expect(launchAndListTermIds(device)).toEqual(['alpha-1']);
    },
  );

  test('that mutates and returns its argument still stores the result', () => {
    const device = createVersion1Device(values =>
      Object.assign(values, renameTerm(values)),
    );

    launchStore(device);

    expect(launchAndListTermIds(device)).toEqual(['alpha-1']);
  });

  test('that throws writes nothing', () => {
    const device = createVersion1Device(() => {
      throw new Error('Migration failure');
    });
    const storedTexts = new Map(device.backend);

    expect(() => launchStore(device)).toThrow('Migration failure');
    expect(device.backend).toEqual(storedTexts);
  });
});
