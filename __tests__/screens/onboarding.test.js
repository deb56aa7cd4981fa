import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
} from '../support/appDriver';
import { finishTransition, renderApp } from '../support/renderApp';

const PAGE_WIDTH = 390;

const scrollPager = pagePosition => {
  const pager = screen.UNSAFE_getByProps({ pagingEnabled: true });
  fireEvent(pager, 'layout', {
    nativeEvent: { layout: { width: PAGE_WIDTH } },
  });
  fireEvent.scroll(pager, {
    nativeEvent: { contentOffset: { x: pagePosition * PAGE_WIDTH } },
  });
  finishTransition();
};

let app;
beforeEach(() => {
  app = renderApp({ learner: {} });
});

test('the first panel says what the app teaches, and hides the others', () => {
  expectText('Speak fluent ESG');
  expectText('23 terms');
  expectLabel('Page 1 of 3');
  expectNoText('Free and private');
});

test('Next shows the panel on privacy and offline use', () => {
  press('Next');

  expectText('Free and private');
  expectText('Works offline');
  expectLabel('Page 2 of 3');
});

test('the goal picker offers 20, 50 and 100 XP, with 50 selected', () => {
  press('Next', 'Next');

  expect(listLabels(/ XP$/).map(label => label.split(', ').at(-1))).toEqual([
    '20 XP',
    '50 XP',
    '100 XP',
  ]);
  expect(getControl('Regular')).toBeChecked();
});

test('a swipe moves forward and back between the panels', () => {
  scrollPager(2);
  expectText('Pick a daily goal');

  scrollPager(1);
  expectText('Free and private');
});

test('a swipe in progress keeps the current panel', () => {
  scrollPager(0.6);

  expectLabel('Page 1 of 3');
});

test('Start learning opens the Path with the chosen goal', () => {
  press('Next', 'Next', 'Serious', 'Start learning');

  expectLabel('0 of 100 XP today');
});

test('Skip sets 50 XP, even after another goal was selected', () => {
  press('Next', 'Next', 'Casual', 'Skip');

  expectLabel('0 of 50 XP today');
});

test('onboarding does not return at the next launch', () => {
  press('Skip');

  app.relaunchApp();

  expectLabel('Alpha, available');
});

test('unfinished onboarding returns at the next launch', () => {
  press('Next');

  app.relaunchApp();

  expectText('Speak fluent ESG');
});
