import { MMKVLoader } from 'react-native-mmkv-storage';

// Names the file on disk. Changing it orphans the data of every installation.
const INSTANCE_ID = 'lexleaf';

/**
 * Creates a synchronous string store backed by MMKV.
 *
 * The library reports success without checking the native result, so `set` and
 * `remove` verify the outcome by reading the key back.
 */
export const createMmkvStorage = () => {
  const mmkv = new MMKVLoader()
    .withInstanceID(INSTANCE_ID)
    .disableIndexing()
    .initialize();

  const get = key => {
    // null is a missing key; undefined means that the instance is not open.
    const value = mmkv.getString(key);
    if (value === undefined) {
      throw new Error(`MMKV failed to read key "${key}"`);
    }
    return value;
  };

  const set = (key, value) => {
    if (mmkv.setString(key, value) !== true || get(key) !== value) {
      throw new Error(`MMKV failed to write key "${key}"`);
    }
  };

  const remove = key => {
    if (mmkv.removeItem(key) !== true || get(key) !== null) {
      throw new Error(`MMKV failed to remove key "${key}"`);
    }
  };

  return { get, set, remove };
};
