import { Linking, Platform } from 'react-native';
import Tts from 'react-native-tts';

import type { SpeechLanguage, VoiceStatus } from '../speech';

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

async function hasInstalledVoice(language: SpeechLanguage): Promise<boolean> {
  if (!(await isFulfilled(Tts.setDefaultLanguage(language)))) {
    return false;
  }
  // The Android list can be partial, so an unlisted language counts as installed.
  const voices = (await Tts.voices()).filter((voice) => voice.language === language);
  return voices.length === 0 || voices.some((voice) => !voice.notInstalled);
}

/** Default engines on Android often lack Japanese. iOS lists no engines. */
async function switchToJapaneseEngine(): Promise<boolean> {
  for (const engine of await Tts.engines()) {
    if ((await Tts.setDefaultEngine(engine.name)) && (await hasInstalledVoice('ja-JP'))) {
      return true;
    }
  }
  return false;
}

/** Leaves `language` selected when it is available. Never rejects. */
export async function detectVoiceStatus(language: SpeechLanguage): Promise<VoiceStatus> {
  if (!(await isFulfilled(Tts.getInitStatus()))) {
    return 'missingEngine';
  }
  try {
    // Only Japanese selects the engine: a switch for Chinese could lose the Japanese voice.
    const isAvailable =
      (await hasInstalledVoice(language)) ||
      (language === 'ja-JP' && (await switchToJapaneseEngine()));
    return isAvailable ? 'available' : 'missingVoice';
  } catch {
    return 'missingVoice';
  }
}

/** Selects `language` for the next utterance; resolves to false when it has no voice. */
export async function selectVoice(language: SpeechLanguage): Promise<boolean> {
  const selection = Tts.getInitStatus().then(() => Tts.setDefaultLanguage(language));
  return (await isFulfilled(selection)) || (await detectVoiceStatus(language)) === 'available';
}

export async function openVoiceSettings(): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS has no public URL for its voice settings.
    await Linking.openSettings();
    return;
  }
  // Some vendors remove the speech settings activity.
  await Linking.sendIntent('com.android.settings.TTS_SETTINGS').catch(() =>
    Linking.sendIntent('android.settings.SETTINGS'),
  );
}
