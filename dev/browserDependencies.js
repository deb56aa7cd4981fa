import { View } from 'react-native';
import { systemClock } from '../platform/systemClock';
import { addDays } from '../utils/dates';
import { createFakeSoundPlayer } from './fakeSoundPlayer';
import { createFakeStorage } from './fakeStorage';

const DAY_OFFSET_KEY = 'dev:dayOffset';
const DAY_MS = 24 * 60 * 60 * 1000;

export const getDayOffset = () => Number(localStorage.getItem(DAY_OFFSET_KEY));

export const setDayOffset = dayOffset =>
  localStorage.setItem(DAY_OFFSET_KEY, String(dayOffset));

const CssGradient = ({ colors, style, children }) => (
  <View
    style={[style, { backgroundImage: `linear-gradient(${colors.join()})` }]}
  >
    {children}
  </View>
);

/** Every prop of App except `content`. */
export const createBrowserDependencies = () => ({
  storage: createFakeStorage({
    get: key => localStorage.getItem(key),
    set: (key, value) => localStorage.setItem(key, value),
    delete: key => localStorage.removeItem(key),
  }),
  soundPlayer: createFakeSoundPlayer(),
  clock: {
    getCurrentTime: () =>
      new Date(Date.now() + getDayOffset() * DAY_MS).toISOString(),
    getLocalDate: () => addDays(systemClock.getLocalDate(), getDayOffset()),
  },
  LinearGradient: CssGradient,
  announce: message => console.debug(`Screen reader: ${message}`),
  setNativeColorScheme: scheme => {
    document.documentElement.style.colorScheme =
      scheme === 'unspecified' ? 'light dark' : scheme;
  },
});
