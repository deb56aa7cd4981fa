import { parseArray, parseLearnerData } from './learnerSchemas';
import { MIGRATIONS, runMigrations } from './migrations';

// In write order. dailyLogs precedes profile, so that an interrupted save can
// be repaired from the logs. profile is last, so that schemaVersion rises only
// after every migrated key is stored.
const LEARNER_KEYS = [
  'dailyLogs',
  'moduleProgress',
  'cardStates',
  'achievements',
  'profile',
];
const SESSION_RECORDS_KEY = 'sessionRecords';

export const STORAGE_KEYS = [SESSION_RECORDS_KEY, ...LEARNER_KEYS];

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const serializeValue = value =>
  JSON.stringify(value instanceof Map ? [...value.values()] : value);

export const createLearnerRepository = (storage, migrations = MIGRATIONS) => {
  // A key is pending while its value differs from the one in savedValues.
  let savedValues = {};
  const savedTexts = {};
  let pendingSessionRecords = [];

  const createLearnerData = values => {
    const learnerData = parseLearnerData(values);
    const schemaVersion = migrations.length + 1;
    return {
      ...learnerData,
      profile: { ...learnerData.profile, schemaVersion },
    };
  };

  /** Throws when the storage cannot be read, so that defaults never replace real data. */
  const loadLearnerData = () => {
    const storedValues = {};
    for (const key of LEARNER_KEYS) {
      savedTexts[key] = storage.get(key);
      storedValues[key] = parseJson(savedTexts[key]);
    }
    const migratedValues = runMigrations(storedValues, migrations);
    const learnerData = createLearnerData(migratedValues);
    savedValues = migratedValues === storedValues ? { ...learnerData } : {};
    return learnerData;
  };

  const writeKey = (key, value) => {
    const text = serializeValue(value);
    if (text !== savedTexts[key]) {
      // After a failed write, the stored text is unknown.
      delete savedTexts[key];
      storage.set(key, text);
    }
    savedValues[key] = value;
    savedTexts[key] = text;
  };

  const readAllSessionRecords = () =>
    parseArray(parseJson(storage.get(SESSION_RECORDS_KEY))).concat(
      pendingSessionRecords,
    );

  const appendSessionRecords = () => {
    storage.set(SESSION_RECORDS_KEY, JSON.stringify(readAllSessionRecords()));
    pendingSessionRecords = [];
  };

  /** Writes the pending keys. Throws at the first failure; the rest stay pending. */
  const saveLearnerData = (learnerData, sessionRecord) => {
    if (sessionRecord) {
      pendingSessionRecords.push(sessionRecord);
    }
    for (const key of LEARNER_KEYS) {
      if (learnerData[key] !== savedValues[key]) {
        writeKey(key, learnerData[key]);
      }
    }
    if (pendingSessionRecords.length > 0) {
      appendSessionRecords();
    }
  };

  /**
   * Removes every key and returns default learnerData. Throws on failure, and
   * the next save then rewrites the removed keys.
   */
  const clearLearnerData = () => {
    const sessionRecords = readAllSessionRecords();
    storage.remove(SESSION_RECORDS_KEY);
    pendingSessionRecords = sessionRecords;
    for (const key of LEARNER_KEYS) {
      storage.remove(key);
      delete savedValues[key];
      delete savedTexts[key];
    }
    pendingSessionRecords = [];
    return createLearnerData({});
  };

  return { loadLearnerData, saveLearnerData, clearLearnerData };
};
