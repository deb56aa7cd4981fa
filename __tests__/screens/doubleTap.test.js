import {
  answerItems,
  enterText,
  expectNoText,
  expectText,
  getControl,
  press,
  pressInOneBatch,
  pressWithoutDelay,
  rateCards,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { buildLearner } from '../support/screenFixtures';
import { countStackScreens } from '../support/screenTree';

let app;
beforeEach(() => {
  app = renderApp({ learner: buildLearner({ completedIds: ['alpha'] }) });
});

/** The second tap lands on `secondLabel`, which appeared after the first. */
const doubleTap = (firstLabel, secondLabel) => {
  pressWithoutDelay(firstLabel);
  press(secondLabel);
};

const confirmReset = () => {
  press('Settings', 'Reset progress');
  enterText('Type RESET to confirm', 'RESET');
};

describe('the control that appears under the finger', () => {
  test('after the card, Good does not rate', () => {
    press('Beta', 'Flashcards');

    doubleTap('Beta 1', 'Good');

    expectText('1 / 3');
  });

  test('after Good, the next card does not flip', () => {
    press('Beta', 'Flashcards', 'Show definition');

    doubleTap('Good', 'Show definition');

    expectText('2 / 3');
    expectNoText('Definition of Beta 2.');
  });

  test('after Quiz, an option does not answer', () => {
    press('Beta');

    doubleTap('Quiz', 'Right option');

    expectNoText('Correct');
  });

  test('after an option, Next does not skip the explanation', () => {
    press('Beta', 'Quiz');

    doubleTap('Right option', 'Next');

    expectText('Correct');
  });

  test('after Next, an option does not answer', () => {
    press('Beta', 'Quiz', 'Right option');

    doubleTap('Next', 'Right option');

    expectText('2 / 3');
    expectNoText('Correct');
  });

  test('after the last Next, Continue does not close the summary', () => {
    press('Beta', 'Quiz');
    answerItems(2);
    press('Right option');

    doubleTap('Next', 'Continue');

    expectText('Module complete');
  });

  test('after Back, the Path does not open a module', () => {
    press('Beta');

    doubleTap('Back', 'Alpha');

    expect(countStackScreens()).toBe(1);
  });

  test('after Close, Quit does not confirm', () => {
    press('Beta', 'Quiz', 'Right option');

    doubleTap('Close', 'Quit');

    expectText('Quit this lesson?');
  });

  test('after Keep going, an option does not answer', () => {
    press('Beta', 'Quiz', 'Right option', 'Next', 'Close');

    doubleTap('Keep going', 'Wrong option A');

    expectNoText('Not quite');
  });

  test('after Cancel in the reset dialog, a setting does not change', () => {
    press('Settings', 'Reset progress');

    doubleTap('Cancel', 'Sound');

    expect(getControl('Sound')).toBeChecked();
  });

  test('after Next in onboarding, Start learning does not skip the goal picker', () => {
    confirmReset();
    press('Reset', 'Next');

    doubleTap('Next', 'Start learning');

    expectText('Pick a daily goal');
  });

  test('after Start learning that follows a reset, a tab does not open', () => {
    confirmReset();
    press('Reset', 'Next', 'Next');

    doubleTap('Start learning', 'Progress');

    expect(getControl('Path')).toBeSelected();
  });
});

describe('two presses before a render', () => {
  test('on Good give one rating', () => {
    press('Beta', 'Flashcards', 'Show definition');

    pressInOneBatch('Good', 'Good');

    expectText('2 / 3');
    expect(app.readStoredValue('cardStates')).toMatchObject([
      { termId: 'beta-1', reps: 1 },
    ]);
  });

  test('on the last rating give one record', () => {
    press('Beta', 'Flashcards');
    rateCards('Good', 2);
    press('Show definition');

    pressInOneBatch('Good', 'Good');

    expect(app.readStoredValue('sessionRecords')).toHaveLength(1);
  });

  test('on two options give the first answer only', () => {
    press('Beta', 'Quiz');

    pressInOneBatch('Wrong option A', 'Right option');

    expectText('Not quite');
    expect(app.soundPlayer.playedClips).toEqual(['wrong']);
  });

  test('on Next advance by one question', () => {
    press('Beta', 'Quiz', 'Right option');

    pressInOneBatch('Next', 'Next');

    expectText('2 / 3');
  });

  test('on the last option and on the last Next give one record and one summary', () => {
    press('Beta', 'Quiz');
    answerItems(2);

    pressInOneBatch('Right option', 'Right option');
    pressInOneBatch('Next', 'Next');

    expect(app.readStoredValue('sessionRecords')).toHaveLength(1);
    expect(countStackScreens()).toBe(3);
  });

  test.each([
    ['Beta', [], 2],
    ['Start', [], 2],
    ['Quiz', ['Beta'], 3],
    ['Next module', ['Alpha'], 2],
    ['Alpha 2', ['Alpha', 'Alpha 1'], 4],
    ['Back', ['Alpha', 'Alpha 1'], 2],
    ['Close', ['Beta', 'Quiz'], 2],
    ['Quit', ['Beta', 'Quiz', 'Right option', 'Close'], 2],
  ])('on %s, after %j, navigate once', (label, previousLabels, screenCount) => {
    press(...previousLabels);

    pressInOneBatch(label, label);

    expect(countStackScreens()).toBe(screenCount);
  });

  test('on Flashcards and Quiz open one session', () => {
    press('Beta');

    pressInOneBatch('Flashcards', 'Quiz');

    expect(countStackScreens()).toBe(3);
  });

  test.each([
    ['Continue', 2],
    ['Try again', 3],
  ])('on %s in the summary navigate once', (label, screenCount) => {
    press('Beta', 'Quiz');
    answerItems(3, 0);

    pressInOneBatch(label, label);

    expect(countStackScreens()).toBe(screenCount);
  });
});
