import { EMPTY_ACTIVITY } from '../../domain/studyLog';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services/device';
import { observeState } from '../observeState';
import { recordActivity } from '../study/studyThunks';
import type { AppRuntime } from '../types';
import { type ListeningSession, listeningTimeLogged, selectListening } from './audioSlice';

/** Each write starts a sync, so continuous playback is not logged after every word. */
const LOG_INTERVAL_MS = 30 * SECOND_MS;

/** No word plays this long, unless the process was suspended or the clock was changed. */
const MAX_WORD_DURATION_MS = 2 * MINUTE_MS;

/** Adds the playing time of each Listening session to one StudyLog. */
export function startListeningLog({ store, services }: AppRuntime): Unsubscribe {
  let logId: string | null = null;
  let playingSinceMs: number | null = null;
  let unloggedMs = 0;

  function writeLog(): void {
    const durationSeconds = Math.floor(unloggedMs / SECOND_MS);
    unloggedMs %= SECOND_MS;
    const activity = { ...EMPTY_ACTIVITY, durationSeconds };
    logId = store.dispatch(recordActivity({ kind: 'listen', logId }, activity));
    store.dispatch(listeningTimeLogged(durationSeconds));
  }

  function accumulateTime(session: ListeningSession | null): void {
    const nowMs = services.clock.getNowMs();
    const isPlaying = session?.status === 'playing';
    unloggedMs += Math.min(Math.max(nowMs - (playingSinceMs ?? nowMs), 0), MAX_WORD_DURATION_MS);
    playingSinceMs = isPlaying ? nowMs : null;
    if (unloggedMs >= (isPlaying ? LOG_INTERVAL_MS : SECOND_MS)) {
      writeLog();
    }
    if (session === null) {
      logId = null;
      unloggedMs = 0;
    }
  }

  const stopObserving = observeState(store, selectListening, accumulateTime);
  return () => {
    stopObserving();
    accumulateTime(null);
  };
}
