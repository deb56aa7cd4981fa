import { createLearnerStore } from '../../context/learnerStore';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeStorage } from '../../dev/fakeStorage';
import { writeStoredLearner } from '../../dev/seededLearners';
import { createLearnerRepository } from '../../repositories/learnerRepository';
import { buildContent } from './buildContent';
import { TODAY } from './buildLearner';

/** The storage and clock that outlive a launch. `storedValues` holds JSON values by key. */
export const createDevice = ({
  storedValues = {},
  content = buildContent(),
  clock = createFakeClock(TODAY),
} = {}) => {
  const backend = new Map();
  const storage = createFakeStorage(backend);
  writeStoredLearner(storage, storedValues);
  return { backend, storage, content, clock, onSaveError: jest.fn() };
};

/** Loads and then saves, as the app does at launch. */
export const launchStore = ({ storage, migrations, ...dependencies }) => {
  const store = createLearnerStore({
    ...dependencies,
    repository: createLearnerRepository(storage, migrations),
  });
  store.getState();
  store.savePendingChanges();
  return store;
};

export const getLearnerData = store => store.getState().learnerData;

export const getProfile = store => getLearnerData(store).profile;

export const readStoredValue = ({ backend }, key) =>
  JSON.parse(backend.get(key));

/** Returns an array that receives the key of each later call of `methodName`. */
export const recordKeys = ({ storage }, methodName) => {
  const keys = [];
  const callMethod = storage[methodName];
  storage[methodName] = (key, value) => {
    keys.push(key);
    return callMethod(key, value);
  };
  return keys;
};
