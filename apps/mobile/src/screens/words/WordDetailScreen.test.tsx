import { screen } from '@testing-library/react-native';

import { buildBook, buildCard, buildWord } from '../../../dev/testing/builders';
import { type DeviceSetup, getSampleWord, startFakeTime } from '../../../dev/testing/device';
import { pressButton, pressTab, renderApp } from '../../../dev/testing/renderApp';

async function openLibraryWord(setup: DeviceSetup = {}) {
  const services = await renderApp(setup);
  await pressTab('词库');
  await pressButton(/JLPT N5 词汇/);
  await pressButton(/図書館/);
  return services;
}

beforeEach(startFakeTime);

test('names the pitch pattern', async () => {
  await openLibraryWord();

  expect(screen.getByText('2 调 · 中高型')).toBeOnTheScreen();
});

test('speaks the kana', async () => {
  const { speech } = await openLibraryWord();

  await pressButton('朗读单词');

  expect(speech.utterances).toMatchObject([{ text: 'としょかん' }]);
});

test('says that a word without a card is not learned', async () => {
  await openLibraryWord();

  expect(screen.getByText('还没学过')).toBeOnTheScreen();
});

test("shows the card's stage, due time and counts", async () => {
  const overrides = { stage: 4, dueAt: '2027-01-10T01:00:00.000Z', wrongCount: 2 };

  await openLibraryWord({ cards: [buildCard(getSampleWord('図書館'), overrides)] });

  expect(screen.getByText('第 5 / 9 级')).toBeOnTheScreen();
  expect(screen.getByText('2 天后复习')).toBeOnTheScreen();
  expect(screen.getByLabelText('答错 2 次')).toBeOnTheScreen();
});

test('opens the same word in another book', async () => {
  const copy = buildWord({ kanji: '図書館', kana: 'としょかん', meaningZh: '藏书楼' });
  await openLibraryWord({ books: [buildBook([copy])], settings: { activeBookId: 'test-book' } });

  await pressButton(/测试词书/);

  expect(screen.getByText('藏书楼')).toBeOnTheScreen();
});
