import { buildProfile, buildSessionResult } from '../support/buildLearner';
import {
  createDevice,
  getProfile,
  launchStore,
  readStoredValue,
  recordKeys,
} from '../support/storeHarness';

let device;
let store;

const listStoredSessionIds = () =>
  readStoredValue(device, 'sessionRecords').map(record => record.id);

beforeEach(() => {
  device = createDevice();
  store = launchStore(device);
});

describe('launch', () => {
  test('gives a fresh install the default profile', () => {
    expect(getProfile(store)).toEqual(buildProfile({ onboarded: false }));
  });

  test('does not read sessionRecords', () => {
    const readKeys = recordKeys(device, 'get');

    launchStore(device);

    expect(readKeys.sort()).toEqual([
      'achievements',
      'cardStates',
      'dailyLogs',
      'moduleProgress',
      'profile',
    ]);
  });

  test('writes nothing when nothing has changed', () => {
    store.updateProfile({ onboarded: true });
    store.finishSession(buildSessionResult());
    const writtenKeys = recordKeys(device, 'set');

    launchStore(device);

    expect(writtenKeys).toEqual([]);
  });
});

describe('a save', () => {
  test('of a quiz writes dailyLogs before profile', () => {
    const writtenKeys = recordKeys(device, 'set');

    store.finishSession(buildSessionResult());

    expect(writtenKeys).toEqual([
      'dailyLogs',
      'moduleProgress',
      'cardStates',
      'achievements',
      'profile',
      'sessionRecords',
    ]);
  });

  test('of a rating writes cardStates only', () => {
    const writtenKeys = recordKeys(device, 'set');

    store.rateCard('alpha-1', 'good');

    expect(writtenKeys).toEqual(['cardStates']);
  });

  test('appends to sessionRecords without validating the old records', () => {
    device.storage.set('sessionRecords', '[{"id":"invalid"}]');

    store.finishSession(buildSessionResult());

    expect(listStoredSessionIds()).toEqual(['invalid', 'session-1']);
  });
});

describe('a failed save', () => {
  let writtenKeys;

  beforeEach(() => {
    writtenKeys = recordKeys(device, 'set');
    device.storage.failWritesAfter(1);
    store.finishSession(buildSessionResult());
  });

  test('stops at the first failure', () => {
    expect(writtenKeys).toEqual(['dailyLogs', 'moduleProgress']);
  });

  test('calls onSaveError once', () => {
    expect(device.onSaveError).toHaveBeenCalledTimes(1);
  });

  test('keeps the data in memory', () => {
    expect(getProfile(store).totalXp).toBe(90);
  });

  test.each([
    ['the next write', () => store.rateCard('alpha-1', 'good')],
    ['savePendingChanges', () => store.savePendingChanges()],
  ])('leaves its remaining keys to %s', (_, triggerSave) => {
    device.storage.failWritesAfter(Infinity);
    const retriedKeys = recordKeys(device, 'set');

    triggerSave();

    expect(retriedKeys).toEqual([
      'moduleProgress',
      'cardStates',
      'achievements',
      'profile',
      'sessionRecords',
    ]);
  });

  test('stores each pending SessionRecord once, in order', () => {
    store.finishSession(buildSessionResult({ id: 'session-2' }));
    device.storage.failWritesAfter(Infinity);

    store.savePendingChanges();
    store.savePendingChanges();

    expect(listStoredSessionIds()).toEqual(['session-1', 'session-2']);
  });
});

describe('a read that throws', () => {
  beforeEach(() => {
    store.finishSession(buildSessionResult());
    device.storage.setReadFailure(true);
  });

  test('fails the launch and writes no defaults', () => {
    const storedTexts = new Map(device.backend);

    expect(() => launchStore(device)).toThrow('Simulated read failure');
    expect(device.backend).toEqual(storedTexts);
  });

  test('while appending keeps the old and the new SessionRecord', () => {
    store.finishSession(buildSessionResult({ id: 'session-2' }));
    device.storage.setReadFailure(false);

    store.savePendingChanges();

    expect(listStoredSessionIds()).toEqual(['session-1', 'session-2']);
  });
});

test('a value is written again after a write that stored its text but threw', () => {
  const { set } = device.storage;
  device.storage.set = (key, text) => {
    set(key, text);
    throw new Error(`Read-back failed for key "${key}"`);
  };
  store.updateProfile({ sound: false });
  device.storage.set = set;

  store.updateProfile({ sound: true });

  expect(readStoredValue(device, 'profile').sound).toBe(true);
});
