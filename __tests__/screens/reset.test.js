import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { STORAGE_KEYS } from '../../repositories/learnerRepository';
import {
  enterText,
  expectLabel,
  expectText,
  getControl,
  press,
} from '../support/appDriver';
import { getAnnouncements, setAppState } from '../support/appSystem';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import { buildCards, buildLearner } from '../support/screenFixtures';
import { findScrollView } from '../support/screenTree';

const FIELD_LABEL = 'Type RESET to confirm';
const FAILURE_MESSAGE = "Progress couldn't be reset. Please try again.";

let app;
beforeEach(() => {
  app = renderApp({
    learner: buildLearner({
      profile: { totalXp: 60, theme: 'dark' },
      completedIds: ['alpha'],
      dailyLogs: [buildDailyLog(TODAY, 60)],
      cardStates: buildCards('alpha', 2),
      sessionRecords: [{ id: 'record-1' }],
    }),
  });
  press('Settings', 'Reset progress');
});

const submitReset = text => {
  enterText(FIELD_LABEL, text);
  press('Reset');
};

test.each(['RESET', 'reset', '  Reset '])(
  '"%s" removes every key and shows onboarding',
  text => {
    submitReset(text);

    expectText('Speak fluent ESG');
    expect(STORAGE_KEYS.filter(key => app.storage.get(key) !== null)).toEqual(
      [],
    );
  },
);

test.each(['', 'RESETS'])('"%s" shows an error and removes nothing', text => {
  submitReset(text);

  expectText('Type the word RESET first.');
  expect(app.readStoredValue('profile').totalXp).toBe(60);
});

test("the keyboard's return key submits the confirmation", () => {
  enterText(FIELD_LABEL, 'reset');

  fireEvent(getControl(FIELD_LABEL), 'submitEditing');

  expectText('Speak fluent ESG');
});

test('the field takes the focus once the dialog has appeared', () => {
  expect(TextInput.prototype.focus.mock.contexts).toContain(
    screen.UNSAFE_getByType(TextInput).instance,
  );
});

test('with the keyboard open, the buttons can be scrolled to and take the first tap', () => {
  expect(
    findScrollView(getControl('Reset')).props.keyboardShouldPersistTaps,
  ).toBe('handled');
});

test('Cancel keeps the progress and discards the typed word', () => {
  enterText(FIELD_LABEL, 'RESET');

  press('Cancel', 'Reset progress');

  expect(getControl(FIELD_LABEL)).toHaveDisplayValue('');
  expect(app.readStoredValue('profile').totalXp).toBe(60);
});

test('a reset restores the system theme', () => {
  submitReset('RESET');

  expect(app.setNativeColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a failed reset is shown and announced', () => {
  app.storage.failWritesAfter(0);

  submitReset('RESET');

  expectText(FAILURE_MESSAGE);
  expect(getAnnouncements()).toContain(FAILURE_MESSAGE);
});

test('a failed reset can be repeated', () => {
  app.storage.failWritesAfter(0);
  submitReset('RESET');

  app.storage.failWritesAfter(Infinity);
  press('Reset');

  expectText('Speak fluent ESG');
});

test('a reset that fails halfway loses no progress once storage recovers', () => {
  app.storage.failWritesAfter(3);
  submitReset('RESET');
  press('Cancel');

  app.storage.failWritesAfter(Infinity);
  setAppState('background');
  app.relaunchApp();

  expectLabel('Alpha, completed');
  expectLabel('60 of 50 XP today');
  expect(app.readStoredValue('sessionRecords')).toEqual([{ id: 'record-1' }]);
});
