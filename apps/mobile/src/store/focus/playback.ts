import type { Noise } from '../../api/generated/types.gen';
import { getGloss, getHeadword } from '../../domain/studyWord';
import type { Playback } from '../../services/audio';
import type { Unsubscribe } from '../../services/device';
import { createSelector } from '../createSelector';
import { observeState } from '../observeState';
import type { AppRuntime } from '../types';
import {
  type ListeningSession,
  type PlaybackStatus,
  playerFailed,
  remoteCommandReceived,
  selectListening,
  selectNoiseStatus,
} from './audioSlice';
import { selectNoise, selectNoiseVolume } from './focusSlice';

export const NOISE_NAMES: Record<Noise, string> = {
  none: '关闭',
  rain: '雨声',
  cafe: '咖啡馆',
  forest: '森林',
  waves: '海浪',
};

/** The noise and Listening share one player: the noise supplies its track, Listening its text. */
function buildPlayback(
  noise: Noise,
  noiseStatus: PlaybackStatus,
  volume: number,
  listening: ListeningSession | null,
): Playback | null {
  const isNoisePlaying = noise !== 'none' && noiseStatus === 'playing';
  const word = listening?.words[listening.wordIndex];
  if (word !== undefined && (listening?.status === 'playing' || listening?.status === 'paused')) {
    return {
      track: isNoisePlaying ? noise : 'silence',
      isPlaying: isNoisePlaying || listening.status === 'playing',
      volume,
      title: getHeadword(word),
      subtitle: getGloss(word),
      hasSkipControls: true,
    };
  }
  if (noise === 'none' || noiseStatus === 'stopped') {
    return null;
  }
  return {
    track: noise,
    isPlaying: isNoisePlaying,
    volume,
    title: NOISE_NAMES[noise],
    subtitle: '白噪音',
    hasSkipControls: false,
  };
}

const selectPlayback = createSelector(
  [selectNoise, selectNoiseStatus, selectNoiseVolume, selectListening],
  buildPlayback,
);

/** The only caller of `setPlayback`: it keeps the player equal to the store. */
export function startPlayback({ store, services }: AppRuntime): Unsubscribe {
  const { audioPlayer, crashReporter } = services;

  function applyPlayback(playback: Playback | null): void {
    audioPlayer.setPlayback(playback).catch((error: Error) => {
      crashReporter.reportError(error);
      store.dispatch(playerFailed());
    });
  }

  const stopObserving = observeState(store, selectPlayback, applyPlayback);
  const unsubscribeFromCommands = audioPlayer.subscribeToCommands((command) =>
    store.dispatch(remoteCommandReceived(command)),
  );
  return () => {
    stopObserving();
    unsubscribeFromCommands();
    applyPlayback(null);
  };
}
