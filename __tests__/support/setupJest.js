import { format } from 'node:util';

// Reanimated logs this at import, in development, when the system setting is on.
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

// Any other console error or warning fails the test, unless the test spies on console.
const consoleMessages = [];
const recordMessage = (...values) => {
  const message = format(...values);
  if (!message.startsWith(REDUCED_MOTION_NOTICE)) {
    consoleMessages.push(message);
  }
};
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  if (consoleMessages.length > 0) {
    const output = consoleMessages.splice(0).join('\n');
    throw new Error(`Unexpected console output:\n${output}`);
  }
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();
