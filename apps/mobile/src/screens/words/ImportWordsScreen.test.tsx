import { screen } from '@testing-library/react-native';

import { buildCustomWord } from '../../../dev/testing/builders';
import { type DeviceSetup, readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  pressAfterDelay,
  pressButton,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import { openCustomWords, readCustomWords } from '../../../dev/testing/wordSteps';
import { selectDueItems } from '../../store/study/studySelectors';

const MIXED_ROWS = 'さくら\t樱花\nneko\t猫\nいぬ\t狗';
const setupWithWord = { customWords: [buildCustomWord()] };

async function previewText(text: string, setup?: DeviceSetup) {
  const services = await openCustomWords(setup);
  await pressButton('批量导入');
  await typeText('粘贴单词', text);
  await pressButton('预览');
  return services;
}

beforeEach(startFakeTime);

test('imported words are due at once, in the pasted order', async () => {
  const services = await previewText('ねこ，猫\nいぬ，狗\nとり，鸟');

  await pressAfterDelay('导入 3 个单词');

  const dueItems = selectDueItems(await readStoredState(services));
  expect(dueItems.map(({ word }) => word.kana)).toEqual(['ねこ', 'いぬ', 'とり']);
});

test('the preview gives the reason for each skipped row', async () => {
  await previewText(MIXED_ROWS, setupWithWord);

  expect(screen.getByText('1 行有问题，1 行重复，不会导入')).toBeOnTheScreen();
  expect(screen.getByText('第 2 行：假名只能包含平假名或片假名')).toBeOnTheScreen();
  expect(screen.getByText('已添加过')).toBeOnTheScreen();
});

test('invalid and duplicate rows are not stored', async () => {
  const services = await previewText(MIXED_ROWS, setupWithWord);

  await pressAfterDelay('导入 1 个单词');

  const words = await readCustomWords(services);
  expect(words.map((word) => word.kana).sort()).toEqual(['いぬ', 'さくら']);
});

test('undo removes only the imported words', async () => {
  const services = await previewText(MIXED_ROWS, setupWithWord);
  await pressAfterDelay('导入 1 个单词');

  await pressButton('撤销');

  expect(await readCustomWords(services)).toMatchObject([{ kana: 'さくら' }]);
});

test('the learner can correct an ambiguous column', async () => {
  const services = await previewText('信,てがみ,手紙');

  await pressButton('释义，第 3 列');
  await pressControl('radio', '第 1 列（信）');
  await pressAfterDelay('导入 1 个单词');

  expect(await readCustomWords(services)).toMatchObject([{ kanji: '手紙', meaningZh: '信' }]);
});

test('the preview names the columns that are not imported', async () => {
  await previewText('假名,词性,释义\nねこ,名词,猫');

  expect(screen.getByText('不导入：第 2 列（名词）')).toBeOnTheScreen();
});

test('import is disabled without a valid row', async () => {
  await previewText('約束,约定');

  expect(screen.getByRole('button', { name: '导入' })).toBeDisabled();
});

test('more than 2,000 rows are rejected', async () => {
  await previewText('ねこ,猫\n'.repeat(2001));

  expect(screen.getByText('一次最多导入 2,000 行，请分几次导入')).toBeOnTheScreen();
});

test('returning from the preview keeps the text', async () => {
  await previewText('ねこ,猫');

  await pressButton('返回修改');

  expect(screen.getByLabelText('粘贴单词')).toHaveDisplayValue('ねこ,猫');
});

test('closing asks before it discards the text', async () => {
  await previewText('ねこ,猫');

  await pressButton('关闭');

  expect(screen.getByText('粘贴的单词还没有导入')).toBeOnTheScreen();
});
