import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { pressButton, pressTab, renderApp } from '../../../dev/testing/renderApp';

async function openChart() {
  const services = await renderApp({ settings: { speechRate: 0.75 } });
  await pressButton('五十音图');
  return services;
}

beforeEach(startFakeTime);

test('a tap on は speaks its katakana, which is never read as a particle', async () => {
  const services = await openChart();

  await pressButton('は ha');

  expect(services.speech.utterances).toEqual([{ text: 'ハ', language: 'ja-JP', rate: 0.75 }]);
});

test.each([
  [/浊音/, 'パ pa'],
  [/拗音/, 'シャ sha'],
])('the katakana chart of %s has %s', async (tabName, label) => {
  await openChart();

  await pressTab('片假名');
  await pressTab(tabName);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a tap without a Japanese voice says how to install one', async () => {
  const services = await openChart();
  services.speech.setVoiceStatus('ja-JP', 'missingVoice');

  await pressButton('あ a');

  expect(screen.getByText('请在系统设置中安装日语语音')).toBeOnTheScreen();
});
