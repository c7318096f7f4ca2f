import type { FocusSession, Noise, PomodoroSettings } from '../api/generated/types.gen';
import { HOUR_MS, MINUTE_MS, toTimestamp } from './time';

export const PHASE_MINUTES_RANGE = { min: 1, max: 120, step: 1 };
export const ROUND_COUNT_RANGE = { min: 1, max: 12, step: 1 };

/** A cycle whose next round has not started within this time restarts from round 1. */
const WAITING_TIMEOUT_MS = 2 * HOUR_MS;

interface FocusPhase {
  phase: 'focus';
  /** Counted from 1 within the cycle that ends with a long break. */
  round: number;
  /** Copied at the start, so that later edits apply from the next round. */
  settings: PomodoroSettings;
  /** Assigned at the start, so that logging the session again replaces the same record. */
  sessionId: string;
  startedAtMs: number;
  /** Resuming postpones it by the length of the pause. */
  endsAtMs: number;
  pausedAtMs: number | null;
}

interface BreakPhase {
  phase: 'break';
  round: number;
  settings: PomodoroSettings;
  endsAtMs: number;
}

/** The break is over, and `round` starts when the learner chooses. */
interface WaitingPhase {
  phase: 'waiting';
  round: number;
  endsAtMs: number;
}

export type PomodoroTimer = { phase: 'idle' } | FocusPhase | BreakPhase | WaitingPhase;

export const IDLE_TIMER: PomodoroTimer = { phase: 'idle' };

export function isLastRound({ round, settings }: FocusPhase | BreakPhase): boolean {
  return round >= settings.roundsToLong;
}

export function getBreakMin(timer: FocusPhase | BreakPhase): number {
  return isLastRound(timer) ? timer.settings.longBreakMin : timer.settings.shortBreakMin;
}

export function isRoundActive(timer: PomodoroTimer): timer is FocusPhase | BreakPhase {
  return timer.phase === 'focus' || timer.phase === 'break';
}

export function isFocusRunning(timer: PomodoroTimer): boolean {
  return timer.phase === 'focus' && timer.pausedAtMs === null;
}

export function isCountingDown(timer: PomodoroTimer): boolean {
  return timer.phase === 'break' || isFocusRunning(timer);
}

/** Returns when the phase ends by itself, or null if only the learner can end it. */
export function getDeadlineMs(timer: PomodoroTimer): number | null {
  if (timer.phase === 'idle' || (timer.phase === 'focus' && timer.pausedAtMs !== null)) {
    return null;
  }
  return timer.endsAtMs;
}

export function calculateRemainingMs(timer: FocusPhase | BreakPhase, nowMs: number): number {
  const currentMs = timer.phase === 'focus' ? (timer.pausedAtMs ?? nowMs) : nowMs;
  // The upper bound applies when the device clock has been set back.
  return Math.min(Math.max(timer.endsAtMs - currentMs, 0), getDurationMs(timer));
}

export function getDurationMs(timer: FocusPhase | BreakPhase): number {
  return (timer.phase === 'focus' ? timer.settings.focusMin : getBreakMin(timer)) * MINUTE_MS;
}

export function startFocus(
  timer: PomodoroTimer,
  settings: PomodoroSettings,
  sessionId: string,
  nowMs: number,
): PomodoroTimer {
  if (isRoundActive(timer)) {
    return timer;
  }
  return {
    phase: 'focus',
    round: getNextRound(timer, settings),
    settings,
    sessionId,
    startedAtMs: nowMs,
    endsAtMs: nowMs + settings.focusMin * MINUTE_MS,
    pausedAtMs: null,
  };
}

export function getNextRound(timer: PomodoroTimer, settings: PomodoroSettings): number {
  return timer.phase === 'waiting' ? Math.min(timer.round, settings.roundsToLong) : 1;
}

export function pauseFocus(timer: PomodoroTimer, nowMs: number): PomodoroTimer {
  if (timer.phase !== 'focus' || timer.pausedAtMs !== null) {
    return timer;
  }
  return { ...timer, pausedAtMs: nowMs };
}

export function resumeFocus(timer: PomodoroTimer, nowMs: number): PomodoroTimer {
  if (timer.phase !== 'focus' || timer.pausedAtMs === null) {
    return timer;
  }
  return { ...timer, endsAtMs: nowMs + calculateRemainingMs(timer, nowMs), pausedAtMs: null };
}

export function endBreak(timer: PomodoroTimer, nowMs: number): PomodoroTimer {
  if (timer.phase !== 'break') {
    return timer;
  }
  return isLastRound(timer)
    ? IDLE_TIMER
    : { phase: 'waiting', round: timer.round + 1, endsAtMs: nowMs + WAITING_TIMEOUT_MS };
}

/** Ends every phase whose deadline has passed. Returns `timer` itself if none has. */
export function advanceTimer(timer: PomodoroTimer, nowMs: number): PomodoroTimer {
  const deadlineMs = getDeadlineMs(timer);
  if (deadlineMs === null || nowMs < deadlineMs) {
    return timer;
  }
  if (timer.phase === 'focus') {
    const { round, settings } = timer;
    const endsAtMs = deadlineMs + getBreakMin(timer) * MINUTE_MS;
    return advanceTimer({ phase: 'break', round, settings, endsAtMs }, nowMs);
  }
  return timer.phase === 'break' ? advanceTimer(endBreak(timer, deadlineMs), nowMs) : IDLE_TIMER;
}

/** Returns the whole minutes of the current focus phase, pauses excluded. */
export function countFocusedMinutes(timer: PomodoroTimer, nowMs: number): number {
  return timer.phase === 'focus'
    ? Math.floor((getDurationMs(timer) - calculateRemainingMs(timer, nowMs)) / MINUTE_MS)
    : 0;
}

/** Returns the record of a focus phase that ends at `nowMs`, or null for less than a minute. */
export function buildFocusSession(
  timer: PomodoroTimer,
  noise: Noise,
  nowMs: number,
): FocusSession | null {
  const actualMin = countFocusedMinutes(timer, nowMs);
  if (timer.phase !== 'focus' || actualMin === 0) {
    return null;
  }
  return {
    id: timer.sessionId,
    startedAt: toTimestamp(timer.startedAtMs),
    plannedMin: timer.settings.focusMin,
    actualMin,
    completed: actualMin === timer.settings.focusMin,
    noise,
    updatedAt: toTimestamp(nowMs),
  };
}
