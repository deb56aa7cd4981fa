import {
  calculateMasteryPct,
  countStrengths,
  describeNextReview,
  describeStrength,
} from '../../services/termStrength';
import { buildIds } from '../support/buildContent';
import {
  TODAY,
  buildCardState,
  buildLearnerData,
} from '../support/buildLearner';

const { cardStates } = buildLearnerData({
  cardStates: [
    buildCardState({ termId: 'alpha-1', intervalDays: 6 }),
    buildCardState({ termId: 'alpha-2', intervalDays: 7 }),
    buildCardState({ termId: 'alpha-3', lastIncorrectDate: TODAY }),
    buildCardState({
      termId: 'alpha-4',
      intervalDays: 20,
      lastIncorrectDate: TODAY,
    }),
  ],
});

test.each([
  ['interval 6', 'learning', 'Learning', 'alpha-1'],
  ['interval 7', 'mastered', 'Mastered', 'alpha-2'],
  ['a lastIncorrectDate', 'weak', 'Weak', 'alpha-3'],
  [
    'a lastIncorrectDate and interval 20',
    'weak',
    'Mastered, missed recently',
    'alpha-4',
  ],
  ['no state', 'new', 'New', 'alpha-5'],
])(
  'a term with %s is %s and reads "%s"',
  (_, strength, strengthLabel, termId) => {
    expect(describeStrength(cardStates.get(termId))).toEqual({
      strength,
      strengthLabel,
    });
  },
);

test('countStrengths counts each term once', () => {
  expect(countStrengths(buildIds('alpha', 8), cardStates)).toEqual({
    new: 4,
    learning: 1,
    weak: 2,
    mastered: 1,
  });
});

test('mastery divides intervals of 7 or more, weak or not, by all terms', () => {
  expect(calculateMasteryPct(buildIds('alpha', 8), cardStates)).toBe(25);
});

test.each([
  ['2027-01-01', 'Due for review today'],
  ['2027-01-10', 'Due for review today'],
  ['2027-01-11', 'Next review tomorrow'],
  ['2027-02-01', 'Next review in 22 days'],
])('dueDate %s reads "%s" on 2027-01-10', (dueDate, expectedText) => {
  expect(describeNextReview(buildCardState({ dueDate }), TODAY)).toBe(
    expectedText,
  );
});
