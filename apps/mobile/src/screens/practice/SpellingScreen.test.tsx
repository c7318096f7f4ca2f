import { fireEvent, screen } from '@testing-library/react-native';

import { buildWord, buildWords } from '../../../dev/testing/builders';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  buildPracticeSetup,
  openHubEntry,
  readStoredCard,
} from '../../../dev/testing/practiceSteps';
import { pressAfterDelay, pressButton, typeText } from '../../../dev/testing/renderApp';
import type { Word } from '../../api/generated/types.gen';
import { selectStudyLogs } from '../../store/records/recordSelectors';

const cat = buildWord({ kanji: '猫', kana: 'ねこ' });
const hospital = buildWord({ kanji: '病院', kana: 'びょういん', meaningZh: '医院' });

function startSpelling(...firstWords: Word[]) {
  return openHubEntry('拼写', buildPracticeSetup([...firstWords, ...buildWords(3)]));
}

async function submitSpelling(input: string) {
  await typeText('读音', input);
  await pressButton('检查');
}

beforeEach(startFakeTime);

test('acceptance 5: ネコ is correct for ねこ', async () => {
  const services = await startSpelling(cat);

  await submitSpelling('ネコ');

  expect(screen.getByText('拼写正确')).toBeOnTheScreen();
  expect(await readStoredCard(services, '猫')).toMatchObject({ stage: 2, wrongCount: 0 });
});

test('romaji is previewed as kana', async () => {
  await startSpelling(hospital);

  await typeText('读音', 'byou');

  expect(screen.getByText('びょう')).toBeOnTheScreen();
});

test('the input gets none of the props that interrupt IME composition', async () => {
  await startSpelling(cat);

  await typeText('读音', 'ね');

  const { value, defaultValue, maxLength } = screen.getByLabelText('读音').props;
  expect([value, defaultValue, maxLength]).toEqual([undefined, undefined, undefined]);
});

test('びよういん has its よ marked and named as a small-kana error', async () => {
  await startSpelling(hospital);

  await submitSpelling('びよういん');

  expect(screen.getByText('よ')).toHaveStyle({ color: '#D32C17' });
  expect(screen.getByText('差一点：大小假名')).toBeOnTheScreen();
});

test('a missing kana is shown as a blank', async () => {
  await startSpelling(hospital);

  await submitSpelling('びょうい');

  expect(screen.getByText('びょうい＿')).toBeOnTheScreen();
});

test('a synonym from the pool allows a retry without penalty', async () => {
  const services = await startSpelling(
    buildWord({ kanji: '議論', kana: 'ぎろん', meaningZh: '议论，讨论，争论' }),
    buildWord({ kanji: '論争', kana: 'ろんそう', meaningZh: '争论，争辩' }),
  );

  await submitSpelling('ろんそう');
  expect(screen.getByText('「論争」也是这个意思，换一个词试试')).toBeOnTheScreen();
  await submitSpelling('ぎろん');

  expect(await readStoredCard(services, '議論')).toMatchObject({ stage: 2, wrongCount: 0 });
});

test.each(['猫', 'nek', ''])('the input "%s" is not graded', async (input) => {
  const services = await startSpelling(cat);

  await typeText('读音', input);
  fireEvent(screen.getByLabelText('读音'), 'submitEditing');

  expect(screen.getByText('请用假名或完整的罗马字写出读音')).toBeOnTheScreen();
  expect(selectStudyLogs(await readStoredState(services))).toEqual([]);
});

test('不会 shows the reading', async () => {
  await startSpelling(hospital);

  await pressAfterDelay('不会');

  expect(screen.getByText('びょういん')).toBeOnTheScreen();
});

test('不会 adds the word to Wrong Words', async () => {
  const services = await startSpelling(hospital);

  await pressAfterDelay('不会');

  expect(await readStoredCard(services, '病院')).toMatchObject({ inWrongList: true });
});

test('the word is spoken only after it is answered', async () => {
  const { speech } = await startSpelling(cat);
  expect(speech.utterances).toEqual([]);

  await submitSpelling('neko');

  expect(speech.utterances).toMatchObject([{ text: 'ねこ', language: 'ja-JP' }]);
});

test('a double tap on 检查 does not skip the feedback', async () => {
  await startSpelling(cat);

  await submitSpelling('ねご');
  await pressButton('下一个');

  expect(screen.getByText('差一点：清浊音')).toBeOnTheScreen();
});

test('a whole round ends in the result', async () => {
  await startSpelling(cat);

  for (const nextLabel of ['下一个', '下一个', '下一个', '查看结果']) {
    await submitSpelling('tango');
    await pressAfterDelay(nextLabel);
  }

  expect(screen.getByText('75%')).toBeOnTheScreen();
});

test('a round writes one spell log', async () => {
  const services = await startSpelling(cat);

  for (const nextLabel of ['下一个', '下一个', '下一个', '查看结果']) {
    await submitSpelling('tango');
    await pressAfterDelay(nextLabel);
  }

  expect(selectStudyLogs(await readStoredState(services))).toMatchObject([
    { kind: 'spell', correct: 3, total: 4 },
  ]);
});
