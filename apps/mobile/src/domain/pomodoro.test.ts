import fc from 'fast-check';

import {
  advanceTimer,
  buildFocusSession,
  countFocusedMinutes,
  endBreak,
  IDLE_TIMER,
  pauseFocus,
  resumeFocus,
  startFocus,
} from './pomodoro';
import { MINUTE_MS } from './time';

const settings = { focusMin: 25, shortBreakMin: 5, longBreakMin: 15, roundsToLong: 4 };

const firstFocus = startFocus(IDLE_TIMER, settings, 'session-1', 0);
const firstBreak = advanceTimer(firstFocus, 25 * MINUTE_MS);
const waitingForRound4 = { phase: 'waiting', round: 4, endsAtMs: MINUTE_MS } as const;
const fourthFocus = startFocus(waitingForRound4, settings, 'session-4', 0);

describe('startFocus', () => {
  test.each([
    [1, 60_000],
    [120, 7_200_000],
  ])('a focus of %i minutes ends after %i ms', (focusMin, endsAtMs) => {
    const timer = startFocus(IDLE_TIMER, { ...settings, focusMin }, 'session-1', 0);

    expect(timer).toMatchObject({ phase: 'focus', round: 1, endsAtMs });
  });

  test('a second start leaves the running phase unchanged', () => {
    expect(startFocus(firstFocus, settings, 'session-2', 1000)).toBe(firstFocus);
  });

  test('the round never exceeds a round count that was lowered during the cycle', () => {
    const timer = startFocus(waitingForRound4, { ...settings, roundsToLong: 2 }, 'session-4', 0);

    expect(timer).toMatchObject({ round: 2 });
  });
});

describe('advanceTimer', () => {
  test('focus continues until its last millisecond', () => {
    expect(advanceTimer(firstFocus, 25 * MINUTE_MS - 1)).toBe(firstFocus);
  });

  test('the break starts automatically at the deadline', () => {
    expect(firstBreak).toMatchObject({ phase: 'break', endsAtMs: 1_800_000 });
  });

  test('a late call still starts the break at the deadline', () => {
    expect(advanceTimer(firstFocus, 28 * MINUTE_MS)).toMatchObject({ endsAtMs: 1_800_000 });
  });

  test('the next round waits after both focus and break have elapsed', () => {
    expect(advanceTimer(firstFocus, 90 * MINUTE_MS)).toMatchObject({ phase: 'waiting', round: 2 });
  });

  test('the fourth round is followed by the long break', () => {
    expect(advanceTimer(fourthFocus, 25 * MINUTE_MS)).toMatchObject({ endsAtMs: 2_400_000 });
  });

  test('the long break ends the cycle', () => {
    expect(advanceTimer(fourthFocus, 40 * MINUTE_MS)).toEqual({ phase: 'idle' });
  });

  test('a cycle ends when its next round has waited for two hours', () => {
    expect(advanceTimer(firstFocus, 150 * MINUTE_MS)).toEqual({ phase: 'idle' });
  });

  test('the result does not depend on how often the timer was advanced', () => {
    const timesMs = fc.array(fc.nat(200 * MINUTE_MS), { minLength: 1 });
    fc.assert(
      fc.property(timesMs, (times) => {
        const steppedTimer = times.reduce((timer, nowMs) => advanceTimer(timer, nowMs), firstFocus);

        expect(steppedTimer).toEqual(advanceTimer(firstFocus, Math.max(...times)));
      }),
      { seed: 1 },
    );
  });
});

describe('pause and resume', () => {
  const pausedFocus = pauseFocus(firstFocus, 10 * MINUTE_MS);

  test('a paused phase never ends', () => {
    expect(advanceTimer(pausedFocus, 600 * MINUTE_MS)).toBe(pausedFocus);
  });

  test('a second pause keeps the time of the first', () => {
    expect(pauseFocus(pausedFocus, 12 * MINUTE_MS)).toMatchObject({ pausedAtMs: 600_000 });
  });

  test('resuming postpones the end by the length of the pause', () => {
    expect(resumeFocus(pausedFocus, 40 * MINUTE_MS)).toMatchObject({ endsAtMs: 3_300_000 });
  });

  test('a pause does not count as focused time', () => {
    const resumedFocus = resumeFocus(pausedFocus, 40 * MINUTE_MS);

    expect(countFocusedMinutes(resumedFocus, 42 * MINUTE_MS)).toBe(12);
  });

  test('a clock that was set back never lengthens the phase beyond its plan', () => {
    const pausedBeforeStart = pauseFocus(firstFocus, -60 * MINUTE_MS);

    expect(resumeFocus(pausedBeforeStart, 0)).toMatchObject({ endsAtMs: 1_500_000 });
  });
});

describe('endBreak', () => {
  test('a skipped break waits for the next round', () => {
    expect(endBreak(firstBreak, 26 * MINUTE_MS)).toMatchObject({ phase: 'waiting', round: 2 });
  });

  test('a focus phase cannot be skipped', () => {
    expect(endBreak(firstFocus, MINUTE_MS)).toBe(firstFocus);
  });
});

describe('buildFocusSession', () => {
  test('a phase that ended long ago is completed with its planned minutes', () => {
    expect(buildFocusSession(firstFocus, 'rain', 600 * MINUTE_MS)).toMatchObject({
      id: 'session-1',
      startedAt: '1970-01-01T00:00:00.000Z',
      plannedMin: 25,
      actualMin: 25,
      completed: true,
      noise: 'rain',
    });
  });

  test.each([
    [60_000, 1],
    [1_499_999, 24],
  ])('a phase stopped after %i ms has %i minutes and is incomplete', (nowMs, actualMin) => {
    expect(buildFocusSession(firstFocus, 'none', nowMs)).toMatchObject({
      actualMin,
      completed: false,
    });
  });

  test('a phase stopped under a minute has no record', () => {
    expect(buildFocusSession(firstFocus, 'none', 59_999)).toBeNull();
  });

  test('a break has no record', () => {
    expect(buildFocusSession(firstBreak, 'none', 28 * MINUTE_MS)).toBeNull();
  });
});
