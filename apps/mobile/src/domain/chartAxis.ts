/** The range of a value axis. Grid lines are drawn at both ends and halfway between. */
export interface Axis {
  min: number;
  max: number;
}

const MINUTE_AXIS_MAXIMA = [10, 20, 30, 40, 60, 90, 120, 180];

/** The shortest axis with round labels that contains every value. */
export function calculateMinuteAxis(minuteValues: number[]): Axis {
  const maxMinutes = Math.max(0, ...minuteValues);
  const max = MINUTE_AXIS_MAXIMA.find((candidate) => candidate >= maxMinutes);
  return { min: 0, max: max ?? Math.ceil(maxMinutes / 120) * 120 };
}

/** Starts at 50% unless a value is lower, so that the usual differences are visible. */
export function calculatePercentAxis(percentValues: number[]): Axis {
  return { min: percentValues.some((percent) => percent < 50) ? 0 : 50, max: 100 };
}
