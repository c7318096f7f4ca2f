import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildBook, buildCard, buildWord } from '../../../dev/testing/builders';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { sendRemoteCommand, sendTickAfter, startRain } from '../../../dev/testing/focusSteps';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setForeground,
  suspendApp,
} from '../../../dev/testing/renderApp';
import type { SpeechLanguage, SpeechOutcome, VoiceStatus } from '../../services/speech';
import { selectCards, selectStudyLogs } from '../../store/records/recordSelectors';

/** Two utterances of 500 ms, 500 ms between them, and the default gap of 2 s. */
const WORD_DURATION_MS = 3500;

const words = [
  buildWord({ kanji: '猫', kana: 'ねこ', meaningZh: '猫咪' }),
  buildWord({ kanji: '犬', kana: 'いぬ', meaningZh: '狗' }),
  buildWord({ kanji: '鳥', kana: 'とり', meaningZh: '鸟' }),
  buildWord({ kana: '～ばかり', meaningZh: '（表示限定）只～；净是\n接在名词之后。' }),
];
const setup = {
  books: [buildBook(words)],
  cards: words.map((word, index) => buildCard(word, { dueAt: `2027-01-07T0${index}:00:00.000Z` })),
  settings: { activeBookId: 'test-book', speechRate: 0.8 },
};

async function openListening() {
  await pressTab('练习');
  await pressButton(/随身听/);
}

async function startListening(
  language: SpeechLanguage = 'ja-JP',
  status: VoiceStatus = 'available',
) {
  const services = await renderApp(setup);
  services.speech.setVoiceStatus(language, status);
  await openListening();
  return services;
}

function listSpokenTexts(services: FakeServices) {
  return services.speech.utterances.map(({ text }) => text);
}

function endUtterance(services: FakeServices, outcome: SpeechOutcome) {
  return act(async () => services.speech.endUtterance(outcome));
}

async function readLogs(services: FakeServices) {
  return selectStudyLogs(await readStoredState(services));
}

beforeEach(startFakeTime);

describe('playback', () => {
  test('speaks the kana, then the meaning, then the next word', async () => {
    const services = await startListening();

    await advanceTime(WORD_DURATION_MS);

    expect(services.speech.utterances).toEqual([
      { text: 'ねこ', language: 'ja-JP', rate: 0.8 },
      { text: '猫咪', language: 'zh-CN', rate: 0.8 },
      { text: 'いぬ', language: 'ja-JP', rate: 0.8 },
    ]);
  });

  test('speaks a grammar point without its notation and explanation', async () => {
    const services = await startListening();

    await pressButton('上一个');
    await advanceTime(1000);

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'ばかり', '只，净是']);
  });

  test.each([100, 700, 2000])('next after %i ms abandons the rest of the word', async (delayMs) => {
    const services = await startListening();
    await advanceTime(delayMs);
    services.speech.utterances = [];

    await pressButton('下一个');
    await advanceTime(WORD_DURATION_MS - 1);

    expect(listSpokenTexts(services)).toEqual(['いぬ', '狗']);
  });

  test('play after a pause starts the same word again', async () => {
    const services = await startListening();
    await pressButton('暂停');
    await advanceTime(10_000);

    await pressButton('播放');

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'ねこ']);
  });

  test('a playlist row plays its word', async () => {
    const services = await startListening();
    await pressButton('暂停');
    await pressButton('播放列表');

    await pressButton(/鳥/);

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'とり']);
  });

  test('the last word leads to the summary', async () => {
    await startListening();

    await advanceTime(4 * WORD_DURATION_MS);

    expect(screen.getByLabelText('已听 4 个')).toBeOnTheScreen();
    expect(screen.getByLabelText('用时 14 秒')).toBeOnTheScreen();
  });

  test('the summary replays from the first word', async () => {
    const services = await startListening();
    await advanceTime(4 * WORD_DURATION_MS);

    await pressButton('再听一遍');

    expect(services.audioPlayer.playback).toMatchObject({ title: '猫', isPlaying: true });
  });

  test('leaving stops the speech and releases the player', async () => {
    const services = await startListening();

    await pressButton('返回');

    expect(services.speech.isSpeaking()).toBe(false);
    expect(services.audioPlayer.playback).toBeNull();
  });
});

describe('options', () => {
  test('a repeat count of 2 reads the word and its meaning twice', async () => {
    const services = await startListening();
    await pressButton(/每词朗读/);
    await pressControl('radio', '2 遍');

    await advanceTime(2 * WORD_DURATION_MS);

    expect(listSpokenTexts(services)).toEqual(['ねこ', '猫咪', 'ねこ', '猫咪', 'いぬ']);
  });

  test.each([
    [6499, '猫咪'],
    [6500, 'いぬ'],
  ])('with a gap of 5 seconds the last text after %i ms is %s', async (durationMs, expected) => {
    const services = await startListening();
    await pressButton(/间隔/);
    await pressControl('radio', '5 秒');

    await advanceTime(durationMs);

    expect(listSpokenTexts(services).at(-1)).toBe(expected);
  });

  test('looping continues with the first word', async () => {
    const services = await startListening();
    await pressButton(/列表循环/);

    await advanceTime(4 * WORD_DURATION_MS);

    expect(listSpokenTexts(services).at(-1)).toBe('ねこ');
  });
});

