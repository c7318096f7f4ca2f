export type SpeechLanguage = 'ja-JP' | 'zh-CN';

export interface Utterance {
  text: string;
  language: SpeechLanguage;
  /** 0.5 to 1.5, where 1 is the voice's normal speed. */
  rate: number;
}

export type SpeechOutcome = 'finished' | 'cancelled' | 'missingVoice' | 'failed';

/** `missingEngine` is reported until the app restarts, even after an engine is installed. */
export type VoiceStatus = 'available' | 'missingVoice' | 'missingEngine';

export interface Speech {
  /** Cancels the current utterance, then resolves when `utterance` ends. Never rejects. */
  speak(utterance: Utterance): Promise<SpeechOutcome>;
  stop(): void;
  getVoiceStatus(language: SpeechLanguage): Promise<VoiceStatus>;
  openVoiceSettings(): Promise<void>;
}
