import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import type { Utterance } from '../speech';
import { createSpeech } from './speech';

jest.mock('react-native-tts', () => ({
  addListener: jest.fn(),
  engines: jest.fn(),
  getInitStatus: jest.fn(),
  setDefaultEngine: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDefaultRate: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  voices: jest.fn(),
}));

const library = jest.requireMock('react-native-tts');
const WORD: Utterance = { text: 'ねこ', language: 'ja-JP', rate: 1 };
const MEANING: Utterance = { text: '猫', language: 'zh-CN', rate: 1 };

function buildSpeech({ isPlaying = false } = {}) {
  const player = {
    isPlaying: () => isPlaying,
    subscribeToTicks(listener: () => void) {
      const subscription = DeviceEventEmitter.addListener('tick', listener);
      return () => subscription.remove();
    },
  };
  return createSpeech(player, { getNowMs: () => Date.now() });
}

/** Resolves when the engine has queued `utterance`. */
async function queueUtterance(utterance = WORD, speech = buildSpeech()) {
  const outcome = speech.speak(utterance);
  await jest.advanceTimersByTimeAsync(0);
  return { speech, outcome };
}

function emitEvent(name: string, utterance = WORD) {
  DeviceEventEmitter.emit(name, { utteranceId: utterance.text });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetAllMocks();
  DeviceEventEmitter.removeAllListeners();
  library.addListener.mockImplementation(DeviceEventEmitter.addListener.bind(DeviceEventEmitter));
  // As on Android, equal texts get equal ids.
  library.speak.mockImplementation(async (text: string) => text);
  library.engines.mockResolvedValue([]);
  library.getInitStatus.mockResolvedValue('success');
  library.setDefaultLanguage.mockResolvedValue('success');
  library.stop.mockResolvedValue(true);
  library.voices.mockResolvedValue([]);
});

describe.each(['ios', 'android'] as const)('speech on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('resolves and clears its timeout when the utterance finishes', async () => {
    const { outcome } = await queueUtterance();
    emitEvent('tts-finish');
    await expect(outcome).resolves.toBe('finished');
    expect(jest.getTimerCount()).toBe(0);
    expect(DeviceEventEmitter.listenerCount('tick')).toBe(0);
  });

  test('waits for the engine to initialise', async () => {
    library.getInitStatus.mockReturnValue(new Promise(() => {}));
    await queueUtterance();
    expect(library.setDefaultLanguage).not.toHaveBeenCalled();
  });

  test('selects the language before each utterance', async () => {
    const { speech } = await queueUtterance(WORD);
    await queueUtterance(MEANING, speech);
    expect(library.setDefaultLanguage.mock.calls).toEqual([['ja-JP'], ['zh-CN']]);
    expect(library.speak.mock.calls).toEqual([['ねこ'], ['猫']]);
  });

  test('does not let a voice check change the language of a pending utterance', async () => {
    const speech = buildSpeech();
    speech.speak(WORD);
    await speech.getVoiceStatus('zh-CN');
    expect(library.speak.mock.invocationCallOrder[0]).toBeLessThan(
      library.setDefaultLanguage.mock.invocationCallOrder[1],
    );
  });

  test('skips an utterance whose language has no voice', async () => {
    library.setDefaultLanguage.mockRejectedValue({ code: 'lang_not_supported' });
    await expect(buildSpeech().speak(WORD)).resolves.toBe('missingVoice');
    expect(library.speak).not.toHaveBeenCalled();
  });

  test('fails when the engine rejects the utterance', async () => {
    library.speak.mockRejectedValue({ code: 'service_error' });
    await expect(buildSpeech().speak(WORD)).resolves.toBe('failed');
  });

  test('stops without waiting for a cancel event', async () => {
    const { speech, outcome } = await queueUtterance();
    speech.stop();
    await expect(outcome).resolves.toBe('cancelled');
    expect(library.stop).toHaveBeenCalledWith(false);
  });

  test('does not speak an utterance that was stopped during its preparation', async () => {
    const speech = buildSpeech();
    library.setDefaultRate.mockImplementation(async () => speech.stop());
    await queueUtterance(WORD, speech);
    expect(library.speak).not.toHaveBeenCalled();
  });

  test('cancels the current utterance when another starts', async () => {
    const { speech, outcome } = await queueUtterance(WORD);
    await queueUtterance(MEANING, speech);
    await expect(outcome).resolves.toBe('cancelled');
  });

  test('ignores the finish event of a replaced utterance', async () => {
    const { speech } = await queueUtterance(WORD);
    const { outcome } = await queueUtterance(MEANING, speech);
    emitEvent('tts-finish', WORD);
    speech.stop();
    await expect(outcome).resolves.toBe('cancelled');
  });

  test('ignores the cancel event of a replaced utterance with the same text', async () => {
    const { speech } = await queueUtterance(WORD);
    const { outcome } = await queueUtterance(WORD, speech);
    emitEvent('tts-cancel');
    emitEvent('tts-start');
    emitEvent('tts-finish');
    await expect(outcome).resolves.toBe('finished');
  });

  test('reports an utterance that the system cancelled', async () => {
    const { outcome } = await queueUtterance();
    emitEvent('tts-start');
    emitEvent('tts-cancel');
    await expect(outcome).resolves.toBe('cancelled');
  });

  test('times out when the engine sends no event', async () => {
    const { outcome } = await queueUtterance();
    jest.advanceTimersByTime(11_000);
    await expect(outcome).resolves.toBe('failed');
  });

  test.each([
    [10_999, 'finished'],
    [11_000, 'failed'],
  ])('with timers stopped, a tick after %i ms gives %s', async (elapsedMs, expected) => {
    const { outcome } = await queueUtterance();
    jest.setSystemTime(Date.now() + elapsedMs);
    DeviceEventEmitter.emit('tick');
    emitEvent('tts-finish');
    await expect(outcome).resolves.toBe(expected);
  });

  test.each([
    [false, 'ignore'],
    [true, 'inherit'],
  ])('with isPlaying %s, sets the silent switch to %s', async (isPlaying, expected) => {
    await queueUtterance(WORD, buildSpeech({ isPlaying }));
    expect(library.setIgnoreSilentSwitch).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['available', []],
    ['available', [{ language: 'ja-JP' }]],
    ['available', [{ language: 'en-US', notInstalled: true }]],
    ['missingVoice', [{ language: 'ja-JP', notInstalled: true }]],
  ])('reports %s for the voices %j', async (expected, voices) => {
    library.voices.mockResolvedValue(voices);
    await expect(buildSpeech().getVoiceStatus('ja-JP')).resolves.toBe(expected);
  });
});

