import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import {
  endUtterance,
  listSpokenTexts,
  startListening,
  WORD_DURATION_MS,
} from '../../../dev/testing/listeningSteps';
import { advanceTime, pressButton, suspendApp } from '../../../dev/testing/renderApp';

beforeEach(startFakeTime);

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
