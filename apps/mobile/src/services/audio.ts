import type { Unsubscribe } from './device';

/** `silence` holds the background audio session open between utterances. */
export type AudioTrack = 'rain' | 'cafe' | 'forest' | 'waves' | 'silence';

export interface Playback {
  /** Played in a loop. */
  track: AudioTrack;
  isPlaying: boolean;
  /** 0 to 1. */
  volume: number;
  /** `title`, `subtitle` and `hasSkipControls` configure the lock-screen player. */
  title: string;
  subtitle: string;
  hasSkipControls: boolean;
}

/** Unplugged headphones and audio interruptions arrive as `pause`. */
export type RemoteCommand = 'play' | 'pause' | 'stop' | 'next' | 'previous';

export interface AudioPlayer {
  /** Brings the player to `playback`; null releases it. Calls are applied in order. */
  setPlayback(playback: Playback | null): Promise<void>;
  /** A command changes nothing by itself: the listener responds with `setPlayback`. */
  subscribeToCommands(listener: (command: RemoteCommand) => void): Unsubscribe;
  /**
   * Calls `listener` about four times a second while a track plays. Unlike JavaScript timers,
   * ticks continue in the background on Android.
   */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
