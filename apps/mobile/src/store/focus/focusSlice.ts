import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Noise } from '../../api/generated/types.gen';
import { IDLE_TIMER, type PomodoroTimer } from '../../domain/pomodoro';

interface ListeningOptions {
  /** The silence after each reading of a word and its meaning. */
  gapSeconds: number;
  repeatCount: number;
  isLooping: boolean;
}

/** Stored on this device and not synced. */
export interface FocusState {
  timer: PomodoroTimer;
  noise: Noise;
  /** 0 to 1. */
  noiseVolume: number;
  listeningOptions: ListeningOptions;
}

const initialState: FocusState = {
  timer: IDLE_TIMER,
  noise: 'none',
  noiseVolume: 0.6,
  listeningOptions: { gapSeconds: 2, repeatCount: 1, isLooping: false },
};

const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    timerChanged(state, action: PayloadAction<PomodoroTimer>) {
      state.timer = action.payload;
    },
    noiseSelected(state, action: PayloadAction<Noise>) {
      state.noise = action.payload;
    },
    noiseVolumeChanged(state, action: PayloadAction<number>) {
      state.noiseVolume = action.payload;
    },
    listeningOptionsChanged(state, action: PayloadAction<Partial<ListeningOptions>>) {
      Object.assign(state.listeningOptions, action.payload);
    },
  },
  selectors: {
    selectTimer: (state) => state.timer,
    selectNoise: (state) => state.noise,
    selectNoiseVolume: (state) => state.noiseVolume,
    selectListeningOptions: (state) => state.listeningOptions,
  },
});

export const focusReducer = focusSlice.reducer;
export const { timerChanged, noiseSelected, noiseVolumeChanged, listeningOptionsChanged } =
  focusSlice.actions;
export const { selectTimer, selectNoise, selectNoiseVolume, selectListeningOptions } =
  focusSlice.selectors;
