import { screen } from '@testing-library/react-native';

import { buildCustomWord } from '../../../dev/testing/builders';
import { type DeviceSetup, startFakeTime } from '../../../dev/testing/device';
import { pressButton, renderApp, typeText } from '../../../dev/testing/renderApp';

async function searchWords(
  query: string,
  setup: DeviceSetup = { settings: { activeBookId: 'jlpt-n5' } },
) {
  await renderApp(setup);
  await pressButton('搜索');
  await typeText('搜索单词', query);
}

beforeEach(startFakeTime);

test('finds a word of a cached book', async () => {
  await searchWords('toshokan');

  expect(screen.getByText('図書館')).toBeOnTheScreen();
});

test('finds a custom word', async () => {
  await searchWords('樱花', { customWords: [buildCustomWord()] });

  expect(screen.getByText('さくら')).toBeOnTheScreen();
});

test.each([
  ['量子力学', '汉字'],
  ['りょうし', '假名'],
])('adding the missing word %s fills the field %s', async (query, expectedLabel) => {
  await searchWords(query);

  await pressButton('添加到我的单词');

  expect(screen.getByLabelText(expectedLabel)).toHaveDisplayValue(query);
});

test('clearing the query removes the results', async () => {
  await searchWords('toshokan');

  await pressButton('清空');

  expect(screen.queryByText('図書館')).toBeNull();
});

test('leads to the Library when no book is cached', async () => {
  await searchWords('neko', {});

  await pressButton('去词库');

  expect(screen.getByRole('heading', { name: '词库' })).toBeOnTheScreen();
});
