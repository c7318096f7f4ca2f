import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { sendRemoteCommand, sendTickAfter, startRain } from '../../../dev/testing/focusSteps';
import {
  endUtterance,
  listeningSetup,
  listSpokenTexts,
  openListening,
  startListening,
} from '../../../dev/testing/listeningSteps';
import { pressButton, setForeground } from '../../../dev/testing/renderApp';

beforeEach(startFakeTime);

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
  const services = await startRain(listeningSetup);

  await openListening();

  expect(services.audioPlayer.playback).toMatchObject({ track: 'rain', title: '猫' });
});

test('unplugging headphones pauses both the speech and the rain', async () => {
  const services = await startRain(listeningSetup);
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
  const services = await startRain(listeningSetup);
  await pressButton('开始专注');
  await openListening();

  await sendTickAfter(services, 1_500_000);

  expect(services.audioPlayer.playback).toMatchObject({ track: 'silence', isPlaying: true });
});

test('the rain continues after Listening is closed', async () => {
  const services = await startRain(listeningSetup);
  await openListening();

  await pressButton('返回');

  expect(services.audioPlayer.playback).toMatchObject({ title: '雨声', isPlaying: true });
});
