import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeSoundPlayer } from '../../dev/fakeSoundPlayer';
import { createFakeStorage } from '../../dev/fakeStorage';
import { writeStoredLearner } from '../../dev/seededLearners';
import { announce } from '../../platform/screenReader';
import { advanceTimers, resetSystem } from './appSystem';
import { TODAY } from './buildLearner';
import { buildContent, buildLearner } from './screenFixtures';

jest.useFakeTimers();

/** Longer than the 300 ms for which TransitionGuard ignores touches. */
export const finishTransition = () => advanceTimers(310);

let renderedContent;
export const getRenderedContent = () => renderedContent;

/**
 * Renders the real App on fake dependencies, and returns them.
 * `learner` holds the stored values by key; {} is a fresh install.
 */
export const renderApp = ({
  learner = buildLearner(),
  content = buildContent(),
  colorScheme = 'light',
} = {}) => {
  const storage = createFakeStorage();
  const dependencies = {
    storage,
    content,
    clock: createFakeClock(TODAY),
    soundPlayer: createFakeSoundPlayer(),
    LinearGradient: View,
    announce,
    setNativeColorScheme: jest.fn(),
  };
  let renderResult;

  const launchApp = () => {
    renderResult = render(<App {...dependencies} />);
    finishTransition();
  };

  renderedContent = content;
  resetSystem(colorScheme);
  writeStoredLearner(storage, learner);
  launchApp();

  return {
    ...dependencies,
    readStoredValue: key => JSON.parse(storage.get(key)),
    /** Discards all in-memory state, as the end of the process does. */
    relaunchApp: () => {
      renderResult.unmount();
      launchApp();
    },
  };
};
