import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { screen } from '@testing-library/react-native';
import { content } from '../../content';
import { press } from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { SCREEN_STATES } from '../support/screenStates';
import { describeScreen } from '../support/screenTree';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'];

describe.each(SCREEN_STATES)('$name', ({ showState, hasGreenBar }) => {
  let description;

  beforeAll(() => {
    showState('light');
    description = describeScreen();
    screen.unmount();
  });

  test('each control has a role', () => {
    expect(description.controls).not.toEqual([]);
    expect(
      description.controls.filter(({ role }) => !CONTROL_ROLES.includes(role)),
    ).toEqual([]);
  });

  test('each label starts with a visible text of its control', () => {
    const isLabelValid = ({ label, texts }) =>
      Boolean(label) &&
      (texts.length === 0 || texts.some(text => label.startsWith(text)));

    expect(
      [...description.controls, ...description.fields].filter(
        control => !isLabelValid(control),
      ),
    ).toEqual([]);
  });

  test('each control is at least 48 points in size', () => {
    expect(
      [...description.controls, ...description.fields].filter(
        ({ minSize }) => minSize < 48,
      ),
    ).toEqual([]);
  });

  test('no text is outside a Text element', () => {
    expect(description.rawTexts).toEqual([]);
  });

  test('each icon name resolves to a glyph', () => {
    expect(description.iconNames.filter(name => !glyphMap[name])).toEqual([]);
  });

  test(`the status bar is ${hasGreenBar ? 'light' : 'dark'} in the light theme`, () => {
    expect(description.statusBarStyle).toBe(
      hasGreenBar ? 'light-content' : 'dark-content',
    );
  });
});

test('the icon of each bundled module resolves to a glyph', () => {
  const iconNames = content.moduleFiles.map(file => file.module.icon);

  expect(iconNames.filter(name => !glyphMap[name])).toEqual([]);
});

test('the status bar of a session is light in the dark theme', () => {
  renderApp({ colorScheme: 'dark' });

  press('Alpha', 'Quiz');

  expect(describeScreen().statusBarStyle).toBe('light-content');
});

test('the status bar is light again after a session closes', () => {
  renderApp();

  press('Alpha', 'Quiz', 'Close');

  expect(describeScreen().statusBarStyle).toBe('light-content');
});
