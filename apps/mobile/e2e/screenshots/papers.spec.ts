import { expect, type Page } from '@playwright/test';

import sampleFile from '../../../server/dev/sample_content/papers/n5-practice-1.json';
import {
  buildAttemptRecords,
  buildDraft,
  buildPaper,
  buildQuestion,
} from '../../dev/testing/paperBuilders';
import { zPaper } from '../../src/api/generated/zod.gen';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { draftSaved } from '../../src/store/papers/papersSlice';
import { NOW_MS, test as base } from '../support/screenshotTest';

const paper = zPaper.parse(sampleFile);
const secondPaper = { ...paper, id: 'n5-practice-2', title: 'N5 模拟卷（二）', month: 7 };
const longPaper = buildPaper({
  title: 'N1 文字词汇与语法综合强化模拟卷（冲刺版）',
  level: 'N1',
  sections: [
    {
      name: '语言知识（文字・词汇・语法）',
      timeMin: 110,
      questions: Array.from({ length: 45 }, (_, index) =>
        buildQuestion(index + 1, {
          stem: '选出画线词语在句中的意思。\n地震が起きた直後は、まず身の安全を【確保】してください。',
          options: [
            '直觉；骨气',
            '生产；出产',
            '在别人遇到困难时给予帮助；补助；援助',
            '保证；确实保障；确保',
          ],
        }),
      ),
    },
  ],
});
const perfectAnswers = { q1: 1, q2: 2, q3: 0, q4: 3, q5: 1, q6: 0, q7: 2, q8: 3, q9: 1 };
const answerSets = [
  { ...perfectAnswers, q1: 0, q8: 0, q9: null },
  perfectAnswers,
  { q1: 1, q2: 2 },
];
const records = buildAttemptRecords(paper, answerSets, NOW_MS);

/** Publishes the papers above, so that the tests run with any content directory. */
const test = base.extend({
  openApp: ({ openApp }, provide) =>
    provide(async (options) => {
      const app = await openApp(options);
      await app.evaluate(
        ({ server }, papers) => papers.forEach(server.publishPaper),
        [paper, secondPaper, longPaper],
      );
      return app;
    }),
});

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name }).last().click();
  }
}

test('Papers list', async ({ page, openApp, captureScreen }) => {
  await openApp({
    account: 'premium',
    records: buildAttemptRecords(secondPaper, answerSets.slice(0, 1), NOW_MS),
  });
  await pressButtons(page, 'JLPT 试卷', paper.title, '开始作答');
  await page.getByRole('radio').nth(1).click();
  await pressButtons(page, '关闭');
  await captureScreen('paper-leave');
  await pressButtons(page, '暂时离开');
  await captureScreen('paper-start-draft');
  await pressButtons(page, '放弃作答');
  await captureScreen('paper-discard');
  await pressButtons(page, '取消', '返回');
  await captureScreen('papers');
});

test('Papers list locked', async ({ page, openApp, captureScreen }) => {
  await openApp({
    account: 'expired',
    actions: [draftSaved(buildDraft(paper, { answers: { q1: 1 } }, NOW_MS))],
  });
  await pressButtons(page, 'JLPT 试卷');
  await captureScreen('papers-locked');
});

test('Papers list without papers', async ({ page, openApp, captureScreen }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.network.setOnline(false));
  await pressButtons(page, 'JLPT 试卷');
  await captureScreen('papers-offline');

  await app.evaluate(({ services, server }) => {
    server.setFaults({ errorStatus: 500, pathPattern: /paper/ });
    services.network.setOnline(true);
  });
  await expect(page.getByText('试卷列表加载失败')).toBeVisible();
  await captureScreen('papers-error');

  await app.evaluate(({ server }) => {
    server.setFaults({});
    server.listPapers().forEach(({ id }) => server.unpublishContent(id));
  });
  await pressButtons(page, '重试');
  await captureScreen('papers-empty');

  await app.evaluate(({ server }) => server.setFaults({ latencyMs: 60_000 }));
  await pressButtons(page, '刷新');
  await captureScreen('papers-loading');
});

