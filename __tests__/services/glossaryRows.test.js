import {
  buildAlphabeticalRows,
  filterByStrength,
} from '../../services/glossaryRows';
import { buildContent } from '../support/buildContent';
import {
  TODAY,
  buildCardState,
  buildLearnerData,
} from '../support/buildLearner';

test.each([
  ['weak', ['gamma-1']],
  ['learning', ['gamma-2']],
  ['mastered', ['gamma-3']],
  ['all', ['gamma-1', 'gamma-2', 'gamma-3', 'gamma-4']],
])('the %s filter keeps %j', (filter, expectedIds) => {
  const { terms } = buildContent([{ id: 'gamma', termCount: 4 }]);
  const { cardStates } = buildLearnerData({
    cardStates: [
      buildCardState({ termId: 'gamma-1', lastIncorrectDate: TODAY }),
      buildCardState({ termId: 'gamma-2' }),
      buildCardState({ termId: 'gamma-3', intervalDays: 8 }),
    ],
  });

  expect(
    filterByStrength(terms, filter, cardStates).map(term => term.id),
  ).toEqual(expectedIds);
});

test('terms are grouped by initial in any letter case, with digits in one group', () => {
  const terms = ['2030 Agenda', '30x30', 'e-waste', 'ESG'].map(term => ({
    id: term,
    term,
  }));

  expect(buildAlphabeticalRows(terms).map(row => row.id)).toEqual([
    '0–9',
    '2030 Agenda',
    '30x30',
    'E',
    'e-waste',
    'ESG',
  ]);
});
