import type { AudioPlayer, AudioTrack, RemoteCommand } from '../../src/services/audio';
import { createEmitter } from '../fakes/createEmitter';

const TRACK_URLS: Record<AudioTrack, string> = {
  rain: require('../../src/assets/sounds/rain.m4a'),
  cafe: require('../../src/assets/sounds/cafe.m4a'),
  forest: require('../../src/assets/sounds/forest.m4a'),
  waves: require('../../src/assets/sounds/waves.m4a'),
  silence: require('../../src/assets/sounds/silence.m4a'),
};

const MEDIA_SESSION_COMMANDS: [MediaSessionAction, RemoteCommand][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
];

export function createBrowserAudioPlayer(): AudioPlayer {
  const commands = createEmitter<RemoteCommand>();
  const audio = Object.assign(new Audio(), { loop: true });

  for (const [action, command] of MEDIA_SESSION_COMMANDS) {
    navigator.mediaSession.setActionHandler(action, () => commands.emit(command));
  }

  return {
    async setPlayback(playback) {
      if (!playback?.isPlaying) {
        audio.pause();
        return;
      }
      const { track, volume, title, subtitle } = playback;
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      audio.volume = volume;
      if (audio.getAttribute('src') !== TRACK_URLS[track]) {
        audio.src = TRACK_URLS[track];
      }
      await audio.play().catch((error: DOMException) => {
        // AbortError means that a later call paused the element or changed its source.
        if (error.name !== 'AbortError') {
          throw error;
        }
      });
    },
    subscribeToCommands: commands.subscribe,
    subscribeToTicks(listener) {
      audio.addEventListener('timeupdate', listener);
      return () => audio.removeEventListener('timeupdate', listener);
    },
  };
}
