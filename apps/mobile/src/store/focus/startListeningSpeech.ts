import { getSpokenText, splitSenses, type StudyWord } from '../../domain/studyWord';
import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Utterance } from '../../services/speech';
import { startDeadlineTimer } from '../../services/startDeadlineTimer';
import { observeState } from '../observeState';
import { selectSettings } from '../settings/settingsSlice';
import type { AppRuntime, AppStore } from '../types';
import {
  listeningPaused,
  type ListeningSession,
  selectPlayingSession,
  speechFailed,
  wordPlayed,
} from './audioSlice';
import { selectListeningOptions } from './focusSlice';

const MEANING_DELAY_MS = 500;

interface SpeechStep {
  utterance: Utterance;
  silenceAfterMs: number;
}

/** The senses without the notes and the placeholders that a speech engine would read aloud. */
function getSpokenMeaning(word: StudyWord): string {
  return splitSenses(word)
    .join('，')
    .replace(/[～〜~]/g, '');
}

/** Reads the store at each step, so that a changed option applies to the current word. */
function* generateSteps(store: AppStore, word: StudyWord): Generator<SpeechStep> {
  const rate = selectSettings(store.getState()).speechRate;
  for (let count = 0; count < selectListeningOptions(store.getState()).repeatCount; count += 1) {
    yield {
      utterance: { text: getSpokenText(word), language: 'ja-JP', rate },
      silenceAfterMs: MEANING_DELAY_MS,
    };
    yield {
      utterance: { text: getSpokenMeaning(word), language: 'zh-CN', rate },
      silenceAfterMs: selectListeningOptions(store.getState()).gapSeconds * SECOND_MS,
    };
  }
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDuration(
  services: Services,
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = startDeadlineTimer(
      services,
      services.clock.getNowMs() + durationMs,
      resolve,
    );
    signal.addEventListener('abort', () => {
      cancelTimer();
      resolve();
    });
  });
}

async function playWord(
  { store, services }: AppRuntime,
  word: StudyWord,
  signal: AbortSignal,
): Promise<void> {
  signal.addEventListener('abort', () => services.speech.stop());
  for (const { utterance, silenceAfterMs } of generateSteps(store, word)) {
    const outcome = utterance.text === '' ? 'finished' : await services.speech.speak(utterance);
    if (signal.aborted) {
      return;
    }
    if (outcome === 'cancelled') {
      store.dispatch(listeningPaused());
      return;
    }
    // A meaning that cannot be spoken is skipped.
    if (outcome !== 'finished' && utterance.language === 'ja-JP') {
      store.dispatch(speechFailed());
      return;
    }
    await waitForDuration(services, silenceAfterMs, signal);
    if (signal.aborted) {
      return;
    }
  }
  store.dispatch(wordPlayed(selectListeningOptions(store.getState())));
}

/** Speaks the current word of Listening for as long as the session is playing. */
export function startListeningSpeech(runtime: AppRuntime): Unsubscribe {
  let abortController = new AbortController();

  function playCurrentWord(session: ListeningSession | null): void {
    abortController.abort();
    abortController = new AbortController();
    const word = session?.words[session.wordIndex];
    if (word !== undefined) {
      playWord(runtime, word, abortController.signal);
    }
  }

  const stopObserving = observeState(runtime.store, selectPlayingSession, playCurrentWord);
  return () => {
    stopObserving();
    abortController.abort();
  };
}
