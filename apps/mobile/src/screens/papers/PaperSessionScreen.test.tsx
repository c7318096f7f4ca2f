import { act, fireEvent, screen } from '@testing-library/react-native';

import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  chooseOption,
  confirmSectionEnd,
  startNextSection,
  startPaper,
} from '../../../dev/testing/paperSteps';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  suspendApp,
} from '../../../dev/testing/renderApp';
import { EMAIL } from '../../../dev/testing/syncSteps';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { selectPaperAttempts, selectStudyLogs } from '../../store/records/recordSelectors';

beforeEach(startFakeTime);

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

    await pressAfterDelay('开始下一科目');

    expect(screen.getByLabelText('剩余时间 10:00')).toBeOnTheScreen();
  });

  test('does not start on the second tap of a double tap that ends a section', async () => {
    await startPaper();
    await confirmSectionEnd();

    await pressButton('开始下一科目');

    expect(screen.getByText('休息一下')).toBeOnTheScreen();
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
    await pressAfterDelay('开始下一科目');
    await advanceTime(1000);

    await confirmSectionEnd();

    expect(selectStudyLogs(await readStoredState(services))).toMatchObject([
      { durationSeconds: 3 },
    ]);
  });

  test("logs at most the paper's time limit after the clock is set back and forward", async () => {
    const services = await startPaper();
    services.clock.setOffsetMs(-DAY_MS);
    await chooseOption('あ');
    services.clock.setOffsetMs(0);
    await startNextSection();

    await confirmSectionEnd();

    expect(selectStudyLogs(await readStoredState(services))).toMatchObject([{ minutes: 15 }]);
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
