import { fireEvent, screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import {
  openFocus,
  sendRemoteCommand,
  sendTickAfter,
  startFocusTimer,
  startRain,
} from '../../../dev/testing/focusSteps';
import {
  pressButton,
  pressControl,
  pressTab,
  restartApp,
  setForeground,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/time';

const playingRain = { track: 'rain', isPlaying: true };

beforeEach(startFakeTime);

test.each([
  ['雨声', 'rain'],
  ['咖啡馆', 'cafe'],
  ['森林', 'forest'],
  ['海浪', 'waves'],
])('choosing %s plays it without the timer', async (title, track) => {
  const services = await openFocus();

  await pressControl('radio', title);

  expect(services.audioPlayer.playback).toEqual({
    track,
    title,
    subtitle: '白噪音',
    isPlaying: true,
    volume: 0.6,
    hasSkipControls: false,
  });
});

test.each([
  ['radio', '关闭'],
  ['button', '暂停白噪音'],
])('the %s %s releases the player', async (role, name) => {
  const services = await startRain();

  await pressControl(role, name);

  expect(services.audioPlayer.playback).toBeNull();
});

test('the slider sets the volume', async () => {
  const services = await startRain();

  fireEvent(screen.getByLabelText('白噪音音量'), 'valueChange', 25);

  expect(services.audioPlayer.playback).toMatchObject({ volume: 0.25 });
});

test('speaking a word while rain is playing leaves the rain playing', async () => {
  const services = await startRain({
    settings: { activeBookId: 'jlpt-n5' },
    preferences: { pronouncesAutomatically: false },
  });
  await pressTab('首页');
  await pressButton(/开始学习/);

  await pressButton('朗读单词');

  expect(services.speech.isSpeaking()).toBe(true);
  expect(services.audioPlayer.playback).toMatchObject(playingRain);
});

test('a timer without a noise does not start the player', async () => {
  const services = await startFocusTimer();

  expect(services.audioPlayer.playback).toBeNull();
});

test('a launch does not start the chosen noise', async () => {
  const services = await startRain();
  await pressButton('开始专注');

  await restartApp(services);

  expect(services.audioPlayer.playback).toBeNull();
});

test('starting the timer plays the noise that was chosen before the last launch', async () => {
  const services = await startRain();
  await restartApp(services);
  await pressTab('专注');

  await pressButton('开始专注');

  expect(services.audioPlayer.playback).toMatchObject(playingRain);
});

test('pausing the timer stops the noise', async () => {
  const services = await startRain();
  await pressButton('开始专注');

  await pressButton('暂停');

  expect(services.audioPlayer.playback).toBeNull();
});

test('the end of focus stops the noise in the background', async () => {
  const services = await startRain();
  await pressButton('开始专注');
  await setForeground(services, false);

  await sendTickAfter(services, 25 * MINUTE_MS);

  expect(services.audioPlayer.playback).toBeNull();
});

test('a remote pause pauses the noise and not the timer', async () => {
  const services = await startRain();
  await pressButton('开始专注');

  await sendRemoteCommand(services, 'pause');

  expect(services.audioPlayer.playback).toMatchObject({ track: 'rain', isPlaying: false });
  expect(screen.getByText('专注中')).toBeOnTheScreen();
});

test('a remote play resumes the paused noise', async () => {
  const services = await startRain();
  await sendRemoteCommand(services, 'pause');

  await sendRemoteCommand(services, 'play');

  expect(services.audioPlayer.playback).toMatchObject(playingRain);
});

test('a remote stop releases the player', async () => {
  const services = await startRain();

  await sendRemoteCommand(services, 'stop');

  expect(services.audioPlayer.playback).toBeNull();
});

test('a player failure offers a retry', async () => {
  const services = await openFocus();
  services.audioPlayer.playbackError = new Error('player setup failed');
  await pressControl('radio', '雨声');

  services.audioPlayer.playbackError = null;
  await pressButton('重试');

  expect(services.audioPlayer.playback).toMatchObject(playingRain);
  expect(screen.queryByText('白噪音没能播放')).toBeNull();
});
