import type { Speech, SpeechLanguage } from '../../src/services/speech';

const VOICE_LOADING_TIMEOUT_MS = 500;

export function createBrowserSpeech(): Speech {
  // Chromium lists voices asynchronously and sends no event when there are none.
  const voicesLoaded = new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve);
    setTimeout(resolve, VOICE_LOADING_TIMEOUT_MS);
  });

  function findVoice(language: SpeechLanguage): SpeechSynthesisVoice | undefined {
    return speechSynthesis.getVoices().find((voice) => voice.lang === language);
  }

  return {
    async speak({ text, language, rate }) {
      speechSynthesis.cancel();
      const voice = findVoice(language);
      if (voice === undefined) {
        return 'missingVoice';
      }
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, rate });
      return new Promise((resolve) => {
        utterance.onend = () => resolve('finished');
        utterance.onerror = ({ error }) =>
          resolve(error === 'canceled' || error === 'interrupted' ? 'cancelled' : 'failed');
        speechSynthesis.speak(utterance);
      });
    },
    stop: () => speechSynthesis.cancel(),
    async getVoiceStatus(language) {
      await voicesLoaded;
      return findVoice(language) === undefined ? 'missingVoice' : 'available';
    },
    openVoiceSettings: async () => console.info('A phone opens its voice settings here.'),
  };
}