describe('background', () => {
  test('a silent track keeps the word on the lock screen', async () => {
    const services = await startListening();

    expect(services.audioPlayer.playback).toMatchObject({
      track: 'silence',
      isPlaying: true,
      title: '猫',
      subtitle: '猫咪',
      hasSkipControls: true,
    });
  });

  test("the player's ticks end the gaps while JavaScript timers are stopped", async () => {
    const services = await startListening();
    await setForeground(services, false);

    await endUtterance(services, 'finished');
    await sendTickAfter(services, 500);
    await endUtterance(services, 'finished');
    await sendTickAfter(services, 2000);

    expect(listSpokenTexts(services)).toEqual(['ねこ', '猫咪', 'いぬ']);
  });

  test.each([
    ['next', '犬'],
    ['previous', '～ばかり'],
  ] as const)('the remote command %s moves to %s', async (command, headword) => {
    const services = await startListening();

    await sendRemoteCommand(services, command);

    expect(screen.getByRole('heading', { name: headword })).toBeOnTheScreen();
  });

  test('the rain replaces the silent track', async () => {
    const services = await startRain(setup);

    await openListening();

    expect(services.audioPlayer.playback).toMatchObject({ track: 'rain', title: '猫' });
  });

  test('unplugging headphones pauses both the speech and the rain', async () => {
    const services = await startRain(setup);
    await openListening();

    await sendRemoteCommand(services, 'pause');

    expect(services.speech.isSpeaking()).toBe(false);
    expect(services.audioPlayer.playback).toMatchObject({ isPlaying: false });
  });

  test('a remote play resumes the paused word', async () => {
    const services = await startListening();
    await sendRemoteCommand(services, 'pause');

    await sendRemoteCommand(services, 'play');

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'ねこ']);
  });

  test('the end of focus replaces the rain with silence and keeps playing', async () => {
    const services = await startRain(setup);
    await pressButton('开始专注');
    await openListening();

    await sendTickAfter(services, 1_500_000);

    expect(services.audioPlayer.playback).toMatchObject({ track: 'silence', isPlaying: true });
  });

  test('the rain continues after Listening is closed', async () => {
    const services = await startRain(setup);
    await openListening();

    await pressButton('返回');

    expect(services.audioPlayer.playback).toMatchObject({ title: '雨声', isPlaying: true });
  });
});

describe('study log', () => {
  test('one log holds the playing time without the pauses', async () => {
    const services = await startListening();
    await advanceTime(2500);
    await pressButton('暂停');
    await advanceTime(20_000);
    await pressButton('播放');
    await advanceTime(2500);

    await pressButton('返回');

    expect(await readLogs(services)).toMatchObject([
      { kind: 'listen', durationSeconds: 5, total: 0, reviewCount: 0 },
    ]);
  });

  test('time is stored during continuous playback in the background', async () => {
    const services = await startListening();
    await pressButton(/列表循环/);
    await setForeground(services, false);

    await advanceTime(18 * WORD_DURATION_MS);

    expect(await readLogs(services)).toMatchObject([{ durationSeconds: 63, minutes: 1 }]);
  });

  test('no card changes', async () => {
    const services = await startListening();
    const cardsBefore = selectCards(await readStoredState(services));

    await advanceTime(4 * WORD_DURATION_MS);

    expect(selectCards(await readStoredState(services))).toEqual(cardsBefore);
  });
});

describe('voices', () => {
  test('a missing Japanese voice shows the message and disables play', async () => {
    await startListening('ja-JP', 'missingVoice');

    expect(screen.getByText('请在系统设置中安装日语语音')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '播放' })).toBeDisabled();
  });

  test('a missing Japanese voice links to the system settings', async () => {
    const services = await startListening('ja-JP', 'missingVoice');

    await pressButton('去设置');

    expect(services.speech.openedVoiceSettingsCount).toBe(1);
  });

  test('playback starts on return from installing the voice', async () => {
    const services = await startListening('ja-JP', 'missingVoice');

    services.speech.setVoiceStatus('ja-JP', 'available');
    await suspendApp(services);

    expect(listSpokenTexts(services)).toEqual(['ねこ']);
  });

  test('a missing engine asks for a restart after its installation', async () => {
    await startListening('ja-JP', 'missingEngine');

    expect(screen.getByText(/请重新启动言叶/)).toBeOnTheScreen();
  });

  test('a missing Chinese voice skips the meaning and says so', async () => {
    const services = await startListening('zh-CN', 'missingVoice');

    await advanceTime(3000);

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'いぬ']);
    expect(screen.getByText('只读日语，不读释义')).toBeOnTheScreen();
  });

  test('a voice that is removed during playback shows the message', async () => {
    const services = await startListening();

    services.speech.setVoiceStatus('ja-JP', 'missingVoice');
    await advanceTime(WORD_DURATION_MS);

    expect(screen.getByText('请在系统设置中安装日语语音')).toBeOnTheScreen();
  });

  test('a failed utterance stops playback until the learner retries', async () => {
    const services = await startListening();
    await endUtterance(services, 'failed');
    await advanceTime(10_000);

    await pressButton('重试');

    expect(listSpokenTexts(services)).toEqual(['ねこ', 'ねこ']);
  });

  test('an utterance that the system cancels pauses playback', async () => {
    const services = await startListening();

    await endUtterance(services, 'cancelled');

    expect(services.audioPlayer.playback).toMatchObject({ title: '猫', isPlaying: false });
  });
});
