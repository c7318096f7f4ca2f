import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './config';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../screenshots');
const NOTCH_INSETS = { top: 47, bottom: 34 };

const VARIANTS = {
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT, insets: NOTCH_INSETS },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT, insets: NOTCH_INSETS },
  small: {
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
} as const;

type VariantName = keyof typeof VARIANTS;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These rules check the browser's Tab order, which a phone does not have. */
const KEYBOARD_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

export async function applyVariant(page: Page, cdp: CDPSession, name: VariantName): Promise<void> {
  const { colorScheme, viewport, insets } = VARIANTS[name];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resolves after 10 frames without a DOM change, or after 90 frames of a looping animation. */
function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frameCount = 0; frameCount < 90 && unchangedFrameCount < 10; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  });
}

async function findViolations(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element}\n${failureSummary}`;
    }),
  );
}

export async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}

/** Writes `<name>.<variant>.png` for each variant. A violation fails the test when it ends. */
export async function captureVariants(page: Page, cdp: CDPSession, name: string): Promise<void> {
  async function captureVariant(variantName: VariantName): Promise<void> {
    await applyVariant(page, cdp, variantName);
    await waitUntilSettled(page);
    await saveScreenshot(page, `${name}.${variantName}.png`);
  }

  await captureVariant('light');
  const wcagAudit = new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(KEYBOARD_RULES);
  expect.soft(await findViolations(wcagAudit), `axe on ${name}.light`).toEqual([]);

  await captureVariant('dark');
  const contrastAudit = new AxeBuilder({ page }).withRules('color-contrast');
  expect.soft(await findViolations(contrastAudit), `axe on ${name}.dark`).toEqual([]);

  await captureVariant('small');
  await applyVariant(page, cdp, 'light');
  await waitUntilSettled(page);
}
