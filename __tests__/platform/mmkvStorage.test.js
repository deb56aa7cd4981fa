import { mock as installMemoryStore } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';

import { createMmkvStorage } from '../../platform/mmkvStorage';

// The memory store defines the native JSI functions on `global`.
const stubNativeFunction = (functionName, returnValue) =>
  jest.spyOn(global, functionName).mockReturnValue(returnValue);

let storage;

beforeEach(() => {
  installMemoryStore();
  storage = createMmkvStorage();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('get', () => {
  test('returns null for a missing key', () => {
    expect(storage.get('profile')).toBeNull();
  });

  test('returns the most recently written value', () => {
    storage.set('profile', '{"totalXp":10}');
    storage.set('profile', '{"totalXp":90}');

    expect(storage.get('profile')).toBe('{"totalXp":90}');
  });

  test('returns malformed JSON unchanged', () => {
    storage.set('profile', '{"totalXp":');

    expect(storage.get('profile')).toBe('{"totalXp":');
  });

  test('throws when the instance is not open', () => {
    stubNativeFunction('getStringMMKV', undefined);

    expect(() => storage.get('profile')).toThrow(
      'MMKV failed to read key "profile"',
    );
  });
});

describe('set', () => {
  test('writes to the instance with id "lexleaf"', () => {
    storage.set('dailyLogs', '[]');

    expect(global.getStringMMKV('dailyLogs', 'lexleaf')).toBe('[]');
  });

  test('throws when the instance is not open', () => {
    stubNativeFunction('setStringMMKV', undefined);

    expect(() => storage.set('profile', '{}')).toThrow(
      'MMKV failed to write key "profile"',
    );
  });

  test('throws when the native write reports success but stores nothing', () => {
    stubNativeFunction('setStringMMKV', true);

    expect(() => storage.set('profile', '{}')).toThrow(
      'MMKV failed to write key "profile"',
    );
  });
});

describe('remove', () => {
  test('deletes only the given key', () => {
    storage.set('profile', '{}');
    storage.set('dailyLogs', '[]');

    storage.remove('profile');

    expect(storage.get('profile')).toBeNull();
    expect(storage.get('dailyLogs')).toBe('[]');
  });

  test('accepts a missing key', () => {
    expect(() => storage.remove('profile')).not.toThrow();
  });

  test('throws when the instance is not open', () => {
    stubNativeFunction('removeValueMMKV', undefined);

    expect(() => storage.remove('profile')).toThrow(
      'MMKV failed to remove key "profile"',
    );
  });

  test('throws when the native call reports success but keeps the key', () => {
    storage.set('profile', '{}');
    stubNativeFunction('removeValueMMKV', true);

    expect(() => storage.remove('profile')).toThrow(
      'MMKV failed to remove key "profile"',
    );
  });
});
