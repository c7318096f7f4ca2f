import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { suspendApp } from '../../../dev/testing/focusSteps';
import { buildPaper, buildQuestion } from '../../../dev/testing/paperBuilders';
import {
  chooseOption,
  confirmSectionEnd,
  startNextSection,
  startPaper,
  switchAccount,
} from '../../../dev/testing/paperSteps';
import { pressAndWait } from '../../../dev/testing/premiumSteps';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { EMAIL } from '../../../dev/testing/syncSteps';
import { MINUTE_MS } from '../../domain/time';
import { selectPaperAttempts, selectStudyLogs } from '../../store/records/recordSelectors';

const JAPANESE_FONT = { fontFamily: 'Hiragino Sans' };

beforeEach(startFakeTime);
afterEach(() => jest.restoreAllMocks());

describe('a question', () => {
  test('underlines the text in 【】', async () => {
    await startPaper();

    expect(screen.getByText('問題')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('draws its sentence and Japanese options in the Japanese font', async () => {
    await startPaper();

    expect(screen.getByText('問題1')).toHaveStyle(JAPANESE_FONT);
    expect(screen.getByText('あ')).toHaveStyle(JAPANESE_FONT);
  });

  test('draws its instruction and Chinese options in the system font', async () => {
    const question = buildQuestion(1, {
      stem: '选出词语的意思。\n【骨】',
      options: ['骨头', '直线', '房间', '风'],
    });
    await startPaper({
      paper: buildPaper({ sections: [{ name: '词义', timeMin: 5, questions: [question] }] }),
    });

    expect(screen.getByText('选出词语的意思。')).not.toHaveStyle(JAPANESE_FONT);
    expect(screen.getByText('骨头')).not.toHaveStyle(JAPANESE_FONT);
  });

  test('shows its reading passage', async () => {
    await startPaper();

    await startNextSection();

    expect(screen.getByText('これは本文です。')).toBeOnTheScreen();
  });

  test('keeps the last choice when the learner returns to it', async () => {
    await startPaper();
    await chooseOption('い');
    await chooseOption('う');

    await pressButton('下一题');
    await pressButton('上一题');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('う');
  });
});

describe('the answer sheet', () => {
  test('marks answered and flagged questions', async () => {
    await startPaper();
    await chooseOption('あ');
    await pressControl('checkbox', '标记本题');

    await pressButton('答题卡');

    expect(screen.getByLabelText('第 1 题，已答，已标记')).toBeOnTheScreen();
    expect(screen.getByLabelText('第 2 题，未答')).toBeOnTheScreen();
  });

  test('opens the tapped question', async () => {
    await startPaper();
    await pressButton('答题卡');

    await pressButton('第 2 题，未答');

    expect(screen.getByText('問題2')).toBeOnTheScreen();
  });

  test('names the unanswered count before the section ends', async () => {
    await startPaper();
    await chooseOption('あ');
    await pressButton('下一题');

    await pressButton('结束本科目');

    expect(screen.getByText('还有 1 题未作答')).toBeOnTheScreen();
  });

  test('asks for confirmation when every question is answered', async () => {
    await startPaper();
    await chooseOption('あ');
    await pressButton('下一题');
    await chooseOption('あ');

    await pressButton('结束本科目');

    expect(screen.getByText('本科目已全部作答')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  test('ticks while the question is open', async () => {
    await startPaper();

    await advanceTime(3000);

    expect(screen.getByLabelText('剩余时间 04:57')).toBeOnTheScreen();
  });

  test('does not run in the pause between sections', async () => {
    const services = await startPaper();
    await confirmSectionEnd();
    await suspendApp(services, 60 * MINUTE_MS);

    await pressButton('开始下一科目');

    expect(screen.getByLabelText('剩余时间 10:00')).toBeOnTheScreen();
  });

  test('ends the section at 0', async () => {
    const services = await startPaper();
    await suspendApp(services, 299_000);

    await advanceTime(1000);

    expect(screen.getByText('上一科目时间到')).toBeOnTheScreen();
  });

  test('submits the paper at 0 in the last section', async () => {
    const services = await startPaper();
    await startNextSection();
    await suspendApp(services, 599_000);

    await advanceTime(1000);

    expect(screen.getByText('时间到，已自动交卷')).toBeOnTheScreen();
  });

  test('rejects an answer given after the deadline', async () => {
    const services = await startPaper();
    services.clock.setOffsetMs(5 * MINUTE_MS);

    await chooseOption('あ');

    expect((await readStoredState(services)).papers.drafts).toMatchObject([
      { answers: { q1: null } },
    ]);
  });
});

describe('submission', () => {
  test('stores one attempt and one log after a double tap', async () => {
    const services = await startPaper();
    await chooseOption('あ');
    await startNextSection();
    await pressButton('下一题');
    await pressButton('交卷');

    const confirmButton = screen.getByRole('button', { name: '确认交卷' });
    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });

    const state = await readStoredState(services);
    expect(selectPaperAttempts(state)).toMatchObject([{ sectionScores: { 词汇: 1, 阅读: 0 } }]);
    expect(selectStudyLogs(state)).toMatchObject([{ kind: 'paper', correct: 1, total: 4 }]);
  });

  test('logs only the foreground time of the sections', async () => {
    const services = await startPaper();
    await advanceTime(2000);
    await suspendApp(services, MINUTE_MS);
    await confirmSectionEnd();
    await advanceTime(4000);
    await pressButton('开始下一科目');
    await advanceTime(1000);

    await confirmSectionEnd();

    expect(selectStudyLogs(await readStoredState(services))).toMatchObject([
      { durationSeconds: 3 },
    ]);
  });

  test('is the first time that the server receives the attempt', async () => {
    const { inMemoryServer } = await startPaper();
    await chooseOption('い');
    await startNextSection();
    await advanceTime(10_000);
    expect(inMemoryServer.getRecords(EMAIL).paperAttempts).toEqual([]);

    await confirmSectionEnd();
    await advanceTime(10_000);

    expect(inMemoryServer.getRecords(EMAIL).paperAttempts).toMatchObject([
      { answers: { q1: 1, q2: null, q3: null, q4: null } },
    ]);
  });
});

test('the display stays on only while a section runs', async () => {
  const services = await startPaper();
  expect([...services.keepAwake.activeTags]).toEqual(['paper']);

  await confirmSectionEnd();

  expect([...services.keepAwake.activeTags]).toEqual([]);
});

test("Android's back button asks before it leaves a running section", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startPaper();

  await act(async () =>
    addListener.mock.calls.some(([, handleBack]) =>
      handleBack({ type: 'hardwareBackPress', timeStamp: 0 }),
    ),
  );

  expect(screen.getByText('离开后计时不会暂停')).toBeOnTheScreen();
});

test('expiry of the membership locks the running paper and keeps its draft', async () => {
  const services = await startPaper({ expiresAt: '2027-01-08T01:00:02.000Z' });
  await chooseOption('い');

  await advanceTime(2000);

  expect(screen.getByText('这是会员试卷')).toBeOnTheScreen();
  expect((await readStoredState(services)).papers.drafts).toMatchObject([{ answers: { q1: 1 } }]);
});

test('renewing the membership returns to the running paper', async () => {
  await startPaper({ expiresAt: '2027-01-08T01:00:02.000Z' });
  await chooseOption('い');
  await advanceTime(2000);

  await pressAndWait('开通会员');
  await pressAndWait(/· ¥/);

  expect(screen.getByRole('radio', { name: 'い' })).toBeChecked();
});

test('the session closes when a change of account erases its draft', async () => {
  const services = await startPaper();

  await switchAccount(services);

  expect(screen.getByRole('button', { name: '开始作答' })).toBeOnTheScreen();
});
