import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { content } from '../../content';
import {
  answerItems,
  expectLabel,
  expectNoText,
  expectText,
  getControl,
  listLabels,
  press,
  queryControl,
} from '../support/appDriver';
import { advanceTimers } from '../support/appSystem';
import { finishTransition, renderApp } from '../support/renderApp';
import { ALL_MODULE_IDS, buildLearner } from '../support/screenFixtures';
import { countStackScreens } from '../support/screenTree';

const NODE_PATTERN = /, (locked|available|completed)$/;

const scrollPath = y => {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 5700 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  finishTransition();
};

test('a new learner sees the units, the first module available and the rest locked', () => {
  renderApp();

  expectText('First unit');
  expectText('Second unit');
  expect(listLabels(NODE_PATTERN)).toEqual([
    'Alpha, available',
    'Beta, locked',
    'Gamma, locked',
    'Expert Challenge, locked',
  ]);
});

test('a completed module shows its best score, and the following one is up next', () => {
  renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });

  expect(getControl('Alpha, completed')).toHaveTextContent(/Best score 90%/);
  expect(getControl('Beta, available')).toHaveTextContent(/Up next/);
});

test('mid-course, the Path opens at the current module', () => {
  const completedIds = content.moduleFiles
    .slice(0, 30)
    .map(file => file.module.id);
  renderApp({ content, learner: buildLearner({ completedIds }) });

  expectLabel(`${content.moduleFiles[30].module.title}, available`);
  expect(queryControl('ESG basics')).not.toBeOnTheScreen();
});

test('the toast of a locked node names the first incomplete module', () => {
  renderApp();

  press('Gamma');

  expectText('Complete Alpha first');
  expect(countStackScreens()).toBe(1);
});

test('a toast disappears by itself', () => {
  renderApp();
  press('Beta');

  advanceTimers(4000);

  expectNoText('Complete Alpha first');
});

test.each([
  [null, /Not attempted/],
  [84, /Best score 84%/],
])(
  'with every module complete and expertBestPct %s, the Expert node reads %s',
  (expertBestPct, detail) => {
    renderApp({
      learner: buildLearner({
        completedIds: ALL_MODULE_IDS,
        profile: { expertBestPct },
      }),
    });

    expect(getControl('Expert Challenge, available')).toHaveTextContent(detail);
  },
);

test('recycled rows show the right status after scrolling away and back', () => {
  renderApp({ content });
  press('ESG basics', 'Quiz');
  answerItems(10);
  press('Continue', 'Back');

  scrollPath(4000);
  expect(queryControl('ESG basics')).not.toBeOnTheScreen();
  expectLabel(`${content.moduleFiles[34].module.title}, locked`);
  expect(listLabels(/, (available|completed)$/)).toEqual([]);

  scrollPath(0);
  expect(listLabels(/, (available|completed)$/).sort()).toEqual([
    'ESG basics, completed',
    'Sustainability concepts, available',
  ]);
});
