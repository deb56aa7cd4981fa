import { getTodayPlan } from '../../services/nextStep';
import {
  describeTodayPlan,
  describeWeakPractice,
  listModuleActions,
} from '../../services/stepTexts';
import { buildContent } from '../support/buildContent';
import {
  TODAY,
  buildCardStates,
  buildLearnerData,
} from '../support/buildLearner';

const content = buildContent();

const describeBacklog = lastReviewDate => {
  const learnerData = buildLearnerData({
    cardStates: buildCardStates(content.termIds),
    profile: { lastReviewDate },
  });
  return describeTodayPlan(getTodayPlan(learnerData, content, TODAY), content);
};

test('a backlog of 28 cards reads "10 for today"', () => {
  expect(describeBacklog(null).lead.detail).toBe('10 for today');
});

test('after one review a backlog reads "Done for today", with more on request', () => {
  expect(describeBacklog(TODAY).secondary).toMatchObject({
    detail: 'Done for today',
    step: { type: 'flash', moduleId: 'review' },
  });
});

test.each([
  ['alpha', [], ['Flashcards', 'Quiz', 'Confusable Pairs']],
  [
    'alpha',
    ['alpha'],
    ['Flashcards', 'Quiz', 'Confusable Pairs', 'Next module'],
  ],
  ['gamma', ['gamma'], ['Flashcards', 'Quiz']],
])(
  'module %s with %j completed offers %j',
  (moduleId, completedIds, expectedTitles) => {
    const actions = listModuleActions(
      content.getModule(moduleId),
      buildLearnerData({ completedIds }),
      content,
      TODAY,
    );

    expect(actions.map(action => action.title)).toEqual(expectedTitles);
  },
);

test.each([
  [1, 'Practise 1 weak term'],
  [37, 'Practise 10 weak terms'],
])('weakCount %i reads "%s"', (weakCount, expectedText) => {
  expect(describeWeakPractice(weakCount)).toBe(expectedText);
});
