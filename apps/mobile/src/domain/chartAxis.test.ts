import { calculateMinuteAxis, calculatePercentAxis } from './chartAxis';

test.each([
  [[0, 0], 10],
  [[12, 60], 60],
  [[60.1], 90],
  [[181], 240],
  [[1440], 1440],
])('the minute axis of %j ends at %i', (minuteValues, expectedMax) => {
  expect(calculateMinuteAxis(minuteValues)).toEqual({ min: 0, max: expectedMax });
});

test.each([
  [[], 50],
  [[50, 100], 50],
  [[49.9, 100], 0],
])('the percent axis of %j starts at %i', (percentValues, expectedMin) => {
  expect(calculatePercentAxis(percentValues)).toEqual({ min: expectedMin, max: 100 });
});
