import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { Faults } from '../../../dev/server/faults';
import { buildBook, buildCard, buildWords } from '../../../dev/testing/builders';
import { createDevice, startFakeTime } from '../../../dev/testing/device';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressTab,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openLibraryOnFirstLaunch(faults: Faults) {
  const services = createFakeServices();
  services.inMemoryServer.setFaults(faults);
  await launchApp(services);
  await pressTab('词库');
  await advanceTime(2000);
  return services;
}

beforeEach(startFakeTime);

test.each([
  ['教材', '初级日语 同步词汇'],
  ['语法', '初级语法'],
  ['考研 203', '考研日语 203 核心词汇'],
  ['J.TEST', 'J.TEST D-E 级词汇'],
  ['生活', '生活日语 饮食'],
])('the category %s lists %s', async (category, title) => {
  await openLibraryOnFirstLaunch({});

  await pressTab(category);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a book shows its word count and progress', async () => {
  const words = buildWords(4);
  await renderApp({
    books: [buildBook(words)],
    cards: words.slice(1).map((word) => buildCard(word)),
  });

  await pressTab('词库');

  expect(screen.getByText('4 词 · 已学 75%')).toBeOnTheScreen();
});

test('a premium book shows the lock', async () => {
  await openLibraryOnFirstLaunch({});

  await pressTab('J.TEST');

  expect(screen.getByText('会员')).toBeOnTheScreen();
});

test('a category without books says so', async () => {
  const services = createFakeServices();
  services.inMemoryServer.unpublishContent('jlpt-n5');
  await launchApp(services);

  await pressTab('词库');

  expect(screen.getByText('这个分类还没有词书')).toBeOnTheScreen();
});

test('shows a skeleton while the catalog loads', async () => {
  await openLibraryOnFirstLaunch({ latencyMs: 5000 });

  expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
});

test('a server error names its cause', async () => {
  await openLibraryOnFirstLaunch({ errorStatus: 500 });

  expect(screen.getByText('服务器出了点问题，请稍后重试')).toBeOnTheScreen();
});

test('a retry loads the catalog', async () => {
  const { inMemoryServer } = await openLibraryOnFirstLaunch({ errorStatus: 500 });
  inMemoryServer.setFaults({});

  await pressButton('重试');

  expect(screen.getByText('JLPT N5 词汇')).toBeOnTheScreen();
});

test('the cached catalog is listed offline', async () => {
  const { services } = await createDevice();
  services.network.setOnline(false);
  await launchApp(services);

  await pressTab('词库');

  expect(screen.getByText('JLPT N5 词汇')).toBeOnTheScreen();
});

test('opens on the category of the active book', async () => {
  await renderApp({ settings: { activeBookId: 'grammar-elementary' } });

  await pressTab('词库');

  expect(screen.getByRole('tab', { name: '语法' })).toBeSelected();
});
