import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCard } from '../../../dev/testing/builders';
import { getSampleWord, readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  advanceTime,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
} from '../../../dev/testing/renderApp';
import { gradeCard, startStudy } from '../../../dev/testing/studySteps';
import { selectCards, selectStudyLogs } from '../../store/records/recordSelectors';

const cat = getSampleWord('猫');
const n5Settings = { activeBookId: 'jlpt-n5', dailyNewGoal: 5 };

beforeEach(startFakeTime);

test('acceptance 1: choosing JLPT N5 with a goal of 10 gives 10 new cards', async () => {
  await launchApp(createFakeServices());
  await pressButton(/选择一本词书/);
  await pressButton(/JLPT N5 词汇/);
  await pressButton('减少每日新词');
  await pressButton('减少每日新词');
  await pressButton('设为当前词书');
  await pressButton(/开始学习/);

  for (let cardIndex = 0; cardIndex < 10; cardIndex += 1) {
    await gradeCard('认识');
  }

  expect(screen.getByLabelText('新词 10 个')).toBeOnTheScreen();
});

test("acceptance 2: Don't know at stage 3 gives stage 1, due in 5 minutes", async () => {
  const services = await startStudy({ cards: [buildCard(cat, { stage: 3 })] });

  await gradeCard('不认识');

  expect(selectCards(await readStoredState(services))).toMatchObject([
    { stage: 1, dueAt: '2027-01-08T01:05:01.000Z' },
  ]);
});

test('acceptance 3: Know at stage 2 gives stage 3 in review, due in 1 day', async () => {
  const services = await startStudy({ cards: [buildCard(cat, { stage: 2 })] });

  await gradeCard('认识');

  expect(selectCards(await readStoredState(services))).toMatchObject([
    { stage: 3, state: 'review', dueAt: '2027-01-09T01:00:01.000Z' },
  ]);
});

test('acceptance 4: Know at stage 8 masters the card, which leaves the queue', async () => {
  const cards = [buildCard(cat, { stage: 8 })];
  const services = await startStudy({ cards, settings: n5Settings });
  await gradeCard('认识');

  await restartApp(services, 60 * 86_400_000);
  await pressButton(/开始学习/);

  expect(selectCards(await readStoredState(services))).toMatchObject([{ state: 'mastered' }]);
  expect(screen.getByRole('heading', { name: '学校' })).toBeOnTheScreen();
});

test.each(['ねこ', 'neko', '1 调', '名词', '窓のそばで猫が寝ています。', '猫在窗边睡觉。'])(
  'a new word opens with %s visible',
  async (text) => {
    await startStudy({ settings: n5Settings });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a grammar card shows its explanation', async () => {
  await startStudy({ settings: { activeBookId: 'grammar-elementary' } });

  expect(screen.getByText(/^接在名词或动词て形之后/)).toBeOnTheScreen();
});

test('a review hides the reading until the reveal', async () => {
  await startStudy({ cards: [buildCard(cat)] });
  expect(screen.queryByText('ねこ')).toBeNull();

  await pressButton('显示答案');

  expect(screen.getByText('ねこ')).toBeOnTheScreen();
});

test('a review opens revealed when recall before reveal is off', async () => {
  await startStudy({ cards: [buildCard(cat)], preferences: { recallsBeforeReveal: false } });

  expect(screen.getByText('ねこ')).toBeOnTheScreen();
});

test('a tap 199 ms after the reveal does not grade', async () => {
  await startStudy({ cards: [buildCard(cat)] });
  await pressButton('显示答案');
  await advanceTime(199);

  await pressButton(/^认识/);

  expect(screen.getByText('0 / 1')).toBeOnTheScreen();
});

test('each answer button shows its resulting interval', async () => {
  await startStudy({ cards: [buildCard(cat, { stage: 2 })] });

  await pressButton('显示答案');

  expect(screen.getByLabelText('不认识，5 分钟后')).toBeOnTheScreen();
  expect(screen.getByLabelText('模糊，6 小时后')).toBeOnTheScreen();
  expect(screen.getByLabelText('认识，1 天后')).toBeOnTheScreen();
});

test('undo returns to the previous card', async () => {
  await startStudy({ settings: n5Settings });
  await gradeCard('认识');

  await pressButton('撤销上一个回答');

  expect(screen.getByRole('heading', { name: '猫' })).toBeOnTheScreen();
});

test('a card that becomes due during the session does not join its queue', async () => {
  await startStudy({ settings: n5Settings });
  await gradeCard('不认识');

  await advanceTime(6 * 60_000);

  expect(screen.getByText('1 / 5')).toBeOnTheScreen();
});

test('time in the background is not study time', async () => {
  const services = await startStudy({ settings: n5Settings });
  await advanceTime(4000);
  await setForeground(services, false);
  await advanceTime(30_000);
  await setForeground(services, true);

  await gradeCard('认识');

  expect(selectStudyLogs(await readStoredState(services))).toMatchObject([{ durationSeconds: 5 }]);
});

test('closing before any answer returns to Home', async () => {
  await startStudy({ settings: n5Settings });

  await pressButton('关闭');

  expect(screen.getByText('今天还没开始')).toBeOnTheScreen();
});

describe('speech', () => {
  test('a new word is spoken as kana at the configured rate', async () => {
    const { speech } = await startStudy({ settings: { ...n5Settings, speechRate: 0.75 } });

    expect(speech.utterances).toEqual([{ text: 'ねこ', language: 'ja-JP', rate: 0.75 }]);
  });

  test('a review is silent before the reveal', async () => {
    const { speech } = await startStudy({ cards: [buildCard(cat)] });

    expect(speech.utterances).toEqual([]);
  });

  test('nothing is spoken when automatic pronunciation is off', async () => {
    const preferences = { pronouncesAutomatically: false };

    const { speech } = await startStudy({ settings: n5Settings, preferences });

    expect(speech.utterances).toEqual([]);
  });

  test('the example button speaks the sentence', async () => {
    const { speech } = await startStudy({ settings: n5Settings });

    await pressButton('朗读例句');

    expect(speech.utterances.at(-1)?.text).toBe('窓のそばで猫が寝ています。');
  });

  test('a tap without a Japanese voice explains the silence', async () => {
    const { speech } = await renderApp({ settings: n5Settings });
    speech.setVoiceStatus('ja-JP', 'missingVoice');
    await pressButton(/开始学习/);

    await pressButton('朗读单词');

    expect(screen.getByText('请在系统设置中安装日语语音')).toBeOnTheScreen();
  });
});
