import { useEffect } from 'react';

import type { PracticeSource } from '../../domain/practicePool';
import type { Services } from '../../services/services';
import type { VoiceStatus } from '../../services/speech';
import {
  listeningClosed,
  listeningOpened,
  type ListeningSession,
  listeningStarted,
  selectAudioFailure,
  selectListening,
} from '../../store/focus/audioSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectPracticePool } from '../../store/practice/practiceSelectors';
import { useSystemStatus } from '../common/useSystemStatus';

export interface VoiceStatuses {
  japanese: VoiceStatus;
  chinese: VoiceStatus;
}

interface ListeningState {
  session: ListeningSession | null;
  /** Null during the first check. */
  voices: VoiceStatuses | null;
  canPlay: boolean;
}

async function readVoiceStatuses({ speech }: Services): Promise<VoiceStatuses> {
  return {
    japanese: await speech.getVoiceStatus('ja-JP'),
    chinese: await speech.getVoiceStatus('zh-CN'),
  };
}

/** Holds a session open while the screen is mounted, and plays it once a Japanese voice exists. */
export function useListeningSession(source: PracticeSource): ListeningState {
  const store = useAppStore();
  const session = useAppSelector(selectListening);
  const failure = useAppSelector(selectAudioFailure);
  const [voices, refreshVoices] = useSystemStatus(readVoiceStatuses);
  const canPlay = voices?.japanese === 'available';

  useEffect(() => {
    const words = selectPracticePool(store.getState(), source).map(({ word }) => word);
    store.dispatch(listeningOpened(words));
    return () => {
      store.dispatch(listeningClosed());
    };
  }, [source, store]);

  useEffect(() => {
    if (canPlay) {
      store.dispatch(listeningStarted());
    }
  }, [canPlay, store]);

  // The cause of a failure can be a voice that was removed during playback.
  useEffect(() => {
    if (failure === 'speech') {
      refreshVoices();
    }
  }, [failure, refreshVoices]);

  return { session, voices, canPlay };
}