test.each([
  ['ios', 0.5, 0.35],
  ['ios', 1, 0.5],
  ['ios', 1.5, 0.58],
  ['android', 0.5, 0.5],
  ['android', 1.5, 1.5],
] as const)('on %s, passes rate %f as %f', async (os, rate, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  await queueUtterance({ ...WORD, rate });
  expect(library.setDefaultRate).toHaveBeenCalledWith(expect.closeTo(expected), true);
});

describe('iOS only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('does not subscribe to the unsupported error event', () => {
    buildSpeech();
    expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  });

  test('opens the Settings app for voices', async () => {
    await buildSpeech().openVoiceSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Android only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.engines.mockResolvedValue([{ name: 'broken' }, { name: 'google' }, { name: 'vendor' }]);
    library.setDefaultEngine.mockImplementation(async (name: string) => name !== 'broken');
  });

  test('fails on the error event', async () => {
    const { outcome } = await queueUtterance();
    emitEvent('tts-error');
    await expect(outcome).resolves.toBe('failed');
  });

  test('reports a missing engine', async () => {
    library.getInitStatus.mockRejectedValue({ code: 'no_engine' });
    await expect(buildSpeech().getVoiceStatus('ja-JP')).resolves.toBe('missingEngine');
  });

  test('switches to the first working engine with a Japanese voice', async () => {
    library.setDefaultLanguage.mockRejectedValueOnce({ code: 'lang_not_supported' });
    await expect(buildSpeech().getVoiceStatus('ja-JP')).resolves.toBe('available');
    expect(library.setDefaultEngine.mock.calls).toEqual([['broken'], ['google']]);
  });

  test('keeps the engine when only the Chinese voice is missing', async () => {
    library.setDefaultLanguage.mockRejectedValueOnce({ code: 'lang_missing_data' });
    await expect(buildSpeech().getVoiceStatus('zh-CN')).resolves.toBe('missingVoice');
    expect(library.setDefaultEngine).not.toHaveBeenCalled();
  });

  test('opens the general settings when the speech settings do not exist', async () => {
    const sendIntent = jest.mocked(Linking.sendIntent);
    sendIntent.mockRejectedValueOnce(new Error('no activity'));
    await buildSpeech().openVoiceSettings();
    expect(sendIntent.mock.calls).toEqual([
      ['com.android.settings.TTS_SETTINGS'],
      ['android.settings.SETTINGS'],
    ]);
  });
});
