import { screen } from '@testing-library/react-native';

import { type DeviceSetup, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { pressButton, pressControl, pressTab, renderApp } from '../../../dev/testing/renderApp';

async function openSettings(setup?: DeviceSetup) {
  const services = await renderApp(setup);
  await pressButton('设置');
  return services;
}

beforeEach(startFakeTime);

test('a preset sets the daily goal and queues it for sync', async () => {
  const services = await openSettings();
  await pressButton(/每日新词/);

  await pressTab('50');

  const { settings } = await readStoredState(services);
  expect(settings).toMatchObject({ dailyNewGoal: 50, syncStatus: 'pending' });
});

test('a goal of 37 is shown and steps up to 40', async () => {
  const services = await openSettings({ settings: { dailyNewGoal: 37 } });
  await pressButton('37 个');

  await pressButton('增加每日新词');

  expect((await readStoredState(services)).settings.dailyNewGoal).toBe(40);
});

test.each([
  [5, '减少每日新词'],
  [200, '增加每日新词'],
])('a goal of %i disables %s', async (dailyNewGoal, name) => {
  await openSettings({ settings: { dailyNewGoal } });

  await pressButton(/每日新词/);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the chosen speech rate is stored', async () => {
  const services = await openSettings();
  await pressButton(/语速/);

  await pressTab('0.75×');

  expect((await readStoredState(services)).settings.speechRate).toBe(0.75);
});

test('choosing a speech rate speaks the sample at that rate', async () => {
  const services = await openSettings();
  await pressButton(/语速/);

  await pressTab('0.75×');

  expect(services.speech.utterances).toEqual([
    { text: 'ありがとうございます', language: 'ja-JP', rate: 0.75 },
  ]);
});

test('the sample leads to the voice settings when no Japanese voice is installed', async () => {
  const services = await openSettings();
  services.speech.setVoiceStatus('ja-JP', 'missingVoice');
  await pressButton(/语速/);

  await pressButton('试听');
  await pressButton('去设置');

  expect(services.speech.openedVoiceSettingsCount).toBe(1);
});

test.each([
  [/自动发音/, 'pronouncesAutomatically'],
  [/先回想再看答案/, 'recallsBeforeReveal'],
])('the switch %s turns off %s', async (name, preference) => {
  const services = await openSettings();

  await pressControl('switch', name);

  expect((await readStoredState(services)).preferences).toHaveProperty(preference, false);
});

test('the chosen theme is stored', async () => {
  const services = await openSettings();
  await pressButton(/外观/);

  await pressControl('radio', '深色');

  expect((await readStoredState(services)).preferences.theme).toBe('dark');
});
