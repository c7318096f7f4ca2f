import { execSync } from 'node:child_process';

import type { PlaywrightTestConfig } from '@playwright/test';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || true', { encoding: 'utf8' }).trim();
  if (executablePath === '') {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export const baseConfig: PlaywrightTestConfig = {
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test also waits for Metro to compile the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  workers: 1,
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'zh-CN',
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Shanghai',
    viewport: PHONE_VIEWPORT,
  },
};

export function createPreviewServer(port: number, env: Record<string, string> = {}): WebServer {
  return {
    name: 'Preview',
    command: 'npm run --silent preview',
    env: { ...env, PREVIEW_PORT: String(port) },
    url: `http://localhost:${port}`,
    timeout: 180_000,
  };
}
