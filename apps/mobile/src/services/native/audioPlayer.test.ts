import { DeviceEventEmitter, Platform } from 'react-native';
import TrackPlayer from 'react-native-track-player';

import type { Playback } from '../audio';
import { createAudioPlayer } from './audioPlayer';

jest.mock('../../assets/sounds/silence.m4a', () => 'silence.m4a');
jest.mock('../../assets/sounds/rain.m4a', () => 'rain.m4a');
jest.mock('../../assets/sounds/cafe.m4a', () => 'cafe.m4a');
jest.mock('../../assets/sounds/forest.m4a', () => 'forest.m4a');
jest.mock('../../assets/sounds/waves.m4a', () => 'waves.m4a');
jest.mock('react-native-track-player', () => {
  // The library reads these constants from its native module.
  require('react-native').NativeModules.TrackPlayerModule = {
    CAPABILITY_PLAY: 'play',
    CAPABILITY_PAUSE: 'pause',
    CAPABILITY_STOP: 'stop',
    CAPABILITY_SKIP_TO_NEXT: 'next',
    CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
    REPEAT_TRACK: 'repeat-track',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return {
    ...jest.requireActual('react-native-track-player'),
    __esModule: true,
    default: {
      add: jest.fn(),
      addEventListener: jest.fn(),
      getPlayWhenReady: jest.fn(),
      getQueue: jest.fn(),
      pause: jest.fn(),
      play: jest.fn(),
      reset: jest.fn(),
      setRepeatMode: jest.fn(),
      setVolume: jest.fn(),
      setupPlayer: jest.fn(),
      skip: jest.fn(),
      updateNowPlayingMetadata: jest.fn(),
      updateOptions: jest.fn(),
    },
  };
});

const library = jest.mocked(TrackPlayer);
const RAIN: Playback = {
  track: 'rain',
  isPlaying: true,
  volume: 0.6,
  title: '雨声',
  subtitle: '白噪音',
  hasSkipControls: false,
};

/** Returns a player that has applied `playback`, with the library's call history cleared. */
async function startPlayer(playback = RAIN) {
  const player = createAudioPlayer();
  const onCommand = jest.fn();
  player.subscribeToCommands(onCommand);
  await player.setPlayback(playback);
  jest.clearAllMocks();
  return { player, onCommand };
}

function setPlayWhenReady(playWhenReady: boolean) {
  library.getPlayWhenReady.mockResolvedValue(playWhenReady);
  DeviceEventEmitter.emit('playback-play-when-ready-changed', { playWhenReady });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  library.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
  library.setupPlayer.mockResolvedValue();
  library.getQueue.mockResolvedValue([]);
});

