import { getPitchPatternName, listPitchLevels } from './pitchAccent';

test.each([
  [0, 'LHHH'],
  [1, 'HLLL'],
  [2, 'LHLL'],
  [3, 'LHHL'],
])('three morae and a particle with accent %i are %s', (accent, expected) => {
  const levels = listPitchLevels(3, accent).map((isHigh) => (isHigh ? 'H' : 'L'));

  expect(levels.join('')).toBe(expected);
});

test.each([
  [0, '平板型'],
  [1, '头高型'],
  [2, '中高型'],
  [3, '尾高型'],
])('accent %i on three morae is named %s', (accent, expected) => {
  expect(getPitchPatternName(3, accent)).toBe(expected);
});
