import omit from 'lodash-es/omit';
import { buildSessionResult } from '../support/buildLearner';
import {
  createFrozenLearnerDevice,
  frozenLearner,
} from '../support/storeFrozenLearner';
import {
  getLearnerData,
  getProfile,
  launchStore,
  readStoredValue,
} from '../support/storeHarness';

const CORRUPTIONS = [
  ['truncated', text => text.slice(0, -20)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['a number', () => '42'],
  [
    'the wrong collection type',
    text => (text.startsWith('[') ? '{"length":1}' : '[1]'),
  ],
];

const intactData = getLearnerData(launchStore(createFrozenLearnerDevice()));

describe.each(CORRUPTIONS)('a key that is %s', (_, corruptText) => {
  const createCorruptDevice = key => {
    const device = createFrozenLearnerDevice();
    device.storage.set(key, corruptText(device.storage.get(key)));
    return device;
  };

  const loadWithCorruptKey = key =>
    getLearnerData(launchStore(createCorruptDevice(key)));

  test.each(Object.keys(frozenLearner))(
    '%s leaves the other keys intact',
    key => {
      const device = createCorruptDevice(key);

      launchStore(device);

      expect(omit(getLearnerData(launchStore(device)), key)).toEqual(
        omit(intactData, key),
      );
    },
  );

  test('profile is restored from dailyLogs', () => {
    expect(loadWithCorruptKey('profile').profile).toMatchObject({
      totalXp: 447,
      level: 3,
      currentStreak: 2,
      longestStreak: 3,
      lastActiveDate: '2027-01-09',
      dailyGoalXp: 100,
      onboarded: true,
    });
  });

  test('moduleProgress restarts with the first module available', () => {
    expect(
      loadWithCorruptKey('moduleProgress').moduleProgress.get('esg-basics')
        .status,
    ).toBe('available');
  });

  test('achievements are awarded again from the other keys', () => {
    expect(loadWithCorruptKey('achievements').achievements).toContainEqual({
      id: 'first-lesson',
      unlockedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  test('sessionRecords restarts at the next session', () => {
    const device = createCorruptDevice('sessionRecords');

    launchStore(device).finishSession(
      buildSessionResult({ moduleId: 'esg-basics', correct: 10 }),
    );

    expect(readStoredValue(device, 'sessionRecords')).toMatchObject([
      { id: 'session-1' },
    ]);
  });
});

describe('one invalid record is dropped alone', () => {
  const loadWithExtraRecord = (key, record) =>
    getLearnerData(
      launchStore(
        createFrozenLearnerDevice({ [key]: [record, ...frozenLearner[key]] }),
      ),
    );

  test.each(['cardStates', 'moduleProgress', 'dailyLogs', 'achievements'])(
    'null in %s',
    key => {
      expect(loadWithExtraRecord(key, null)).toEqual(intactData);
    },
  );

  test.each([
    ['cardStates', { termId: 'csr', ease: 9 }],
    ['cardStates', { termId: 'csr', intervalDays: -1 }],
    ['cardStates', { termId: 'csr', dueDate: 'Invalid date' }],
    ['moduleProgress', { moduleId: 'csrd', status: 'finished' }],
    ['moduleProgress', { moduleId: 'csrd', bestQuizPct: 101 }],
    ['dailyLogs', { date: '2026-02-30' }],
    ['dailyLogs', { date: '2026-12-01', xp: '30' }],
    ['achievements', { id: 7 }],
  ])('in %s with %j', (key, fields) => {
    expect(
      loadWithExtraRecord(key, { ...frozenLearner[key][0], ...fields }),
    ).toEqual(intactData);
  });
});

describe('one invalid Profile field', () => {
  const loadProfile = fields =>
    getProfile(
      launchStore(
        createFrozenLearnerDevice({
          profile: { ...frozenLearner.profile, ...fields },
        }),
      ),
    );

  test.each([
    ['theme', 'sepia', 'system'],
    ['sound', 'no', true],
    ['dailyGoalXp', 75, 50],
    ['expertBestPct', 120, null],
    ['lastReviewDate', 'yesterday', null],
  ])('%s %j takes the default %j alone', (field, value, defaultValue) => {
    expect(loadProfile({ [field]: value })).toEqual({
      ...intactData.profile,
      [field]: defaultValue,
    });
  });

  test.each([
    ['totalXp', -5],
    ['level', 0],
    ['currentStreak', '2'],
    ['longestStreak', null],
    ['lastActiveDate', '2027-02-30'],
    ['onboarded', 'yes'],
    ['schemaVersion', 1.5],
  ])('%s %j is derived again', (field, value) => {
    expect(loadProfile({ [field]: value })).toEqual(intactData.profile);
  });

  test('onboarded leaves a valid dailyGoalXp unchanged', () => {
    expect(loadProfile({ onboarded: 'yes', dailyGoalXp: 20 }).dailyGoalXp).toBe(
      20,
    );
  });
});
