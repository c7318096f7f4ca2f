import { screen } from '@testing-library/react-native';

import { buildCard, buildCustomWord } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { pressButton } from '../../../dev/testing/renderApp';
import { openCustomWords } from '../../../dev/testing/wordSteps';

const olderWord = buildCustomWord({
  kana: 'ねこ',
  meaningZh: '猫',
  createdAt: '2027-01-01T00:00:00.000Z',
});
const newerWord = buildCustomWord({ kanji: '桜', note: '春天' });
const customWords = [olderWord, newerWord];

beforeEach(startFakeTime);

test('an empty list offers no export', async () => {
  await openCustomWords();

  expect(screen.getByText('还没有自己的单词')).toBeOnTheScreen();
  expect(screen.queryByLabelText('导出')).toBeNull();
});

test('the newest word is first', async () => {
  await openCustomWords({ customWords });

  expect(screen.getAllByText(/^(猫|樱花)$/).map((text) => text.props.children)).toEqual([
    '樱花',
    '猫',
  ]);
});

test('the header counts the words by progress', async () => {
  await openCustomWords({ customWords, cards: [buildCard({ id: olderWord.id, bookId: null })] });

  expect(screen.getByLabelText('未学 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('学习中 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('已掌握 0')).toBeOnTheScreen();
});

test('export shares a CSV file, oldest word first', async () => {
  const services = await openCustomWords({ customWords });

  await pressButton('导出');

  expect(services.fileSharing.sharedFiles).toEqual([
    {
      fileName: '我的单词.csv',
      mimeType: 'text/csv',
      content: '\ufeff汉字,假名,释义,笔记\r\n,ねこ,猫,\r\n桜,さくら,樱花,春天',
    },
  ]);
});

test('a failed export shows a message', async () => {
  const services = await openCustomWords({ customWords });
  jest.spyOn(services.fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('导出');

  expect(screen.getByText('导出失败，请重试')).toBeOnTheScreen();
});
