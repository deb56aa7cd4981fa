import {
  calculateLevel,
  calculateSessionXp,
  getLevelProgress,
} from '../../services/xp';

test.each([
  ['flash', 10, 10, 30],
  ['flash', 7, 10, 27],
  ['flash', 0, 10, 20],
  ['quiz', 8, 10, 90],
  ['quiz', 0, 10, 10],
  ['pairs', 6, 8, 100],
  ['expert', 20, 25, 410],
])(
  'a %s session with %i of %i correct earns %i XP',
  (type, correct, total, expectedXp) => {
    expect(calculateSessionXp(type, correct, total)).toBe(expectedXp);
  },
);

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
  [1599, 4],
  [1600, 5],
  [1000000, 101],
])('%i XP is level %i', (totalXp, expectedLevel) => {
  expect(calculateLevel(totalXp)).toBe(expectedLevel);
});

test.each([
  [0, { level: 1, remainingXp: 100, fraction: 0 }],
  [250, { level: 2, remainingXp: 150, fraction: 0.5 }],
  [400, { level: 3, remainingXp: 500, fraction: 0 }],
])('level progress at %i XP is %j', (totalXp, expectedProgress) => {
  expect(getLevelProgress(totalXp)).toEqual(expectedProgress);
});
