import { test as base, expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

interface Fixtures {
  /** A second device: the app in a browser context with its own storage. */
  secondPage: Page;
}

async function provideOpenedApp(page: Page, provide: (page: Page) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await page.goto('/');
  await provide(page);
  expect(uncaughtErrors).toEqual([]);
}

/** `page` and `secondPage` each start as a fresh install that is connected to Django. */
export const test = base.extend<Fixtures>({
  page: ({ page }, provide) => provideOpenedApp(page, provide),
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await provideOpenedApp(await context.newPage(), provide);
    await context.close();
  },
});

/** Unlike `context.setOffline`, this leaves the preview reachable, so the page can reload. */
export async function setServerReachable(page: Page, isReachable: boolean): Promise<void> {
  const pattern = `${API_URL}/**`;
  await (isReachable ? page.unroute(pattern) : page.route(pattern, (route) => route.abort()));
}