test('Paper unavailable', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'premium' });
  await pressButtons(page, 'JLPT 试卷');
  await expect(page.getByText(paper.title)).toBeVisible();
  await app.evaluate(({ services }) => services.network.setOnline(false));
  await pressButtons(page, paper.title);
  await captureScreen('paper-offline');

  await app.evaluate(({ services, server }, paperId) => {
    server.unpublishContent(paperId);
    services.network.setOnline(true);
  }, paper.id);
  await captureScreen('paper-unpublished');

  await app.evaluate(({ server }) => server.setFaults({ latencyMs: 60_000 }));
  await pressButtons(page, '知道了', secondPaper.title);
  await captureScreen('paper-loading');
});

test('Paper session', async ({ page, openApp, captureScreen }) => {
  test.slow();
  const app = await openApp({ account: 'premium' });
  await pressButtons(page, 'JLPT 试卷', paper.title);
  await captureScreen('paper-start');
  await pressButtons(page, '开始作答');
  await page.getByRole('checkbox', { name: '标记本题' }).click();
  await pressButtons(page, '下一题');
  await page.getByRole('radio', { name: 'がっこう' }).click();
  await captureScreen('paper-question');

  await pressButtons(page, '下一题', '下一题', '结束本科目');
  await captureScreen('paper-confirm');
  await pressButtons(page, '确认结束');
  await captureScreen('paper-pause');

  await pressButtons(page, '开始下一科目');
  await app.advanceClock(5 * MINUTE_MS);
  await expect(page.getByText('上一科目时间到')).toBeVisible();
  await captureScreen('paper-pause-expired');

  await pressButtons(page, '开始下一科目');
  await page.getByRole('radio', { name: '電車', exact: true }).click();
  await app.advanceClock(5 * MINUTE_MS);
  await captureScreen('paper-passage');

  await app.advanceClock(MINUTE_MS);
  await expect(page.getByText('时间到，已自动交卷')).toBeVisible();
  await captureScreen('paper-result-timeout');
});

test('Paper with long text', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'premium' });
  await pressButtons(page, 'JLPT 试卷');
  await page.getByRole('tab', { name: 'N1' }).click();
  await pressButtons(page, longPaper.title);
  await captureScreen('paper-start-long');
  await pressButtons(page, '开始作答');
  for (const optionIndex of [0, 2, 1, 3, 0, 1]) {
    await page.getByRole('radio').nth(optionIndex).click();
    await pressButtons(page, '下一题');
  }
  await page.getByRole('checkbox', { name: '标记本题' }).click();
  await captureScreen('paper-question-chinese');
  await pressButtons(page, '下一题', '答题卡');
  await captureScreen('paper-answer-sheet');

  await app.evaluate(({ server }) =>
    server.grantPremium('premium@kotoha.test', '2027-01-01T00:00:00.000Z'),
  );
  await expect(page.getByText('这是会员试卷').last()).toBeVisible();
  await captureScreen('paper-locked');

  await app.advanceClock(400 * DAY_MS);
  await expect(page.getByRole('button', { name: '重新登录' })).toBeVisible();
  await captureScreen('paper-signed-out');
});

test('Paper result', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: 'premium', records });
  await pressButtons(page, 'JLPT 试卷', paper.title);
  await captureScreen('paper-start-attempts');
  await pressButtons(page, '答对 6 / 9 题');
  await captureScreen('paper-result');

  await page.getByRole('tab', { name: '只看错题' }).click();
  await page.getByRole('tab', { name: '只看错题' }).evaluate((tab) => tab.scrollIntoView());
  await captureScreen('paper-result-wrong');

  await pressButtons(page, '历次成绩');
  await captureScreen('paper-result-attempts');
  await pressButtons(page, '答对 9 / 9 题');
  await page.getByRole('tab', { name: '只看错题' }).click();
  await captureScreen('paper-result-perfect');
});
