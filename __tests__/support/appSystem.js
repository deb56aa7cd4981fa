// Events of the operating system, sent through the mocks of React Native's Jest preset.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Modal,
  Platform,
  useColorScheme,
} from 'react-native';
import { listStackScreens } from './screenTree';

const appStateListeners = new Set();
const colorSchemeListeners = new Set();
let systemColorScheme;

const addListener = (listeners, listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const subscribeToColorScheme = listener =>
  addListener(colorSchemeListeners, listener);

const useSystemColorScheme = () =>
  useSyncExternalStore(subscribeToColorScheme, () => systemColorScheme);

export const resetSystem = colorScheme => {
  systemColorScheme = colorScheme;
  useColorScheme.mockImplementation(useSystemColorScheme);
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: addListener(appStateListeners, listener),
  }));
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
};

export const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

export const setAppState = appState =>
  act(() => appStateListeners.forEach(listener => listener(appState)));

export const setSystemColorScheme = colorScheme =>
  act(() => {
    systemColorScheme = colorScheme;
    colorSchemeListeners.forEach(listener => listener());
  });

export const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );

/** Android sends the back key to an open Modal, and otherwise to BackHandler. */
const pressHardwareBack = () => {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) {
    fireEvent(modal, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
};

/** Sends the event that the top native screen sends after the iOS back swipe. */
const swipeBack = () => {
  const topScreen = listStackScreens().at(-1);
  fireEvent(
    topScreen,
    topScreen.props.preventNativeDismiss
      ? 'nativeDismissCancelled'
      : 'dismissed',
    { nativeEvent: { dismissCount: 1 } },
  );
};

export const sendSystemBack = Platform.select({
  android: pressHardwareBack,
  ios: swipeBack,
});
