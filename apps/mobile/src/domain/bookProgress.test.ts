import { calculateProgressPercent } from './bookProgress';

test.each([
  [0, 0],
  [1, 1],
  [2999, 99],
  [3000, 100],
])('%i learned words of 3,000 are %i percent', (learnedCount, expected) => {
  expect(calculateProgressPercent(learnedCount, 3000)).toBe(expected);
});
