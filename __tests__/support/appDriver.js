// Drives the rendered App as a learner would. Queries skip unfocused screens.
import { act, fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash-es/escapeRegExp';
import { sendSystemBack } from './appSystem';
import { finishTransition, getRenderedContent } from './renderApp';

/** Matches `label`, or a label that continues from it after a comma. */
const createLabelPattern = label => new RegExp(`^${escapeRegExp(label)}(,|$)`);

export const getControl = label =>
  screen.getByLabelText(createLabelPattern(label));

export const queryControl = label =>
  screen.queryByLabelText(createLabelPattern(label));

export const listLabels = pattern =>
  screen
    .queryAllByLabelText(pattern)
    .map(element => element.props.accessibilityLabel);

/** Presses and leaves the timers alone, so TransitionGuard stays active. */
export const pressWithoutDelay = label => fireEvent.press(getControl(label));

/** Presses each control in turn, and waits for the transition after each. */
export const press = (...labels) => {
  for (const label of labels) {
    pressWithoutDelay(label);
    finishTransition();
  }
};

/** Delivers all presses before React renders, as a busy JavaScript thread does. */
export const pressInOneBatch = (...labels) => {
  const controls = labels.map(getControl);
  act(() => controls.forEach(control => fireEvent.press(control)));
  finishTransition();
};

/** The back key on Android, and the back swipe on iOS. */
export const goBackBySystem = () => {
  sendSystemBack();
  finishTransition();
};

export const enterText = (label, text) => {
  fireEvent.changeText(getControl(label), text);
  finishTransition();
};

export const openGlossary = () => press('Look up any term or acronym');

export const searchGlossary = text => enterText('Search the glossary', text);

const listShownTexts = () =>
  screen.getAllByText(/./).map(element => element.props.children);

/** Returns { prompt, explanation, correctLabel, wrongLabel } of the shown question or pair. */
export const getShownItem = () => {
  const { moduleFiles, expertQuestions } = getRenderedContent();
  const shownTexts = listShownTexts();
  const question = moduleFiles
    .flatMap(file => file.questions)
    .concat(expertQuestions)
    .find(({ prompt }) => shownTexts.includes(prompt));
  if (question) {
    const { options, correctIndex } = question;
    return {
      ...question,
      correctLabel: options[correctIndex],
      wrongLabel: options[(correctIndex + 1) % options.length],
    };
  }
  const terms = moduleFiles.flatMap(file => file.terms);
  const correctTerm = terms.find(term => shownTexts.includes(term.definition));
  const wrongTerm = terms.find(
    term => term !== correctTerm && shownTexts.includes(term.term),
  );
  const pair = moduleFiles
    .flatMap(file => file.pairs)
    .find(({ termAId, termBId }) =>
      [correctTerm, wrongTerm].every(({ id }) =>
        [termAId, termBId].includes(id),
      ),
    );
  return {
    termId: correctTerm.id,
    prompt: correctTerm.definition,
    explanation: pair.explanation,
    correctLabel: correctTerm.term,
    wrongLabel: wrongTerm.term,
  };
};

const selectOption = labelField => {
  const item = getShownItem();
  fireEvent.press(screen.getByLabelText(item[labelField]));
  finishTransition();
  return item;
};

export const selectCorrectOption = () => selectOption('correctLabel');
export const selectWrongOption = () => selectOption('wrongLabel');

/** Answers the first `correctCount` of `itemCount` items correctly, and returns the items. */
export const answerItems = (itemCount, correctCount = itemCount) =>
  Array.from({ length: itemCount }, (_, index) => {
    const item =
      index < correctCount ? selectCorrectOption() : selectWrongOption();
    press('Next');
    return item;
  });

export const rateCards = (rating, cardCount = 1) => {
  for (let index = 0; index < cardCount; index += 1) {
    press('Show definition', rating);
  }
};

export const expectText = text =>
  expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = text =>
  expect(screen.queryByText(text)).not.toBeOnTheScreen();

export const expectLabel = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
