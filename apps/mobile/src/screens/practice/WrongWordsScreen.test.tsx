import { fireEvent, screen } from '@testing-library/react-native';

import { buildWords } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import {
  buildPracticeSetup,
  listVisibleHeadwords,
  openHubEntry,
  readStoredCard,
} from '../../../dev/testing/practiceSteps';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  typeText,
} from '../../../dev/testing/renderApp';

// Metro loads this source. Jest would load the CommonJS build, whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

/** 単語1 has one error and 単語2 has four. */
function openWrongWords(learnedCount = 8) {
  const wrongCards = [1, 4].map((wrongCount) => ({ wrongCount, inWrongList: true }));
  return openHubEntry('错词本', buildPracticeSetup(buildWords(learnedCount), wrongCards));
}

async function swipeRow(headword: string) {
  fireEvent(screen.getByText(headword), 'swipeableOpen');
  await advanceTime(0);
}

async function pressSheetButton(name: string | RegExp) {
  await pressButton('练习这些词');
  await pressAfterDelay(name);
  await advanceTime(1000);
}

beforeEach(startFakeTime);

test('an empty list links to the Practice hub', async () => {
  await openHubEntry('错词本', {});
  expect(screen.getByText('错词本是空的')).toBeOnTheScreen();

  await pressButton('去练习');

  expect(screen.getByRole('tab', { name: '练习' })).toBeSelected();
});

test('words are sorted by their error count', async () => {
  await openWrongWords();

  expect(listVisibleHeadwords()).toEqual(['単語2', '単語1']);
});

test('a row shows its error count', async () => {
  await openWrongWords();

  expect(screen.getByRole('button', { name: /単語2/ })).toHaveTextContent(/错 4 次/);
});

test('a tap opens the word detail', async () => {
  await openWrongWords();

  await pressButton(/単語2/);

  expect(screen.getByLabelText('答错 4 次')).toBeOnTheScreen();
});

test('a swipe removes the word and keeps its progress', async () => {
  const services = await openWrongWords();

  await swipeRow('単語2');

  expect(listVisibleHeadwords()).toEqual(['単語1']);
  expect(await readStoredCard(services, '単語2')).toMatchObject({
    inWrongList: false,
    wrongCount: 4,
    stage: 1,
  });
});

test('undo restores a removed word', async () => {
  await openWrongWords();
  await swipeRow('単語2');

  await pressButton('撤销');

  expect(listVisibleHeadwords().sort()).toEqual(['単語1', '単語2']);
});

test('the accessibility action removes the word', async () => {
  await openWrongWords();

  fireEvent(screen.getByRole('button', { name: /単語1/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });

  expect(listVisibleHeadwords()).toEqual(['単語2']);
});

test('the export shares the words with their error counts', async () => {
  const { fileSharing } = await openWrongWords();

  await pressButton('导出错词');

  expect(fileSharing.sharedFiles).toMatchObject([
    { fileName: '错词本.csv', content: expect.stringMatching(/単語2.*,4\s+.*単語1.*,1/) },
  ]);
});

test('Matching pads two wrong words to 6 pairs', async () => {
  await openWrongWords();

  await pressSheetButton(/^配对/);

  expect(listVisibleHeadwords().sort()).toEqual([
    '単語1',
    '単語2',
    '単語3',
    '単語4',
    '単語5',
    '単語6',
  ]);
});

test('Spelling asks only the wrong words', async () => {
  await openWrongWords();

  await pressSheetButton(/^拼写/);

  expect(screen.getByText('0 / 2')).toBeOnTheScreen();
});

test('Listening plays only the wrong words', async () => {
  await openWrongWords();

  await pressSheetButton(/^随身听/);

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('with too few learned words, the sheet links to a study session', async () => {
  await openWrongWords(3);

  await pressSheetButton('去学习');

  expect(screen.getByRole('button', { name: '显示答案' })).toBeOnTheScreen();
});

test('the result removes the correctly answered words on request', async () => {
  await openWrongWords();
  await pressSheetButton(/^拼写/);
  await typeText('读音', 'tango');
  await pressButton('检查');
  await pressButton('关闭');

  await pressButton('移除');
  await pressAfterDelay('完成');

  expect(listVisibleHeadwords()).toEqual(['単語2']);
});
