import fc from 'fast-check';
import { DEFAULT_MODULES, buildContent } from '../support/buildContent';
import {
  buildSessionResult,
  getStatuses,
  listUnlockedIds,
} from '../support/buildLearner';
import {
  createDevice,
  getLearnerData,
  getProfile,
  launchStore,
} from '../support/storeHarness';
import {
  INITIAL_PROGRESS,
  addSession,
  deriveProfile,
  formatDay,
} from './learnerModel';

const STATUS_RANKS = { locked: 0, available: 1, completed: 2 };
const ALL_MODULES = [...DEFAULT_MODULES, { id: 'delta', unitId: 'second' }];

const expectConsistentData = ({ profile, dailyLogs, cardStates }) => {
  expect(profile.totalXp).toBe(
    dailyLogs.reduce((total, log) => total + log.xp, 0),
  );
  const invalidStates = [...cardStates.values()].filter(
    ({ ease, intervalDays }) =>
      !(ease >= 1.3 && ease <= 3 && intervalDays >= 0 && intervalDays <= 365),
  );
  expect(invalidStates).toEqual([]);
};

const expectNothingLockedAgain = (previousData, learnerData) => {
  const previousStatuses = getStatuses(previousData);
  const loweredStatuses = Object.entries(getStatuses(learnerData)).filter(
    ([id, status]) =>
      STATUS_RANKS[status] < STATUS_RANKS[previousStatuses[id] ?? 'locked'],
  );
  expect(loweredStatuses).toEqual([]);
  expect(listUnlockedIds(learnerData)).toEqual(
    expect.arrayContaining(listUnlockedIds(previousData)),
  );
};

const setWriteFailure = (model, { device, store }, isFailing) => {
  model.isFailing = isFailing;
  device.storage.failWritesAfter(isFailing ? 0 : Infinity);
  store.savePendingChanges();
};

const finishSession = (model, { store }, { type, moduleIndex, correct }) => {
  const openIds = Object.entries(getStatuses(getLearnerData(store)))
    .filter(([, status]) => status !== 'locked')
    .map(([id]) => id);
  const moduleId =
    type === 'expert' ? 'expert' : openIds[moduleIndex % openIds.length];
  // 4 answers, because the smallest module has 4 terms.
  const session = { type, moduleId, correct, total: 4 };
  store.finishSession(buildSessionResult(session));
  model.progress = addSession(model.progress, session, model.day);
};

const relaunchStore = (model, system) => {
  system.store = launchStore(system.device);
  model.progress = model.savedProgress;
};

/** Runs `action`, then checks the invariants and records what a restart must find. */
const runAndCheck = (model, system, action) => {
  action();
  const learnerData = getLearnerData(system.store);
  expect(learnerData.profile).toMatchObject(deriveProfile(model.progress));
  expectConsistentData(learnerData);
  expectNothingLockedAgain(model.savedData, learnerData);
  if (!model.isFailing) {
    model.savedProgress = model.progress;
    model.savedData = learnerData;
  }
};

const createCommand = (name, inputArbitrary, runCommand) =>
  inputArbitrary.map(input => ({
    check: () => true,
    run: (model, system) =>
      runAndCheck(model, system, () => runCommand(model, system, input)),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));

const sessionArbitrary = fc.record({
  type: fc.constantFrom('flash', 'quiz', 'pairs', 'expert'),
  moduleIndex: fc.nat(3),
  correct: fc.constantFrom(0, 2, 3, 4, 4, 4),
});
const ratingsArbitrary = fc.array(
  fc.constantFrom('again', 'hard', 'good', 'good'),
  { maxLength: 4 },
);

const moveClock = (model, { device, store }, dayCount) => {
  model.day += dayCount;
  device.clock.setDate(formatDay(model.day));
  store.refreshDate();
};

const COMMANDS = [
  createCommand('finishSession', sessionArbitrary, finishSession),
  createCommand(
    'finishSessionOnNextDay',
    sessionArbitrary,
    (model, system, session) => {
      moveClock(model, system, 1);
      finishSession(model, system, session);
    },
  ),
  createCommand(
    'rateAndQuit',
    ratingsArbitrary,
    (model, { device, store }, ratings) => {
      ratings.forEach((rating, index) =>
        store.rateCard(device.content.termIds[index], rating),
      );
      store.quitSession();
    },
  ),
  createCommand(
    'changeGoal',
    fc.constantFrom(20, 50, 100),
    (model, { store }, dailyGoalXp) => {
      store.updateProfile({ dailyGoalXp });
      expect(getProfile(store).dailyGoalXp).toBe(dailyGoalXp);
    },
  ),
  createCommand(
    'moveClock',
    fc.constantFrom(-400, -2, -1, 1, 2, 30, 400),
    moveClock,
  ),
  createCommand(
    'setWriteFailure',
    fc.constantFrom(true, false, false),
    setWriteFailure,
  ),
  createCommand('restart', fc.constant(null), (model, system) => {
    relaunchStore(model, system);
    if (!model.isFailing) {
      expect(getLearnerData(system.store)).toEqual(model.savedData);
    }
  }),
  // The first write is dailyLogs, so one write is enough to keep the session.
  createCommand(
    'interruptSave',
    fc.tuple(sessionArbitrary, fc.nat(5)),
    (model, system, [session, writeCount]) => {
      runAndCheck(model, system, () => setWriteFailure(model, system, false));
      system.device.storage.failWritesAfter(writeCount);
      finishSession(model, system, session);
      if (writeCount > 0) {
        model.savedProgress = model.progress;
      }
      system.device.storage.failWritesAfter(Infinity);
      relaunchStore(model, system);
    },
  ),
  createCommand(
    'updateContent',
    fc.shuffledSubarray(ALL_MODULES, { minLength: 1 }),
    (model, system, modules) => {
      system.device.content = buildContent(modules);
      relaunchStore(model, system);
    },
  ),
];

const createInitialState = () => {
  const device = createDevice();
  const store = launchStore(device);
  store.updateProfile({ onboarded: true });
  return {
    real: { device, store },
    model: {
      day: 0,
      isFailing: false,
      progress: INITIAL_PROGRESS,
      savedProgress: INITIAL_PROGRESS,
      savedData: getLearnerData(store),
    },
  };
};

test('the store agrees with the model over any sequence of commands', () => {
  fc.assert(
    fc.property(
      fc.commands(COMMANDS, { maxCommands: 60, size: 'max' }),
      commands => fc.modelRun(createInitialState, commands),
    ),
    { seed: 6, numRuns: 100 },
  );
});
