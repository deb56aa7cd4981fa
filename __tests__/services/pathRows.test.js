import { buildPathRows, describeLock } from '../../services/pathRows';
import { buildContent } from '../support/buildContent';
import { buildLearnerData } from '../support/buildLearner';

const content = buildContent();

const buildRows = learnerOptions =>
  buildPathRows(buildLearnerData(learnerOptions), content);

test('rows are each unit with its modules, then the Expert Challenge', () => {
  expect(buildRows({ completedIds: ['alpha'] })).toMatchObject([
    { kind: 'unit', id: 'first', detail: '1 of 2' },
    {
      id: 'alpha',
      status: 'completed',
      detail: 'Best score 90%',
      isCurrent: false,
    },
    { id: 'beta', status: 'available', isCurrent: true },
    { kind: 'unit', id: 'second', detail: '0 of 1' },
    { id: 'gamma', status: 'locked', isCurrent: false },
    { kind: 'unit', id: 'expert' },
    { id: 'expert', status: 'locked', isCurrent: false },
  ]);
});

test.each([
  [null, 'Not attempted'],
  [0, 'Best score 0%'],
])(
  'the open Expert Challenge with expertBestPct %s reads "%s"',
  (expertBestPct, detail) => {
    expect(
      buildRows({
        completedIds: ['alpha', 'beta', 'gamma'],
        profile: { expertBestPct },
      }).at(-1),
    ).toMatchObject({ status: 'available', detail });
  },
);

test('the lock toast names the first incomplete module', () => {
  expect(
    describeLock(buildLearnerData({ completedIds: ['alpha'] }), content),
  ).toBe('Complete Module beta first');
});
