import {
  advanceTimer,
  buildFocusSession,
  endBreak,
  IDLE_TIMER,
  isFocusRunning,
  pauseFocus,
  type PomodoroTimer,
  resumeFocus,
  startFocus,
} from '../../domain/pomodoro';
import { createRecordId, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { noiseStarted, noiseStopped } from './audioSlice';
import { selectPomodoroSettings } from './focusSelectors';
import { selectNoise, selectTimer, timerChanged } from './focusSlice';

type Transition = (timer: PomodoroTimer, nowMs: number) => PomodoroTimer;

/** Stores the result of `transition`, logs the focus phase that it ends, and switches the noise. */
function applyTransition(transition: Transition): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    const timer = selectTimer(getState());
    const nextTimer = transition(timer, nowMs);
    if (nextTimer === timer) {
      return;
    }
    const session = buildFocusSession(timer, selectNoise(getState()), nowMs);
    // The session is written first: after a kill between the two writes, the stored timer logs it
    // again under the same id.
    if (session !== null && nextTimer.phase !== 'focus') {
      dispatch(saveRecords({ focusSessions: [session] }));
    }
    dispatch(timerChanged(nextTimer));
    if (isFocusRunning(nextTimer) !== isFocusRunning(timer)) {
      dispatch(isFocusRunning(nextTimer) ? noiseStarted() : noiseStopped());
    }
  };
}

export function endElapsedPhases(): AppThunk {
  return applyTransition(advanceTimer);
}

/** A tap can arrive after a deadline but before its timeout, so elapsed phases end first. */
function applyCommand(transition: Transition): AppThunk {
  return (dispatch) => {
    dispatch(endElapsedPhases());
    dispatch(applyTransition(transition));
  };
}

export function startTimer(): AppThunk {
  return (dispatch, getState) => {
    const settings = selectPomodoroSettings(getState());
    dispatch(applyCommand((timer, nowMs) => startFocus(timer, settings, createRecordId(), nowMs)));
  };
}

export function pauseTimer(): AppThunk {
  return applyCommand(pauseFocus);
}

export function resumeTimer(): AppThunk {
  return applyCommand(resumeFocus);
}

export function skipBreak(): AppThunk {
  return applyCommand(endBreak);
}

export function stopTimer(): AppThunk {
  return applyCommand(() => IDLE_TIMER);
}
