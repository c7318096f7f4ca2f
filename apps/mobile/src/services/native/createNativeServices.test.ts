import notifee from '@notifee/react-native';
import { createMMKV } from 'react-native-mmkv';
import TrackPlayer from 'react-native-track-player';
import Tts from 'react-native-tts';

import { StoreUnavailableError } from '../billing';
import { createNativeServices } from './createNativeServices';
import { registerBackgroundHandlers } from './registerBackgroundHandlers';

jest.mock('../../assets/sounds/cafe.m4a', () => 1);
jest.mock('../../assets/sounds/forest.m4a', () => 2);
jest.mock('../../assets/sounds/rain.m4a', () => 3);
jest.mock('../../assets/sounds/silence.m4a', () => 4);
jest.mock('../../assets/sounds/waves.m4a', () => 5);
jest.mock('@bugsnag/react-native', () => ({}));
jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {},
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system/legacy', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'http://localhost:8000' }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-track-player', () => ({
  Event: {},
  addEventListener: () => ({ remove: jest.fn() }),
  registerPlaybackService: jest.fn(),
  setupPlayer: () => new Promise(() => {}),
}));
jest.mock('react-native-tts', () => ({
  addListener: jest.fn(),
  getInitStatus: () => Promise.resolve(),
  setDefaultLanguage: jest.fn(),
  setDefaultRate: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('accepts a plain-HTTP API_URL, which only the release entry refuses', () => {
  expect(createNativeServices().server.baseUrl).toBe('http://localhost:8000');
});

test('keeps the cache, the progress and the install marker in separate files', () => {
  createNativeServices();
  const ids = jest.mocked(createMMKV).mock.calls.map(([configuration]) => configuration?.id);
  expect(ids).toEqual(['cache', 'progress', 'installation']);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'] as const)(
  'billing.%s reports the store as unavailable',
  async (methodName) => {
    const { billing } = createNativeServices();
    await expect(billing[methodName]('premium')).rejects.toBeInstanceOf(StoreUnavailableError);
  },
);

test('speech leaves the audio session alone as soon as playback is requested', async () => {
  const { audioPlayer, speech } = createNativeServices();
  audioPlayer.setPlayback({
    track: 'waves',
    isPlaying: true,
    volume: 1,
    title: '海浪',
    subtitle: '',
    hasSkipControls: false,
  });
  speech.speak({ text: 'うみ', language: 'ja-JP', rate: 1 });
  await jest.advanceTimersByTimeAsync(0);
  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('inherit');
});

test('registers the playback service and the notification handler', () => {
  registerBackgroundHandlers();
  expect(TrackPlayer.registerPlaybackService).toHaveBeenCalledWith(expect.any(Function));
  expect(notifee.onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});
