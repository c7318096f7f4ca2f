import type { Page } from '@playwright/test';

import { buildCard, buildCustomWord } from '../../dev/testing/builders';
import { buildDraft, buildPaper } from '../../dev/testing/paperBuilders';
import { signedIn, signedOut } from '../../src/store/account/accountSlice';
import { draftSaved } from '../../src/store/papers/papersSlice';
import { pressButtons } from '../support/pressButtons';
import { getBookWords, NOW_MS, type OpenedApp, test } from '../support/screenshotTest';

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: '邮箱' }).fill(email);
  await pressButtons(page, '获取验证码');
}

async function signInFromSettings(page: Page, app: OpenedApp): Promise<void> {
  await pressButtons(page, /^(重新)?登录/);
  await submitEmail(page, 'xiaoye@kotoha.test');
  const code = await app.evaluate(({ server }) => server.getLoginCode('xiaoye@kotoha.test'));
  await page.getByRole('textbox', { name: '验证码' }).fill(code);
}

test('SignIn', async ({ page, openApp, captureScreen }) => {
  const app = await openApp();
  const codeInput = page.getByRole('textbox', { name: '验证码' });
  await pressButtons(page, '设置', /^登录/);
  await captureScreen('sign-in-email');
  await submitEmail(page, 'xiaoye@kotoha');
  await captureScreen('sign-in-email-invalid');

  await submitEmail(page, 'xiaoye@kotoha.test');
  await codeInput.fill('482');
  await captureScreen('sign-in-code');
  await codeInput.fill('000000');
  await captureScreen('sign-in-code-wrong');

  await app.evaluate(({ setTime }, timeMs) => setTime(timeMs), NOW_MS + 30_000);
  await pressButtons(page, '更换邮箱', '获取验证码');
  await captureScreen('sign-in-throttled');

  await pressButtons(page, '输入已收到的验证码');
  await app.advanceClock(20 * 60_000);
  await codeInput.fill('000000');
  await captureScreen('sign-in-code-expired');

  await app.evaluate(({ server }) => server.setFaults({ latencyMs: 60_000 }));
  await codeInput.fill('482913');
  await captureScreen('sign-in-code-verifying');
  await page.getByText('连接超时').waitFor();
  await captureScreen('sign-in-code-timeout');
});

const ACCOUNT_SWITCH_CASES = [
  { name: 'synced', reason: undefined, historyDayCount: 0 },
  { name: 'expired', reason: 'sessionExpired', historyDayCount: 3 },
  { name: 'deleted', reason: 'accountDeleted', historyDayCount: 0 },
] as const;

for (const { name, reason, historyDayCount } of ACCOUNT_SWITCH_CASES) {
  test(`Account switch: ${name}`, async ({ page, openApp, captureScreen }) => {
    const app = await openApp({ account: 'free', historyDayCount, actions: [signedOut(reason)] });
    await pressButtons(page, '设置');
    await captureScreen(`account-rows-signed-out-${name}`);

    await signInFromSettings(page, app);
    await captureScreen(`sign-in-switch-${name}`);
  });
}

const DATA_LOSS_CASES = [
  { name: 'draft', action: draftSaved(buildDraft(buildPaper())) },
  {
    name: 'same-email',
    action: signedIn({ id: crypto.randomUUID(), email: 'xiaoye@kotoha.test' }),
  },
];

for (const { name, action } of DATA_LOSS_CASES) {
  test(`Account switch: ${name}`, async ({ page, openApp, captureScreen }) => {
    const app = await openApp({ account: 'free', actions: [action, signedOut()] });
    await pressButtons(page, '设置');
    await signInFromSettings(page, app);
    await captureScreen(`sign-in-switch-${name}`);
  });
}

test('Account actions', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'premium', settings: { nickname: '小叶' } });
  await pressButtons(page, '设置');
  await captureScreen('account-rows-signed-in');
  await pressButtons(page, /^小叶/);
  await captureScreen('account');

  await app.evaluate(({ services }) => services.network.setOnline(false));
  await pressButtons(page, /^昵称/);
  const nicknameInput = page.getByRole('textbox', { name: '昵称' });
  await nicknameInput.fill('每天背二十个单词的小叶同学今年一定要考过N1');
  await pressButtons(page, '保存');
  await captureScreen('account-nickname-too-long');
  await nicknameInput.fill('每天背二十个单词的小叶同学今年一定过N1');
  await captureScreen('account-nickname');
  await pressButtons(page, '保存', '退出登录');
  await captureScreen('account-sign-out');

  await pressButtons(page, '取消', '删除账号');
  await captureScreen('account-delete');
  await pressButtons(page, '永久删除');
  await captureScreen('account-delete-failed');
  await app.evaluate(({ services }) => services.network.setOnline(true));
  await pressButtons(page, '重试');
  await captureScreen('account-deleted');
});

test('SyncStatus', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    account: 'free',
    historyDayCount: 3,
    setUp: ({ server }) => server.setFaults({ errorStatus: 500, pathPattern: /sync/ }),
  });
  await pressButtons(page, '设置');
  await captureScreen('account-rows-sync-failed');
  await pressButtons(page, /^同步/);
  await captureScreen('sync-failed');

  await app.evaluate(({ server }) => server.setFaults({}));
  await app.advanceClock(0);
  await captureScreen('sync-done');

  await app.evaluate(({ services }) => services.network.setOnline(false));
  await app.advanceClock(30 * 60_000);
  await captureScreen('sync-offline');

  await app.evaluate(({ server, services }) => {
    server.setFaults({ latencyMs: 60_000 });
    services.network.setOnline(true);
  });
  await captureScreen('sync-running');
});

test('Rejected records', async ({ page, openApp, captureScreen }) => {
  const invalidCards = getBookWords('jlpt-n5')
    .slice(0, 2)
    .map((word) => buildCard(word, { wrongCount: -1 }));
  const app = await openApp({
    account: 'free',
    records: {
      cards: invalidCards,
      customWords: [buildCustomWord({ kanji: '桜', kana: 'sakura' })],
    },
  });
  await pressButtons(page, '设置', /^同步/);
  await captureScreen('sync-rejected');

  await app.evaluate(({ server }) => server.setFaults({ errorStatus: 401 }));
  await pressButtons(page, '立即同步');
  await captureScreen('sync-session-expired');
});
