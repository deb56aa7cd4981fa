import { Platform } from 'react-native';
import { getControl } from '../support/appDriver';
import { renderApp } from '../support/renderApp';

// PROJECT_PLATFORM is set by jest.config.js.
const { PROJECT_PLATFORM } = global;

test('Platform.OS is the platform of the Jest project', () => {
  expect(Platform.OS).toBe(PROJECT_PLATFORM);
});

test('a tab has the tab role on Android and the button role on iOS', () => {
  renderApp();

  expect(getControl('Path').props.accessibilityRole).toBe(
    { android: 'tab', ios: 'button' }[PROJECT_PLATFORM],
  );
});
