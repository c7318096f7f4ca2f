import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  listSpokenTexts,
  startListening,
  WORD_DURATION_MS,
} from '../../../dev/testing/listeningSteps';
import {
  advanceTime,
  pressButton,
  pressControl,
  setForeground,
} from '../../../dev/testing/renderApp';
import { selectCards, selectStudyLogs } from '../../store/records/recordSelectors';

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
