import { defineConfig } from '@playwright/test';

import { baseConfig, createPreviewServer } from './e2e/support/config';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);

// Specs build records with local dates, which must agree with the browser's.
process.env.TZ = baseConfig.use?.timezoneId;

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  outputDir: 'test-results/screenshots',
  use: { baseURL: `http://localhost:${previewPort}`, deviceScaleFactor: 2 },
  webServer: { ...createPreviewServer(previewPort), reuseExistingServer: true },
});
