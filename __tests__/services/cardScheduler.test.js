import fc from 'fast-check';
import {
  createCardState,
  previewIntervals,
  scheduleCard,
} from '../../services/cardScheduler';
import { TODAY, buildCardState } from '../support/buildLearner';

/** Rates a new card on each of its due dates, and returns the state after each rating. */
const rateOnDueDates = ratings => {
  let cardState = createCardState('alpha-1', TODAY);
  return ratings.map(rating => {
    cardState = scheduleCard(cardState, rating, cardState.dueDate);
    return cardState;
  });
};

const listIntervals = ratings =>
  rateOnDueDates(ratings).map(state => state.intervalDays);

const rateCard = (overrides, rating) =>
  scheduleCard(buildCardState(overrides), rating, TODAY);

const NOT_DUE = { intervalDays: 3, reps: 2, dueDate: '2027-01-11' };

test('a new card has ease 2.5 and is due today', () => {
  expect(createCardState('esg', TODAY)).toEqual({
    termId: 'esg',
    ease: 2.5,
    intervalDays: 0,
    dueDate: '2027-01-10',
    reps: 0,
    lapses: 0,
    lastIncorrectDate: null,
  });
});

describe('a due card', () => {
  test('Good from new gives 1, 3, 8, 20, 50, 125, 313, 365', () => {
    expect(listIntervals(Array(8).fill('good'))).toEqual([
      1, 3, 8, 20, 50, 125, 313, 365,
    ]);
  });

  test('Hard from new gives 1, 2, 3, 4, 5, 6, 8, 10, 12', () => {
    expect(listIntervals(Array(9).fill('hard'))).toEqual([
      1, 2, 3, 4, 5, 6, 8, 10, 12,
    ]);
  });

  test('Good after Again restarts at 1 and grows by the lower ease', () => {
    expect(
      listIntervals(['good', 'good', 'good', 'again', 'good', 'good', 'good']),
    ).toEqual([1, 3, 8, 0, 1, 3, 7]);
  });

  test('Hard counts as a review, so the Good after it gives 3', () => {
    expect(listIntervals(['hard', 'good'])).toEqual([1, 3]);
  });

  test('interval 50 at ease 2.2 gives 110, not 111', () => {
    expect(
      rateCard({ intervalDays: 50, ease: 2.2, reps: 5 }, 'good').intervalDays,
    ).toBe(110);
  });

  test('Again makes the card due today and records the lapse', () => {
    expect(
      rateCard(
        { intervalDays: 20, reps: 4, lapses: 1, dueDate: '2027-01-02' },
        'again',
      ),
    ).toEqual({
      termId: 'alpha-1',
      ease: 2.3,
      intervalDays: 0,
      dueDate: '2027-01-10',
      reps: 0,
      lapses: 2,
      lastIncorrectDate: '2027-01-10',
    });
  });

  test('Hard lowers ease by 0.15 down to 1.3, to two decimals', () => {
    expect(
      rateOnDueDates(Array(9).fill('hard')).map(state => state.ease),
    ).toEqual([2.35, 2.2, 2.05, 1.9, 1.75, 1.6, 1.45, 1.3, 1.3]);
  });

  test('Again lowers ease by 0.2 down to 1.3, to two decimals', () => {
    expect(
      rateOnDueDates(Array(7).fill('again')).map(state => state.ease),
    ).toEqual([2.3, 2.1, 1.9, 1.7, 1.5, 1.3, 1.3]);
  });

  test('an overdue card is scheduled from today', () => {
    expect(
      rateCard({ intervalDays: 3, reps: 2, dueDate: '2026-12-01' }, 'good')
        .dueDate,
    ).toBe('2027-01-18');
  });

  test('Good 30 times ends at interval 365 with a valid date', () => {
    expect(rateOnDueDates(Array(30).fill('good')).at(-1)).toMatchObject({
      ease: 2.5,
      intervalDays: 365,
      dueDate: '2051-06-08',
    });
  });

  test('ease and interval stay in range for any ratings', () => {
    const ratingsArbitrary = fc.array(
      fc.constantFrom('again', 'hard', 'good', 'good'),
      { minLength: 1, maxLength: 60, size: 'max' },
    );
    fc.assert(
      fc.property(ratingsArbitrary, ratings => {
        const { ease, intervalDays } = rateOnDueDates(ratings).at(-1);
        expect(ease).toBeGreaterThanOrEqual(1.3);
        expect(ease).toBeLessThanOrEqual(3);
        expect(intervalDays).toBeLessThanOrEqual(365);
        expect(Number.isInteger(intervalDays)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('extra practice', () => {
  test.each(['hard', 'good'])('%s leaves the schedule unchanged', rating => {
    expect(rateCard(NOT_DUE, rating)).toEqual(buildCardState(NOT_DUE));
  });

  test('Again still applies', () => {
    expect(rateCard(NOT_DUE, 'again')).toMatchObject({
      intervalDays: 0,
      dueDate: '2027-01-10',
      lapses: 1,
    });
  });

  test('Good clears an earlier lastIncorrectDate', () => {
    expect(
      rateCard({ ...NOT_DUE, lastIncorrectDate: '2027-01-09' }, 'good')
        .lastIncorrectDate,
    ).toBeNull();
  });
});

describe('lastIncorrectDate', () => {
  test.each([
    ['good', '2027-01-09', null],
    ['good', '2027-01-10', '2027-01-10'],
    ['hard', '2027-01-09', '2027-01-09'],
    ['again', '2027-01-09', '2027-01-10'],
  ])(
    '%s on 2027-01-10 changes %s to %s',
    (rating, lastIncorrectDate, expectedDate) => {
      expect(rateCard({ lastIncorrectDate }, rating).lastIncorrectDate).toBe(
        expectedDate,
      );
    },
  );
});

describe('previewIntervals', () => {
  test('gives the interval of each rating on a due card', () => {
    expect(
      previewIntervals(buildCardState({ intervalDays: 8, reps: 3 }), TODAY),
    ).toEqual({ again: 0, hard: 10, good: 20 });
  });

  test('gives no interval for Hard and Good on extra practice', () => {
    expect(previewIntervals(buildCardState(NOT_DUE), TODAY)).toEqual({
      again: 0,
      hard: null,
      good: null,
    });
  });
});
