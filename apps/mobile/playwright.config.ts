import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, SMTP_PORT } from './e2e/support/addresses';
import { baseConfig, createPreviewServer } from './e2e/support/config';
import type { ContractOptions } from './e2e/support/contractTest';
import { MAIL_DIRECTORY } from './e2e/support/mail';

const djangoProcess = {
  cwd: '../..',
  env: { DJANGO_SETTINGS_MODULE: 'dev.e2e_settings', SMTP_PORT: String(SMTP_PORT) },
  timeout: 180_000,
};

export default defineConfig<ContractOptions>(baseConfig, {
  outputDir: 'test-results/e2e',
  use: { baseURL: `http://localhost:${PREVIEW_PORT}` },
  projects: [
    { name: 'contract-django', testDir: 'e2e/contract', use: { serverName: 'django' } },
    { name: 'contract-in-memory', testDir: 'e2e/contract', use: { serverName: 'inMemory' } },
    { name: 'journeys', testDir: 'e2e/journeys' },
  ],
  webServer: [
    {
      ...djangoProcess,
      name: 'API',
      command: [
        'npm run -s manage -- reset_e2e_database',
        `npm run -s server -- uvicorn config.asgi:application --port ${API_PORT} --lifespan off --log-level warning`,
      ].join(' && '),
      url: `${API_URL}/health`,
    },
    {
      ...djangoProcess,
      name: 'Worker',
      // Tasks wait in the broker until the worker is up, so it needs no readiness check.
      command:
        'npm run -s server -- celery --app config --quiet worker --pool solo --hostname e2e --without-mingle',
    },
    {
      ...djangoProcess,
      name: 'Mail',
      command: `npm run -s manage -- receive_mail --maildir "${MAIL_DIRECTORY}"`,
      wait: { stdout: /Receiving mail/ },
    },
    createPreviewServer(PREVIEW_PORT, { API_PORT: String(API_PORT) }),
  ],
});
