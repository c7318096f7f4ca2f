import type { Page } from '@playwright/test';

import { test } from '../support/screenshotTest';

async function openPaywall(page: Page): Promise<void> {
  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: '言叶会员' }).click();
}

async function pressBuy(page: Page, expectedText: string): Promise<void> {
  await page.getByRole('button', { name: /^购买/ }).click();
  await page.getByText(expectedText).last().waitFor();
}

test('plans', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openPaywall(page);
  await captureScreen('paywall');
});

test('without plans', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({
    setUp: ({ services }) => services.billing.setOutcome('unavailable'),
  });
  await openPaywall(page);
  await captureScreen('paywall-unavailable');
  await app.evaluate(({ services }) => {
    services.billing.getPlans = () => Promise.reject(new Error('Store request timed out'));
  });
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('paywall-plans-failed');
  await app.evaluate(({ services }) => {
    services.billing.getPlans = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: '重试' }).click();
  await captureScreen('paywall-loading');
});

test('store outcomes', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'free' });
  await openPaywall(page);
  await page.getByRole('button', { name: '恢复购买' }).click();
  await captureScreen('paywall-nothing-to-restore');
  for (const [outcome, title] of [
    ['cancelled', '已取消购买'],
    ['failed', '购买没有完成'],
    ['pending', '等待应用商店确认付款'],
  ] as const) {
    await app.evaluate(({ services }, value) => services.billing.setOutcome(value), outcome);
    await pressBuy(page, title);
    await captureScreen(`paywall-${outcome}`);
  }
});

test('purchasing', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'free', setUp: ({ server }) => server.setOnline(false) });
  await openPaywall(page);
  await pressBuy(page, '暂时连不上服务器');
  await captureScreen('paywall-offline');
  await app.evaluate(({ server, services }) => {
    server.setOnline(true);
    services.billing.purchase = () => new Promise(() => {});
  });
  await pressBuy(page, '正在购买');
  await captureScreen('paywall-purchasing');
});

test('slow verification', async ({ page, openApp, captureScreen }) => {
  await openApp({
    account: 'free',
    setUp({ services: { server } }) {
      const sendRequest = server.httpAdapter!;
      server.httpAdapter = async (config) =>
        config.url === '/billing/receipts'
          ? { config, data: { status: 'pending' }, headers: {}, status: 202, statusText: '' }
          : sendRequest(config);
    },
  });
  await openPaywall(page);
  await pressBuy(page, '已收到购买凭证');
  await captureScreen('paywall-verifying');
  // The polling ends after 30 seconds.
  await page.getByRole('button', { name: '重新验证' }).waitFor({ timeout: 120_000 });
  await captureScreen('paywall-delayed');
});

test('failed upload', async ({ page, openApp, captureScreen }) => {
  await openApp({
    account: 'free',
    setUp: ({ server }) => server.setFaults({ errorStatus: 500, pathPattern: /billing/ }),
  });
  await openPaywall(page);
  await pressBuy(page, '已付款');
  await captureScreen('paywall-upload-failed');
});

test('rejected receipt', async ({ page, openApp, captureScreen }) => {
  await openApp({
    account: 'free',
    setUp({ services }) {
      const entitlement = { productId: 'unknown', expiresAt: '2030-01-01', receipt: 'invalid' };
      services.billing.purchase = async () => ({ outcome: 'success', entitlement });
    },
  });
  await openPaywall(page);
  await pressBuy(page, '没有通过验证');
  await captureScreen('paywall-rejected');
});

test('claimed receipt', async ({ page, openApp, captureScreen }) => {
  const app = await openApp({ account: 'free' });
  await openPaywall(page);
  await pressBuy(page, '有效期至');
  await page.getByRole('button', { name: '关于言叶' }).scrollIntoViewIfNeeded();
  await captureScreen('membership-purchased');
  await app.evaluate((device) => device.storeState({ account: 'expired' }));
  await app.restart();
  await page.getByRole('button', { name: '设置' }).click();
  await page.getByRole('button', { name: '关于言叶' }).scrollIntoViewIfNeeded();
  await captureScreen('membership-expired');
  await page.getByRole('button', { name: '言叶会员' }).click();
  await captureScreen('paywall-claimed');
});

test('member', async ({ page, openApp, captureScreen }) => {
  await openApp({ account: 'premium' });
  await openPaywall(page);
  await captureScreen('paywall-member');
});
