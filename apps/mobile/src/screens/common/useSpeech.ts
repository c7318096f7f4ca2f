import { useCallback } from 'react';

import { useSnackbar } from '../../components/Snackbar';
import { useServices } from '../../services/ServicesContext';
import type { SpeechOutcome } from '../../services/speech';
import { useAppStore } from '../../store/hooks';
import { selectPreferences } from '../../store/settings/preferencesSlice';
import { selectSettings } from '../../store/settings/settingsSlice';

interface JapaneseSpeech {
  /** For a tap on a speech button: tells the learner why nothing is heard. */
  speakText: (text: string) => Promise<void>;
  /** Speaks only if automatic pronunciation is on, and fails silently. */
  speakAutomatically: (text: string) => void;
}

export function useSpeech(): JapaneseSpeech {
  const { speech } = useServices();
  const store = useAppStore();
  const showSnackbar = useSnackbar();

  const speakJapanese = useCallback(
    (text: string): Promise<SpeechOutcome> =>
      speech.speak({ text, language: 'ja-JP', rate: selectSettings(store.getState()).speechRate }),
    [speech, store],
  );

  const speakAutomatically = useCallback(
    (text: string) => {
      if (selectPreferences(store.getState()).pronouncesAutomatically) {
        speakJapanese(text);
      }
    },
    [speakJapanese, store],
  );

  async function speakText(text: string): Promise<void> {
    const outcome = await speakJapanese(text);
    if (outcome === 'missingVoice') {
      showSnackbar({
        message: '请在系统设置中安装日语语音',
        action: { label: '去设置', onPress: () => speech.openVoiceSettings() },
      });
    } else if (outcome === 'failed') {
      showSnackbar({ message: '朗读失败，请重试' });
    }
  }

  return { speakText, speakAutomatically };
}
