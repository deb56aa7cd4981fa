import { getDisplayedStreak, updateStreak } from '../../services/streak';
import { buildProfile } from '../support/buildLearner';

const profile = buildProfile({
  currentStreak: 2,
  longestStreak: 2,
  lastActiveDate: '2026-12-31',
});

test('the first session starts a streak of 1', () => {
  expect(updateStreak(buildProfile(), '2027-01-10')).toMatchObject({
    currentStreak: 1,
    longestStreak: 1,
    lastActiveDate: '2027-01-10',
  });
});

test('a session on the next date adds 1, across a year end', () => {
  expect(updateStreak(profile, '2027-01-01')).toMatchObject({
    currentStreak: 3,
    longestStreak: 3,
    lastActiveDate: '2027-01-01',
  });
});

test('a second session on the same date changes nothing', () => {
  expect(updateStreak(profile, '2026-12-31')).toEqual(profile);
});

test('a skipped date resets currentStreak to 1 and keeps longestStreak', () => {
  expect(updateStreak(profile, '2027-01-02')).toMatchObject({
    currentStreak: 1,
    longestStreak: 2,
    lastActiveDate: '2027-01-02',
  });
});

test('a date before lastActiveDate changes nothing', () => {
  expect(updateStreak(profile, '2026-12-30')).toEqual(profile);
});

test.each([
  ['2026-12-30', 2],
  ['2026-12-31', 2],
  ['2027-01-01', 2],
  ['2027-01-02', 0],
])(
  'a streak of 2 that ended on 2026-12-31 displays on %s as %i',
  (today, expectedStreak) => {
    expect(getDisplayedStreak(profile, today)).toBe(expectedStreak);
  },
);

test('a new learner displays streak 0', () => {
  expect(getDisplayedStreak(buildProfile(), '2027-01-10')).toBe(0);
});
