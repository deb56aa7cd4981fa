import {
  getFollowUpStep,
  getModuleStepType,
  getTodayPlan,
} from '../../services/nextStep';
import { buildContent, buildIds } from '../support/buildContent';
import {
  TODAY,
  buildCardStates,
  buildLearnerData,
} from '../support/buildLearner';

const content = buildContent();
const ALL_MODULE_IDS = ['alpha', 'beta', 'gamma'];

const buildSeenStates = termIds =>
  buildCardStates(termIds, { intervalDays: 3, dueDate: '2027-01-12' });

describe("a module's next step", () => {
  test.each([
    ['flash', 'with one unseen term', 'alpha', 11, []],
    ['flash', 'when completed with unseen terms', 'alpha', 0, ['alpha']],
    ['quiz', 'once every term is seen', 'alpha', 12, []],
    ['pairs', 'once seen and completed', 'alpha', 12, ['alpha']],
    ['module', 'once seen and completed without pairs', 'gamma', 4, ['gamma']],
  ])('is %s %s', (expectedType, _, moduleId, seenCount, completedIds) => {
    const learnerData = buildLearnerData({
      cardStates: buildSeenStates(buildIds(moduleId, seenCount)),
      completedIds,
    });

    expect(getModuleStepType(content.getModule(moduleId), learnerData)).toBe(
      expectedType,
    );
  });
});

describe("today's plan", () => {
  const getPlan = learnerOptions =>
    getTodayPlan(buildLearnerData(learnerOptions), content, TODAY);
  const buildDueStates = count =>
    buildCardStates(content.termIds.slice(0, count));

  test("leads a new learner to the first module's flashcards", () => {
    expect(getPlan()).toEqual({
      lead: 'step',
      step: { type: 'flash', moduleId: 'alpha' },
      reviewCount: 0,
      isReviewDone: false,
    });
  });

  test.each([
    [9, 'step', 9],
    [10, 'review', 10],
    [28, 'review', 10],
  ])(
    'with %i cards due leads with the %s and reviews %i',
    (dueCount, lead, reviewCount) => {
      expect(getPlan({ cardStates: buildDueStates(dueCount) })).toMatchObject({
        lead,
        reviewCount,
      });
    },
  );

  test.each([
    ['2027-01-09', 'review'],
    ['2027-01-10', 'step'],
    ['2030-01-01', 'review'],
  ])(
    'with a backlog and lastReviewDate %s leads with the %s',
    (lastReviewDate, expectedLead) => {
      expect(
        getPlan({ cardStates: buildDueStates(28), profile: { lastReviewDate } })
          .lead,
      ).toBe(expectedLead);
    },
  );

  test('does not lead with a review of unseen terms', () => {
    expect(getPlan({ completedIds: ['alpha'] })).toMatchObject({
      lead: 'step',
      step: { type: 'flash', moduleId: 'beta' },
      reviewCount: 10,
    });
  });

  test('offers the Expert Challenge after the last module', () => {
    expect(getPlan({ completedIds: ALL_MODULE_IDS }).step).toEqual({
      type: 'expert',
      moduleId: 'expert',
    });
  });

  test('after the Expert Challenge leads with a review of a single due card', () => {
    const cardStates = [
      ...buildSeenStates(content.termIds),
      ...buildDueStates(1),
    ];

    expect(
      getPlan({
        completedIds: ALL_MODULE_IDS,
        profile: { expertBestPct: 80 },
        cardStates,
      }),
    ).toMatchObject({ lead: 'review', reviewCount: 1 });
  });

  test('after the Expert Challenge is done when nothing is due', () => {
    expect(
      getPlan({
        completedIds: ALL_MODULE_IDS,
        profile: { expertBestPct: 80 },
        cardStates: buildSeenStates(content.termIds),
      }).lead,
    ).toBe('done');
  });
});

describe('the follow-up step', () => {
  const getStep = (summary, learnerOptions) =>
    getFollowUpStep(
      { correct: 8, total: 10, ...summary },
      buildLearnerData(learnerOptions),
      content,
    );

  test.each([
    [10, 'flash'],
    [12, 'quiz'],
  ])('of flashcards with %i of 12 terms seen is %s', (seenCount, type) => {
    expect(
      getStep(
        { type: 'flash', moduleId: 'alpha' },
        { cardStates: buildSeenStates(buildIds('alpha', seenCount)) },
      ),
    ).toEqual({ type, moduleId: 'alpha' });
  });

  test.each([
    ['quiz', 'alpha', 7, 10],
    ['expert', 'expert', 19, 25],
  ])('of a failed %s is a retry', (type, moduleId, correct, total) => {
    expect(getStep({ type, moduleId, correct, total })).toEqual({
      type,
      moduleId,
      isRetry: true,
    });
  });

  test('of a passed quiz is the next module', () => {
    expect(
      getStep({ type: 'quiz', moduleId: 'alpha' }, { completedIds: ['alpha'] }),
    ).toEqual({ type: 'module', moduleId: 'beta' });
  });

  test('of the last quiz is the Expert Challenge', () => {
    expect(
      getStep(
        { type: 'quiz', moduleId: 'gamma' },
        { completedIds: ALL_MODULE_IDS },
      ),
    ).toEqual({ type: 'expert', moduleId: 'expert' });
  });

  test("of a review is the current module's step", () => {
    expect(
      getStep(
        { type: 'flash', moduleId: 'review' },
        { completedIds: ['alpha'] },
      ),
    ).toEqual({ type: 'flash', moduleId: 'beta' });
  });

  test('of a passed Expert Challenge is null', () => {
    expect(
      getStep(
        { type: 'expert', moduleId: 'expert' },
        { completedIds: ALL_MODULE_IDS, profile: { expertBestPct: 80 } },
      ),
    ).toBeNull();
  });
});
