import { act } from '@testing-library/react-native';

import type { SpeechLanguage, SpeechOutcome, VoiceStatus } from '../../src/services/speech';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildBook, buildCard, buildWord } from './builders';
import type { DeviceSetup } from './device';
import { pressButton, pressTab, renderApp } from './renderApp';

/** Two utterances of 500 ms, 500 ms between them, and the default gap of 2 s. */
export const WORD_DURATION_MS = 3500;

const words = [
  buildWord({ kanji: '猫', kana: 'ねこ', meaningZh: '猫咪' }),
  buildWord({ kanji: '犬', kana: 'いぬ', meaningZh: '狗' }),
  buildWord({ kanji: '鳥', kana: 'とり', meaningZh: '鸟' }),
  buildWord({ kana: '～ばかり', meaningZh: '（表示限定）只～；净是\n接在名词之后。' }),
];
export const listeningSetup: DeviceSetup = {
  books: [buildBook(words)],
  cards: words.map((word, index) => buildCard(word, { dueAt: `2027-01-07T0${index}:00:00.000Z` })),
  settings: { activeBookId: 'test-book', speechRate: 0.8 },
};

export async function openListening(): Promise<void> {
  await pressTab('练习');
  await pressButton(/随身听/);
}

export async function startListening(
  language: SpeechLanguage = 'ja-JP',
  status: VoiceStatus = 'available',
): Promise<FakeServices> {
  const services = await renderApp(listeningSetup);
  services.speech.setVoiceStatus(language, status);
  await openListening();
  return services;
}

export function listSpokenTexts(services: FakeServices): string[] {
  return services.speech.utterances.map(({ text }) => text);
}

export async function endUtterance(services: FakeServices, outcome: SpeechOutcome): Promise<void> {
  await act(async () => services.speech.endUtterance(outcome));
}
