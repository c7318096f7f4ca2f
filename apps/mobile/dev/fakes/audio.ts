import type { AudioPlayer, Playback, RemoteCommand } from '../../src/services/audio';
import { createEmitter } from './createEmitter';

export interface FakeAudioPlayer extends AudioPlayer {
  /** The argument of the last successful `setPlayback` call. */
  playback: Playback | null;
  /** While set, `setPlayback` rejects with it. */
  playbackError: Error | null;
  sendCommand(command: RemoteCommand): void;
  sendTick(): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const commands = createEmitter<RemoteCommand>();
  const ticks = createEmitter();
  const audioPlayer: FakeAudioPlayer = {
    playback: null,
    playbackError: null,
    async setPlayback(playback) {
      if (audioPlayer.playbackError !== null) {
        throw audioPlayer.playbackError;
      }
      audioPlayer.playback = playback;
    },
    subscribeToCommands: commands.subscribe,
    subscribeToTicks: ticks.subscribe,
    sendCommand: commands.emit,
    sendTick: ticks.emit,
  };
  return audioPlayer;
}
