import { Platform } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  RepeatMode,
  type UpdateOptions,
} from 'react-native-track-player';

import type { AudioPlayer, AudioTrack, Playback, RemoteCommand } from '../audio';
import { createTaskQueue } from './taskQueue';

export interface NativeAudioPlayer extends AudioPlayer {
  /** True as soon as playback is requested, before the native player has started. */
  isPlaying(): boolean;
}

const TICK_INTERVAL_SECONDS = 0.25;
/** Longer than the 32 ms for which the iOS player pauses itself at each loop point. */
const IOS_PAUSE_CHECK_DELAY_MS = 250;

/**
 * Every track is queued at once and selected with `skip`. An empty queue deactivates the iOS audio
 * session, so replacing the queue would interrupt speech when the track changes in the background.
 */
const QUEUE = [
  { id: 'silence', url: require('../../assets/sounds/silence.m4a') },
  { id: 'rain', url: require('../../assets/sounds/rain.m4a') },
  { id: 'cafe', url: require('../../assets/sounds/cafe.m4a') },
  { id: 'forest', url: require('../../assets/sounds/forest.m4a') },
  { id: 'waves', url: require('../../assets/sounds/waves.m4a') },
] satisfies { id: AudioTrack; url: unknown }[];

async function initializePlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: false,
    // On Android, automatic updates erase the lock-screen title at each loop point.
    autoUpdateMetadata: Platform.OS === 'ios',
  }).catch((error: { code?: string }) => {
    // The native player can outlive a JavaScript reload.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  });
  await TrackPlayer.setRepeatMode(RepeatMode.Track);
}

/** Returns every option, because `updateOptions` resets the omitted ones. */
function buildOptions(hasSkipControls: boolean): UpdateOptions {
  const compactCapabilities = hasSkipControls
    ? [Capability.SkipToPrevious, Capability.Play, Capability.Pause, Capability.SkipToNext]
    : [Capability.Play, Capability.Pause];
  return {
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
    capabilities: [...compactCapabilities, Capability.Stop],
    compactCapabilities,
    progressUpdateEventInterval: TICK_INTERVAL_SECONDS,
  };
}

/** `previous` is null when the state of the native player is unknown or it has been released. */
async function applyPlayback(previous: Playback | null, next: Playback): Promise<void> {
  const isNewTrack = previous?.track !== next.track;

  if (previous?.hasSkipControls !== next.hasSkipControls) {
    await TrackPlayer.updateOptions(buildOptions(next.hasSkipControls));
  }
  if (previous === null && (await TrackPlayer.getQueue()).length === 0) {
    // `isLiveStream` hides the position bar, which means nothing for a loop.
    await TrackPlayer.add(QUEUE.map((track) => ({ ...track, isLiveStream: true })));
  }
  // Android requests audio focus only after buffering, so resuming also restarts the track.
  if (isNewTrack || (next.isPlaying && !previous.isPlaying)) {
    await TrackPlayer.skip(QUEUE.findIndex(({ id }) => id === next.track));
  }
  if (isNewTrack || previous.title !== next.title || previous.subtitle !== next.subtitle) {
    await TrackPlayer.updateNowPlayingMetadata({
      title: next.title,
      artist: next.subtitle,
      artwork: require('./playerArtwork.png'),
      isLiveStream: true,
    });
  }
  await TrackPlayer.setVolume(next.volume);
  // A change of title or volume must not undo a pause that the system has just made.
  if (isNewTrack || previous.isPlaying !== next.isPlaying) {
    await (next.isPlaying ? TrackPlayer.play() : TrackPlayer.pause());
  }
}

export function createAudioPlayer(): NativeAudioPlayer {
  const enqueue = createTaskQueue();
  const commandListeners = new Set<(command: RemoteCommand) => void>();
  let isInitialized = false;
  let requestedPlayback: Playback | null = null;
  let appliedPlayback: Playback | null = null;

  function isPlaying(): boolean {
    return requestedPlayback?.isPlaying ?? false;
  }

  function emitCommand(command: RemoteCommand): void {
    [...commandListeners].forEach((listener) => listener(command));
  }

  async function updatePlayer(playback: Playback | null): Promise<void> {
    const previous = appliedPlayback;
    // Stays null if a call below rejects, so that the next update sets everything again.
    appliedPlayback = null;
    if (playback === null) {
      if (isInitialized) {
        await TrackPlayer.reset();
      }
      return;
    }
    // Deferred until now because the Android service holds a wake lock once it is set up.
    if (!isInitialized) {
      await initializePlayer();
      isInitialized = true;
    }
    await applyPlayback(previous, playback);
    appliedPlayback = playback;
  }

  /** Unplugging headphones pauses the native player without a remote event. */
  function detectExternalPause(): void {
    enqueue(async () => {
      if (appliedPlayback?.isPlaying && !(await TrackPlayer.getPlayWhenReady())) {
        appliedPlayback = { ...appliedPlayback, isPlaying: false };
        emitCommand('pause');
      }
    }).catch(() => emitCommand('stop'));
  }

  TrackPlayer.addEventListener(Event.RemotePlay, () => emitCommand('play'));
  TrackPlayer.addEventListener(Event.RemotePause, () => emitCommand('pause'));
  TrackPlayer.addEventListener(Event.RemoteStop, () => emitCommand('stop'));
  TrackPlayer.addEventListener(Event.RemoteNext, () => emitCommand('next'));
  TrackPlayer.addEventListener(Event.RemotePrevious, () => emitCommand('previous'));
  TrackPlayer.addEventListener(Event.PlaybackError, () => emitCommand('stop'));
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
    if (paused && isPlaying()) {
      emitCommand('pause');
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (playWhenReady) {
      return;
    }
    if (Platform.OS === 'ios') {
      setTimeout(detectExternalPause, IOS_PAUSE_CHECK_DELAY_MS);
    } else {
      detectExternalPause();
    }
  });

  return {
    isPlaying,
    async setPlayback(playback) {
      requestedPlayback = playback;
      try {
        await enqueue(() => updatePlayer(playback));
      } catch (error) {
        if (requestedPlayback === playback) {
          requestedPlayback = null;
        }
        throw error;
      }
    },
    subscribeToCommands(listener) {
      commandListeners.add(listener);
      return () => commandListeners.delete(listener);
    },
    subscribeToTicks(listener) {
      const subscription = TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}

/**
 * The Android service starts this headless task and fails without it. The task is empty because
 * `createAudioPlayer` subscribes to the remote events for the lifetime of the process.
 */
export function registerPlaybackService(): void {
  TrackPlayer.registerPlaybackService(() => () => Promise.resolve());
}
