import type {
  Speech,
  SpeechLanguage,
  SpeechOutcome,
  Utterance,
  VoiceStatus,
} from '../../src/services/speech';

export interface FakeSpeech extends Speech {
  /** Every utterance that started, oldest first. */
  utterances: Utterance[];
  /** An utterance finishes after a timeout of this length. */
  utteranceDurationMs: number;
  openedVoiceSettingsCount: number;
  isSpeaking(): boolean;
  /** Ends the current utterance before its timeout. */
  endUtterance(outcome: SpeechOutcome): void;
  setVoiceStatus(language: SpeechLanguage, status: VoiceStatus): void;
}

export function createFakeSpeech(): FakeSpeech {
  const voiceStatuses: Record<SpeechLanguage, VoiceStatus> = {
    'ja-JP': 'available',
    'zh-CN': 'available',
  };
  let resolveUtterance: ((outcome: SpeechOutcome) => void) | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const speech: FakeSpeech = {
    utterances: [],
    utteranceDurationMs: 500,
    openedVoiceSettingsCount: 0,
    async speak(utterance) {
      speech.stop();
      if (voiceStatuses[utterance.language] !== 'available') {
        return 'missingVoice';
      }
      speech.utterances.push(utterance);
      timeoutId = setTimeout(() => speech.endUtterance('finished'), speech.utteranceDurationMs);
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stop: () => speech.endUtterance('cancelled'),
    getVoiceStatus: async (language) => voiceStatuses[language],
    async openVoiceSettings() {
      speech.openedVoiceSettingsCount += 1;
    },
    isSpeaking: () => resolveUtterance !== null,
    endUtterance(outcome) {
      clearTimeout(timeoutId);
      resolveUtterance?.(outcome);
      resolveUtterance = null;
    },
    setVoiceStatus(language, status) {
      voiceStatuses[language] = status;
    },
  };
  return speech;
}
