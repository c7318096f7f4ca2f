import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { StudyWord } from '../../domain/studyWord';
import type { RemoteCommand } from '../../services/audio';
import { noiseSelected } from './focusSlice';

/** `paused` keeps the lock-screen player, from which playback can resume; `stopped` removes it. */
export type PlaybackStatus = 'playing' | 'paused' | 'stopped';

export interface ListeningSession {
  words: StudyWord[];
  wordIndex: number;
  status: PlaybackStatus | 'finished';
  /** Words played to their end. */
  playedCount: number;
}

export interface AudioState {
  noiseStatus: PlaybackStatus;
  /** Null while the Listening screen is closed. */
  listening: ListeningSession | null;
  /** The playing time of `listening` that has been logged. */
  listenedSeconds: number;
  /** The component that stopped playback, until the next attempt to play. */
  failure: 'player' | 'speech' | null;
}

const initialState: AudioState = {
  noiseStatus: 'stopped',
  listening: null,
  listenedSeconds: 0,
  failure: null,
};

function setNoiseStatus(state: AudioState, status: PlaybackStatus): void {
  state.noiseStatus = status;
  state.failure = null;
}

function setListeningStatus(state: AudioState, status: PlaybackStatus): void {
  if (state.listening !== null && state.listening.status !== 'finished') {
    state.listening.status = status;
    state.failure = null;
  }
}

/** Applies to the noise and to Listening alike, so that unplugging headphones silences both. */
function replaceStatus(state: AudioState, current: PlaybackStatus, next: PlaybackStatus): void {
  if (state.noiseStatus === current) {
    state.noiseStatus = next;
  }
  if (state.listening?.status === current) {
    state.listening.status = next;
  }
}

function stopPlayback(state: AudioState): void {
  setNoiseStatus(state, 'stopped');
  setListeningStatus(state, 'stopped');
}

function skipWord({ listening }: AudioState, offset: 1 | -1): void {
  if (listening !== null) {
    const wordCount = listening.words.length;
    listening.wordIndex = (listening.wordIndex + offset + wordCount) % wordCount;
  }
}

const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    noiseStarted: (state) => setNoiseStatus(state, 'playing'),
    noiseStopped: (state) => setNoiseStatus(state, 'stopped'),
    listeningOpened(state, action: PayloadAction<StudyWord[]>) {
      // The shallow freeze keeps Immer from traversing every word.
      const words = freeze(action.payload);
      state.listening = { words, wordIndex: 0, status: 'stopped', playedCount: 0 };
      state.listenedSeconds = 0;
      state.failure = null;
    },
    listeningClosed(state) {
      state.listening = null;
      state.failure = null;
    },
    listeningStarted: (state) => setListeningStatus(state, 'playing'),
    listeningPaused: (state) => setListeningStatus(state, 'paused'),
    listeningTimeLogged(state, action: PayloadAction<number>) {
      state.listenedSeconds += action.payload;
    },
    wordSkipped: (state, action: PayloadAction<1 | -1>) => skipWord(state, action.payload),
    wordSelected({ listening }, action: PayloadAction<number>) {
      if (listening !== null) {
        listening.wordIndex = action.payload;
      }
    },
    wordPlayed(state, action: PayloadAction<{ isLooping: boolean }>) {
      if (state.listening !== null) {
        state.listening.playedCount += 1;
        skipWord(state, 1);
        if (state.listening.wordIndex === 0 && !action.payload.isLooping) {
          state.listening.status = 'finished';
        }
      }
    },
    speechFailed(state) {
      setListeningStatus(state, 'stopped');
      state.failure = 'speech';
    },
    playerFailed(state) {
      stopPlayback(state);
      state.failure = 'player';
    },
    remoteCommandReceived(state, action: PayloadAction<RemoteCommand>) {
      switch (action.payload) {
        case 'play':
          return replaceStatus(state, 'paused', 'playing');
        case 'pause':
          return replaceStatus(state, 'playing', 'paused');
        case 'stop':
          return stopPlayback(state);
        case 'next':
          return skipWord(state, 1);
        case 'previous':
          return skipWord(state, -1);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(noiseSelected, (state, action) =>
      setNoiseStatus(state, action.payload === 'none' ? 'stopped' : 'playing'),
    ),
  selectors: {
    selectNoiseStatus: (state) => state.noiseStatus,
    selectListening: (state) => state.listening,
    /** Changes identity each time a word has to be played from its start. */
    selectPlayingSession: ({ listening }) => (listening?.status === 'playing' ? listening : null),
    selectListenedSeconds: (state) => state.listenedSeconds,
    selectAudioFailure: (state) => state.failure,
  },
});

export const audioReducer = audioSlice.reducer;
export const {
  noiseStarted,
  noiseStopped,
  listeningOpened,
  listeningClosed,
  listeningStarted,
  listeningPaused,
  listeningTimeLogged,
  wordSkipped,
  wordSelected,
  wordPlayed,
  speechFailed,
  playerFailed,
  remoteCommandReceived,
} = audioSlice.actions;
export const {
  selectNoiseStatus,
  selectListening,
  selectPlayingSession,
  selectListenedSeconds,
  selectAudioFailure,
} = audioSlice.selectors;
