import path from 'node:path';

import { test as base, expect, type CDPSession, type JSHandle } from '@playwright/test';

import type { ScreenshotDevice, StoredState } from '../../dev/browser/screenshotDevice';
import { readContentDirectory, SAMPLE_DIRECTORY } from '../../scripts/readContentDirectory';
import type { Word } from '../../src/api/generated/types.gen';
import { applyVariant, captureVariants } from './captureScreen';

/** A Friday evening late in the month, so that the week and month charts have data. */
export const NOW_MS = Date.parse('2027-01-22T20:30:00+08:00');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../../..');

/** Warnings of react-native-web about library code that is correct on a phone. */
const LIBRARY_WARNINGS = [/^props\.pointerEvents is deprecated/];

const content = readContentDirectory(
  path.resolve(REPOSITORY_DIRECTORY, process.env.CONTENT_DIRECTORY ?? SAMPLE_DIRECTORY),
);

export function getBookWords(bookId: string): Word[] {
  const book = content.books.find(({ id }) => id === bookId);
  if (book === undefined) {
    throw new Error(`The content directory has no book with bookId "${bookId}"`);
  }
  return book.words;
}

export function findLongestWord(field: 'kanji' | 'kana' | 'meaningZh' | 'exampleJa'): Word {
  const getLength = (word: Word): number => word[field]?.length ?? 0;
  return content.books
    .flatMap((book) => book.words)
    .reduce((longest, word) => (getLength(word) > getLength(longest) ? word : longest));
}

interface OpenOptions extends StoredState {
  /** Runs in the page, so without closures, after the state is stored and before the app starts. */
  setUp?: (device: ScreenshotDevice) => unknown;
}

export interface OpenedApp {
  /** Runs a function in the page: `app.evaluate(({ server }) => server.setOnline(false))`. */
  evaluate: JSHandle<ScreenshotDevice>['evaluate'];
  /** Sends the app to the background and returns it to the foreground `durationMs` later. */
  advanceClock(durationMs: number): Promise<void>;
  /** Restarts the app with its storage and the server intact, which `page.reload` would lose. */
  restart(): Promise<void>;
}

interface Fixtures {
  cdp: CDPSession;
  /** Fails the test on a console error or warning. */
  consoleCheck: void;
  openApp(options?: OpenOptions): Promise<OpenedApp>;
  captureScreen(name: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  cdp: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),

  consoleCheck: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      await provide();
      const unexpected = messages.filter(
        (text) => !LIBRARY_WARNINGS.some((pattern) => pattern.test(text)),
      );
      expect(unexpected, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page, cdp }, provide) =>
    provide(async ({ setUp, ...state } = {}) => {
      await applyVariant(page, cdp, 'light');
      await page.goto('/?screenshots');
      // Playwright transfers one string much faster than thousands of objects.
      const handle = await page.evaluateHandle(
        (json) => window.createScreenshotDevice(JSON.parse(json)),
        JSON.stringify(content),
      );
      await handle.evaluate((device, timeMs) => device.setTime(timeMs), NOW_MS);
      await handle.evaluate(
        (device, json) => device.storeState(JSON.parse(json)),
        JSON.stringify(state),
      );
      if (setUp !== undefined) {
        await handle.evaluate(setUp);
      }
      const app: OpenedApp = {
        evaluate: handle.evaluate.bind(handle),
        advanceClock: (durationMs) =>
          handle.evaluate(({ services, setTime }, offsetMs) => {
            services.lifecycle.setForeground(false);
            setTime(services.clock.getNowMs() + offsetMs);
            services.lifecycle.setForeground(true);
          }, durationMs),
        restart: () => handle.evaluate((device) => device.restartApp()),
      };
      await app.restart();
      return app;
    }),

  captureScreen: ({ page, cdp }, provide) => provide((name) => captureVariants(page, cdp, name)),
});
