import {
  applyAnswers,
  applyRating,
  setDueToday,
} from '../../services/cardStates';
import { TODAY, buildCardState } from '../support/buildLearner';

const MASTERED_STATE = buildCardState({
  intervalDays: 20,
  reps: 4,
  dueDate: '2027-01-25',
});

const buildStateMap = overrides =>
  new Map([['alpha-1', { ...MASTERED_STATE, ...overrides }]]);

const answerTerm = (cardStates, ...results) =>
  applyAnswers(
    cardStates,
    results.map(isCorrect => ({ termId: 'alpha-1', isCorrect })),
    TODAY,
  ).get('alpha-1');

test('a rating creates the state of an unseen term', () => {
  expect(
    applyRating(new Map(), 'alpha-1', 'good', TODAY).get('alpha-1'),
  ).toMatchObject({ intervalDays: 1, dueDate: '2027-01-11', reps: 1 });
});

test('a rating leaves the previous Map unchanged', () => {
  const cardStates = buildStateMap();

  applyRating(cardStates, 'alpha-1', 'again', TODAY);

  expect(cardStates).toEqual(buildStateMap());
});

test('a wrong answer sets lastIncorrectDate and changes no schedule', () => {
  expect(answerTerm(buildStateMap(), false)).toEqual({
    ...MASTERED_STATE,
    lastIncorrectDate: '2027-01-10',
  });
});

test('a wrong answer on an unseen term creates the default state, due today', () => {
  expect(answerTerm(new Map(), false)).toEqual(
    buildCardState({ lastIncorrectDate: '2027-01-10' }),
  );
});

test('a correct answer leaves an unseen term unseen', () => {
  expect(answerTerm(new Map(), true)).toBeUndefined();
});

test('a correct answer on a later date clears lastIncorrectDate', () => {
  expect(
    answerTerm(buildStateMap({ lastIncorrectDate: '2027-01-09' }), true),
  ).toEqual(MASTERED_STATE);
});

test('a correct answer after a wrong one on the same date keeps the term weak', () => {
  expect(answerTerm(buildStateMap(), false, true).lastIncorrectDate).toBe(
    '2027-01-10',
  );
});

test('setDueToday creates the default state of an unseen term', () => {
  expect(setDueToday(new Map(), 'alpha-1', TODAY).get('alpha-1')).toEqual(
    buildCardState(),
  );
});

test('setDueToday changes only dueDate of a studied term', () => {
  expect(setDueToday(buildStateMap(), 'alpha-1', TODAY).get('alpha-1')).toEqual(
    { ...MASTERED_STATE, dueDate: '2027-01-10' },
  );
});
