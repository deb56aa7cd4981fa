import { expectLabel, expectText, press } from '../support/appDriver';
import { setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { buildContent, buildLearner } from '../support/screenFixtures';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

const launchWithoutStorage = () => {
  const app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
  app.storage.setReadFailure(true);
  app.relaunchApp();
  return app;
};

/** Leaves a goal of 100 XP unsaved, then opens a module that cannot render. */
const failRenderWithPendingWrite = () => {
  const fixtureContent = buildContent();
  fixtureContent.moduleFiles[0].module.description = { isInvalidChild: true };
  const app = renderApp({ content: fixtureContent });
  app.storage.failWritesAfter(0);
  press('Settings', '100 XP', 'Path', 'Alpha');
  app.storage.failWritesAfter(Infinity);
  expectText('Something went wrong');
  return app;
};

test('unreadable storage shows the error screen, also after Restart', () => {
  launchWithoutStorage();
  expectText('Something went wrong');

  press('Restart');

  expectText('Something went wrong');
});

test('Restart shows the stored progress once storage is readable', () => {
  const app = launchWithoutStorage();

  app.storage.setReadFailure(false);
  press('Restart');

  expectLabel('Alpha, completed');
});

test('Restart after a render error keeps and saves the unsaved changes', () => {
  const app = failRenderWithPendingWrite();

  press('Restart');

  expectLabel('0 of 100 XP today');
  expect(app.readStoredValue('profile').dailyGoalXp).toBe(100);
});

test('going to the background from the error screen saves the unsaved changes', () => {
  const app = failRenderWithPendingWrite();

  setAppState('background');

  expect(app.readStoredValue('profile').dailyGoalXp).toBe(100);
});