describe.each([
  { os: 'ios', autoUpdateMetadata: true },
  { os: 'android', autoUpdateMetadata: false },
] as const)('audio player on $os', ({ os, autoUpdateMetadata }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('does not set up the native player before the first playback', async () => {
    await createAudioPlayer().setPlayback(null);
    expect(library.setupPlayer).not.toHaveBeenCalled();
    expect(library.reset).not.toHaveBeenCalled();
  });

  test('sets up once for concurrent calls', async () => {
    const player = createAudioPlayer();
    await Promise.all([player.setPlayback(RAIN), player.setPlayback({ ...RAIN, volume: 1 })]);
    expect(library.setupPlayer.mock.calls).toEqual([
      [{ autoHandleInterruptions: false, autoUpdateMetadata }],
    ]);
  });

  test('retries a setup that failed', async () => {
    library.setupPlayer.mockRejectedValueOnce(new Error('in background'));
    const player = createAudioPlayer();
    await expect(player.setPlayback(RAIN)).rejects.toThrow('in background');
    expect(player.isPlaying()).toBe(false);
    await player.setPlayback(RAIN);
    expect(library.setupPlayer).toHaveBeenCalledTimes(2);
  });

  test('accepts a native player that is already set up', async () => {
    library.setupPlayer.mockRejectedValueOnce({ code: 'player_already_initialized' });
    await createAudioPlayer().setPlayback(RAIN);
    expect(library.play).toHaveBeenCalledTimes(1);
  });

  test('loops the requested track at the requested volume', async () => {
    await createAudioPlayer().setPlayback(RAIN);
    expect(library.add.mock.lastCall?.[0]).toMatchObject([
      { id: 'silence', url: 'silence.m4a' },
      { id: 'rain', url: 'rain.m4a' },
      { id: 'cafe', url: 'cafe.m4a' },
      { id: 'forest', url: 'forest.m4a' },
      { id: 'waves', url: 'waves.m4a' },
    ]);
    expect(library.skip).toHaveBeenCalledWith(1);
    expect(library.setRepeatMode).toHaveBeenCalledWith('repeat-track');
    expect(library.setVolume).toHaveBeenCalledWith(0.6);
  });

  test('passes every option when skip controls are added', async () => {
    const { player } = await startPlayer();
    await player.setPlayback({ ...RAIN, hasSkipControls: true });
    expect(library.updateOptions).toHaveBeenCalledWith({
      android: { appKilledPlaybackBehavior: 'stop-playback-and-remove-notification' },
      capabilities: ['previous', 'play', 'pause', 'next', 'stop'],
      compactCapabilities: ['previous', 'play', 'pause', 'next'],
      progressUpdateEventInterval: 0.25,
    });
  });

  test('changes the track without emptying the queue', async () => {
    const { player } = await startPlayer();
    await player.setPlayback({ ...RAIN, track: 'silence' });
    expect(library.skip).toHaveBeenCalledWith(0);
    expect(library.reset).not.toHaveBeenCalled();
  });

  test('changes the title without restarting the track', async () => {
    const { player } = await startPlayer();
    await player.setPlayback({ ...RAIN, title: 'ねこ', subtitle: '猫' });
    expect(library.updateNowPlayingMetadata).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'ねこ', artist: '猫' }),
    );
    expect(library.skip).not.toHaveBeenCalled();
    expect(library.play).not.toHaveBeenCalled();
  });

  test('pauses', async () => {
    const { player } = await startPlayer();
    await player.setPlayback({ ...RAIN, isPlaying: false });
    expect(library.pause).toHaveBeenCalledTimes(1);
  });

  test('applies a release after the playback that preceded it', async () => {
    const calls: string[] = [];
    library.play.mockImplementationOnce(async () => {
      calls.push('play');
    });
    library.reset.mockImplementationOnce(async () => {
      calls.push('reset');
    });
    const player = createAudioPlayer();
    await Promise.all([player.setPlayback(RAIN), player.setPlayback(null)]);
    expect(calls).toEqual(['play', 'reset']);
  });

  test('does not queue the tracks twice after a failed update', async () => {
    const { player } = await startPlayer();
    library.getQueue.mockResolvedValue([{ url: 'silence.m4a' }]);
    library.setVolume.mockRejectedValueOnce(new Error('failed'));
    await expect(player.setPlayback(RAIN)).rejects.toThrow('failed');
    await player.setPlayback(RAIN);
    expect(library.add).not.toHaveBeenCalled();
    expect(library.play).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['remote-play', 'play', undefined],
    ['remote-pause', 'pause', undefined],
    ['remote-stop', 'stop', undefined],
    ['remote-next', 'next', undefined],
    ['remote-previous', 'previous', undefined],
    ['remote-duck', 'pause', { paused: true }],
    ['playback-error', 'stop', { code: 'io' }],
  ])('reports %s as %s', async (eventName, command, payload) => {
    const { onCommand } = await startPlayer();
    DeviceEventEmitter.emit(eventName, payload);
    expect(onCommand.mock.calls).toEqual([[command]]);
  });

  test('does not resume when an interruption ends', async () => {
    const { onCommand } = await startPlayer({ ...RAIN, isPlaying: false });
    DeviceEventEmitter.emit('remote-duck', { paused: false });
    expect(onCommand).not.toHaveBeenCalled();
  });

  test('reports unplugged headphones as pause', async () => {
    const { onCommand } = await startPlayer();
    setPlayWhenReady(false);
    await jest.advanceTimersByTimeAsync(250);
    expect(onCommand.mock.calls).toEqual([['pause']]);
  });

  test('does not report a pause that the app requested', async () => {
    const { player, onCommand } = await startPlayer();
    library.pause.mockImplementationOnce(async () => setPlayWhenReady(false));
    await player.setPlayback({ ...RAIN, isPlaying: false });
    await jest.advanceTimersByTimeAsync(250);
    expect(onCommand).not.toHaveBeenCalled();
  });

  test('delivers progress events as ticks until unsubscribed', () => {
    const onTick = jest.fn();
    const unsubscribe = createAudioPlayer().subscribeToTicks(onTick);
    DeviceEventEmitter.emit('playback-progress-updated');
    unsubscribe();
    DeviceEventEmitter.emit('playback-progress-updated');
    expect(onTick).toHaveBeenCalledTimes(1);
  });
});

test('does not report the pause at an iOS loop point', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { onCommand } = await startPlayer();
  setPlayWhenReady(false);
  await jest.advanceTimersByTimeAsync(32);
  setPlayWhenReady(true);
  await jest.advanceTimersByTimeAsync(250);
  expect(onCommand).not.toHaveBeenCalled();
});

test('needs no timer to detect unplugged headphones on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { player } = await startPlayer();
  const command = new Promise((resolve) => player.subscribeToCommands(resolve));
  setPlayWhenReady(false);
  await expect(command).resolves.toBe('pause');
});
