const CORRUPT_JSON = '{"truncated":';

/**
 * The storage contract over `backend`, which has get, set and delete like a Map,
 * with switches for faults. A corrupt key reads as invalid JSON until it is
 * written or removed.
 */
export const createFakeStorage = (backend = new Map()) => {
  const corruptKeys = new Set();
  let remainingWriteCount = Infinity;
  let isReadFailing = false;

  const consumeWrite = key => {
    if (remainingWriteCount <= 0) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    remainingWriteCount -= 1;
    corruptKeys.delete(key);
  };

  return {
    get: key => {
      if (isReadFailing) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      return corruptKeys.has(key) ? CORRUPT_JSON : (backend.get(key) ?? null);
    },
    set: (key, value) => {
      consumeWrite(key);
      backend.set(key, value);
    },
    remove: key => {
      consumeWrite(key);
      backend.delete(key);
    },
    /** 0 fails every write from now on, and Infinity none. */
    failWritesAfter: writeCount => {
      remainingWriteCount = writeCount;
    },
    setReadFailure: isFailing => {
      isReadFailing = isFailing;
    },
    corruptKey: key => {
      corruptKeys.add(key);
    },
  };
};
