import { Platform } from 'react-native';
import Tts, { type TtsEvents } from 'react-native-tts';

import type { Clock } from '../device';
import type { Speech, SpeechOutcome, Utterance } from '../speech';
import type { NativeAudioPlayer } from './audioPlayer';
import { createTaskQueue } from './taskQueue';
import { detectVoiceStatus, openVoiceSettings, selectVoice } from './voices';

interface SpeechRequest {
  /** Null until the engine has queued the utterance. */
  utteranceId: string | number | null;
  hasStarted: boolean;
  settle(outcome: SpeechOutcome): void;
}

const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_PER_CHARACTER_MS = 500;

/** AVSpeechUtterance rates for the app's 0.5, 1 and 1.5; the scale is steeper above normal. */
const IOS_RATES = { slowest: 0.35, normal: 0.5, fastest: 0.58 };

function convertRate(rate: number): number {
  if (Platform.OS !== 'ios') {
    return rate;
  }
  const limit = rate < 1 ? IOS_RATES.slowest : IOS_RATES.fastest;
  return IOS_RATES.normal + (limit - IOS_RATES.normal) * Math.abs(rate - 1) * 2;
}

function calculateTimeoutMs({ text, rate }: Utterance): number {
  return BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
}

export function createSpeech(
  player: Pick<NativeAudioPlayer, 'isPlaying' | 'subscribeToTicks'>,
  clock: Clock,
): Speech {
  // The language is engine-wide state, so a voice check must not interleave with an utterance.
  const enqueue = createTaskQueue();
  let activeRequest: SpeechRequest | null = null;

  function abortRequest(outcome: SpeechOutcome): void {
    if (activeRequest === null) {
      return;
    }
    // iOS sends no cancel event for an utterance that has not started.
    activeRequest.settle(outcome);
    // `stop` rejects only when the engine is not ready, and then nothing is being spoken.
    Tts.stop(false).catch(() => undefined);
  }

  /** Android stops timers in the background, where the player's ticks enforce the deadline. */
  function startTimeout(timeoutMs: number): () => void {
    const deadlineMs = clock.getNowMs() + timeoutMs;
    const timer = setTimeout(() => abortRequest('failed'), timeoutMs);
    const unsubscribe = player.subscribeToTicks(() => {
      if (clock.getNowMs() >= deadlineMs) {
        abortRequest('failed');
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  async function startUtterance(request: SpeechRequest, utterance: Utterance): Promise<void> {
    if (request !== activeRequest) {
      return;
    }
    if (!(await selectVoice(utterance.language))) {
      request.settle('missingVoice');
      return;
    }
    await Tts.setDefaultRate(convertRate(utterance.rate), true);
    // `ignore` makes the shared iOS audio session mixable, which removes the lock-screen player.
    await Tts.setIgnoreSilentSwitch(player.isPlaying() ? 'inherit' : 'ignore');
    if (request === activeRequest) {
      // `speak` returns a promise, although its type declaration says otherwise.
      request.utteranceId = await Promise.resolve(Tts.speak(utterance.text));
    }
  }

  function subscribeToEvent(name: TtsEvents, listener: (request: SpeechRequest) => void): void {
    Tts.addListener(name, ({ utteranceId }) => {
      if (activeRequest !== null && activeRequest.utteranceId === utteranceId) {
        listener(activeRequest);
      }
    });
  }

  subscribeToEvent('tts-start', (request) => {
    request.hasStarted = true;
  });
  subscribeToEvent('tts-finish', (request) => request.settle('finished'));
  subscribeToEvent('tts-cancel', (request) => {
    // Android derives the id from the text, so a repeat can receive its predecessor's event.
    if (request.hasStarted) {
      request.settle('cancelled');
    }
  });
  if (Platform.OS === 'android') {
    subscribeToEvent('tts-error', (request) => request.settle('failed'));
  }

  return {
    speak(utterance) {
      abortRequest('cancelled');
      return new Promise((resolve) => {
        const cancelTimeout = startTimeout(calculateTimeoutMs(utterance));
        const request: SpeechRequest = {
          utteranceId: null,
          hasStarted: false,
          settle(outcome) {
            if (request === activeRequest) {
              activeRequest = null;
              cancelTimeout();
              resolve(outcome);
            }
          },
        };
        activeRequest = request;
        enqueue(() => startUtterance(request, utterance)).catch(() => request.settle('failed'));
      });
    },
    stop: () => abortRequest('cancelled'),
    getVoiceStatus: (language) => enqueue(() => detectVoiceStatus(language)),
    openVoiceSettings,
  };
}
