import {
  buildDeck,
  buildQueue,
  listDeckAnswers,
} from '../../services/flashcardDecks';
import { buildContent, buildIds } from '../support/buildContent';
import {
  TODAY,
  buildCardState,
  buildCardStates,
  buildLearnerData,
} from '../support/buildLearner';

const content = buildContent();

const buildDeckFor = (step, learnerOptions) =>
  buildDeck(step, buildLearnerData(learnerOptions), content, TODAY);

const buildScheduledState = (termId, dueDate) =>
  buildCardState({ termId, dueDate, intervalDays: 20 });

const buildWeakState = (termId, dueDate) => ({
  ...buildScheduledState(termId, dueDate),
  lastIncorrectDate: '2027-01-09',
});

describe('a module deck', () => {
  test('takes the first 10 unseen terms in module order', () => {
    expect(buildDeckFor({ moduleId: 'alpha' })).toEqual(buildIds('alpha', 10));
  });

  test('takes every term of a module with fewer than 10', () => {
    expect(buildDeckFor({ moduleId: 'gamma' })).toEqual([
      'gamma-1',
      'gamma-2',
      'gamma-3',
      'gamma-4',
    ]);
  });

  test('takes due cards, oldest first, before unseen terms', () => {
    const cardStates = [
      buildScheduledState('gamma-3', '2027-01-10'),
      buildScheduledState('gamma-4', '2027-01-02'),
    ];

    expect(buildDeckFor({ moduleId: 'gamma' }, { cardStates })).toEqual([
      'gamma-4',
      'gamma-3',
      'gamma-1',
      'gamma-2',
    ]);
  });

  test('adds weak terms, then the cards due soonest, after unseen terms', () => {
    const cardStates = [
      buildScheduledState('gamma-1', '2027-01-15'),
      buildScheduledState('gamma-2', '2027-01-11'),
      buildWeakState('gamma-3', '2027-01-30'),
    ];

    expect(buildDeckFor({ moduleId: 'gamma' }, { cardStates })).toEqual([
      'gamma-4',
      'gamma-3',
      'gamma-2',
      'gamma-1',
    ]);
  });

  test('ignores due cards of other modules', () => {
    const cardStates = [buildScheduledState('beta-1', '2027-01-01')];

    expect(buildDeckFor({ moduleId: 'alpha' }, { cardStates })).not.toContain(
      'beta-1',
    );
  });
});

describe('a review deck', () => {
  const cardStates = [
    buildWeakState('alpha-1', '2027-01-20'),
    buildScheduledState('alpha-2', '2027-01-10'),
    buildScheduledState('alpha-3', '2027-01-11'),
    buildWeakState('beta-1', '2027-01-08'),
    buildScheduledState('gamma-2', '2027-01-03'),
  ];

  test('takes due cards oldest first, then weak terms, then unseen terms of completed modules', () => {
    expect(
      buildDeckFor(
        { moduleId: 'review' },
        { cardStates, completedIds: ['gamma'] },
      ),
    ).toEqual([
      'gamma-2',
      'beta-1',
      'alpha-2',
      'alpha-1',
      'gamma-1',
      'gamma-3',
      'gamma-4',
    ]);
  });

  test('with isWeakOnly takes weak terms only', () => {
    expect(
      buildDeckFor(
        { moduleId: 'review', isWeakOnly: true },
        { cardStates, completedIds: ['gamma'] },
      ),
    ).toEqual(['beta-1', 'alpha-1']);
  });

  test('stops at 10 cards', () => {
    expect(
      buildDeckFor(
        { moduleId: 'review' },
        { cardStates: buildCardStates(content.termIds) },
      ),
    ).toHaveLength(10);
  });

  test('is empty for a new learner', () => {
    expect(buildDeckFor({ moduleId: 'review' })).toEqual([]);
  });
});

describe('a card rated Again', () => {
  const deck = ['alpha-1', 'alpha-2', 'alpha-3'];

  test('returns at the end of the session', () => {
    expect(buildQueue(deck, ['again', 'hard'])).toEqual([...deck, 'alpha-1']);
  });

  test('returns only once', () => {
    expect(buildQueue(deck, ['again', 'good', 'good', 'again'])).toEqual([
      ...deck,
      'alpha-1',
    ]);
  });

  test('counts as wrong despite a later Good, while Hard and Good count as correct', () => {
    const answers = listDeckAnswers(
      deck,
      ['again', 'hard', 'good', 'good'],
      content,
    );

    expect(answers.map(answer => answer.isCorrect)).toEqual([
      false,
      true,
      true,
    ]);
  });
});
