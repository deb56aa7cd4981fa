import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
} from '../support/appDriver';
import { setSystemColorScheme } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import { buildLearner } from '../support/screenFixtures';

const LIGHT_TEXT = { color: '#131313' };
const DARK_TEXT = { color: '#F2F4F2' };

const openSettings = options => {
  const app = renderApp(options);
  press('Settings');
  return app;
};

test('a new goal applies to today, and an earlier day keeps its goal', () => {
  openSettings({
    learner: buildLearner({
      dailyLogs: [buildDailyLog('2027-01-09', 60), buildDailyLog(TODAY, 60)],
    }),
  });

  press('100 XP', 'Progress');

  expect(listLabels(/^S\w+day, /)).toEqual([
    'Saturday, 60 XP, goal met',
    'Sunday, 60 XP',
  ]);
  expectLabel('Daily goal, 60 of 100 XP');
});

test('the goal, theme and sound settings survive a restart', () => {
  const app = openSettings();
  press('20 XP', 'Dark', 'Sound');

  app.relaunchApp();
  press('Settings');

  expect(getControl('20 XP')).toBeChecked();
  expect(getControl('Dark')).toBeChecked();
  expect(getControl('Sound')).not.toBeChecked();
});

test('the System theme follows the system live', () => {
  openSettings();
  expect(screen.getByText('Sound')).toHaveStyle(LIGHT_TEXT);

  setSystemColorScheme('dark');

  expect(screen.getByText('Sound')).toHaveStyle(DARK_TEXT);
});

test.each([
  ['Light', 'dark', LIGHT_TEXT],
  ['Dark', 'light', DARK_TEXT],
])('the %s theme overrides a %s system', (theme, colorScheme, textStyle) => {
  openSettings({ colorScheme });

  press(theme);

  expect(screen.getByText('Sound')).toHaveStyle(textStyle);
});

test('each theme sets the native colour scheme', () => {
  const app = openSettings();

  press('Dark', 'Light', 'System');

  expect(app.setNativeColorScheme.mock.calls.flat()).toEqual([
    'unspecified',
    'dark',
    'light',
    'unspecified',
  ]);
});

test('Privacy says that progress lives on this phone only', () => {
  openSettings();

  press('Privacy');

  expectText('Only on this phone');
});

test('the content version is shown, and opens its page', () => {
  openSettings();

  press('Content version, 2027.01 · 23 terms');

  expectText('Version 2027.01');
});

test('a licence expands to its text', () => {
  openSettings();
  press('Licences');
  expectNoText(/^MIT License/);

  press('@babel/runtime');

  expectText(/^MIT License/);
});
