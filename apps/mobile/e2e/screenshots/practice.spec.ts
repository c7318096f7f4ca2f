import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { Card, Word } from '../../src/api/generated/types.gen';
import { getChoiceText } from '../../src/domain/practiceQuestions';
import { createCard, scheduleCard } from '../../src/domain/scheduler';
import { isSpellable } from '../../src/domain/spelling';
import { getGloss, getHeadword, getPromptText } from '../../src/domain/studyWord';
import { DAY_MS, toTimestamp } from '../../src/domain/time';
import { applyVariant, saveScreenshot } from '../support/captureScreen';
import { getBookWords, NOW_MS, test } from '../support/screenshotTest';

/** What a keyboard with its candidate bar leaves of a 320 × 568 screen. */
const KEYBOARD_VIEWPORT = { width: 320, height: 314 };

const n5Words = getBookWords('jlpt-n5');

function findWords(...readings: string[]): Word[] {
  return readings.flatMap((kana) => n5Words.find((word) => word.kana === kana) ?? []);
}

function takeLongest(words: Word[], getText: (word: Word) => string, count: number): Word[] {
  return [...words]
    .sort((first, second) => getText(second).length - getText(first).length)
    .slice(0, count);
}

/** The stored state of a learner for whom `words` are due, in that order. */
function buildState(
  words: Word[],
  overrides: Partial<Card> = {},
): { settings: { activeBookId: string }; records: { cards: Card[] } } {
  const cards = words.map((word, index) => ({
    ...scheduleCard(createCard(word, toTimestamp(NOW_MS)), 'know', NOW_MS - DAY_MS + index),
    ...overrides,
  }));
  return { settings: { activeBookId: words[0]?.bookId ?? 'jlpt-n5' }, records: { cards } };
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Waits until the guard against double taps has expired. */
async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).waitFor();
  await page.waitForTimeout(300);
  await getButton(page, name).click();
}

async function openHubEntry(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: '练习' }).click();
  await page.getByRole('button', { name }).click();
}

/** Drops the timers that end a feedback state, so that it lasts for the capture. */
function freezeFeedback(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 300 ? setTimeout(callback, delayMs) : 0,
    });
  });
}

async function pairCards(page: Page, word: Word, meaning: Word): Promise<void> {
  await getButton(page, getPromptText(word)).click();
  await getButton(page, getChoiceText(meaning)).click();
}

async function answerChallenge(page: Page, words: Word[]): Promise<void> {
  for (const word of words) {
    await page.getByRole('heading', { name: getPromptText(word) }).waitFor();
    await pressButton(page, getChoiceText(word));
  }
}

async function captureWithKeyboard(page: Page, cdp: CDPSession, name: string): Promise<void> {
  await applyVariant(page, cdp, 'small');
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  const kanaPreview = page.getByText(/^[ぁ-ゖ]+$/);
  for (const element of [kanaPreview, page.getByRole('heading'), getButton(page, '检查')]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
  await saveScreenshot(page, `${name}.keyboard.png`);
}

const sixWords = findWords('びょういん', 'がっこう', 'ねこ', 'たべる', 'ページ', 'あたらしい');
const [hospital, school, cat, eat] = sixWords as [Word, Word, Word, Word];

test('hub', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 12 });
  await page.getByRole('tab', { name: '练习' }).click();
  await captureScreen('practice-hub');
});

test('hub without a book', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: '练习' }).click();
  await captureScreen('practice-hub-no-book');
  await page.getByRole('button', { name: '错词本' }).click();
  await captureScreen('wrong-words-empty');
});

test('hub with five words', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState(sixWords.slice(1), { dueAt: toTimestamp(NOW_MS + DAY_MS) }));
  await page.getByRole('tab', { name: '练习' }).click();
  await captureScreen('practice-hub-minimum');
  await page.getByRole('tab', { name: /待复习/ }).click();
  await captureScreen('practice-hub-nothing-due');
});

test('hub with a locked book', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings: { activeBookId: 'exam203-core' } });
  await page.getByRole('tab', { name: '练习' }).click();
  await captureScreen('practice-hub-locked');
});

test('matching', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState(sixWords));
  await openHubEntry(page, /配对/);
  await pairCards(page, eat, eat);
  await getButton(page, getHeadword(hospital)).click();
  await captureScreen('matching-selected');
  await freezeFeedback(page);
  await getButton(page, getChoiceText(school)).click();
  await captureScreen('matching-wrong');
});

test('matching result from Wrong Words', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState(sixWords, { inWrongList: true, wrongCount: 1 }));
  await openHubEntry(page, /错词本/);
  await pressButton(page, '练习这些词');
  await page.getByRole('button', { name: /配对/ }).click();
  await pairCards(page, hospital, eat);
  for (const word of sixWords) {
    await pairCards(page, word, word);
  }
  await getButton(page, '再来一轮').waitFor();
  await captureScreen('matching-result');
});

test('spelling', async ({ page, cdp, openApp, captureScreen }) => {
  await openApp(buildState([hospital, school, cat, eat]));
  await openHubEntry(page, /拼写/);
  await captureScreen('spelling-empty');
  await page.getByLabel('读音').fill('biyouin');
  await captureWithKeyboard(page, cdp, 'spelling-romaji');
  await captureScreen('spelling-romaji');
  await pressButton(page, '检查');
  await captureScreen('spelling-small-kana');
  await pressButton(page, '下一个');
  await page.getByLabel('读音').fill('学校');
  await pressButton(page, '检查');
  await captureScreen('spelling-retry');
  await page.getByLabel('读音').fill('がこ');
  await pressButton(page, '检查');
  await captureScreen('spelling-missing-kana');
});

test('spelling to the result', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState([cat, eat, hospital, school]));
  await openHubEntry(page, /拼写/);
  await page.getByLabel('读音').fill('ネコ');
  await pressButton(page, '检查');
  await captureScreen('spelling-correct');
  await pressButton(page, '下一个');
  await pressButton(page, '不会');
  await captureScreen('spelling-skipped');
  await pressButton(page, '关闭');
  await captureScreen('spelling-result');
});

test('challenge', async ({ page, openApp, captureScreen }) => {
  const app = await openApp(buildState([cat, eat, hospital, school]));
  await openHubEntry(page, /限时挑战/);
  await captureScreen('challenge-ready');
  await pressButton(page, '开始挑战');
  await answerChallenge(page, [cat, eat]);
  await page.getByRole('heading', { name: getHeadword(hospital) }).waitFor();
  await captureScreen('challenge-question');
  await freezeFeedback(page);
  await pressButton(page, getChoiceText(school));
  await captureScreen('challenge-wrong');
  await app.advanceClock(60_000);
  await getButton(page, '再来一轮').waitFor();
  await captureScreen('challenge-result');
});

test('challenge with a cognate', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState([school, cat, eat, hospital]));
  await openHubEntry(page, /限时挑战/);
  await pressButton(page, '开始挑战');
  await captureScreen('challenge-cognate');
  await freezeFeedback(page);
  await pressButton(page, getChoiceText(school));
  await captureScreen('challenge-cognate-answered');
});

test('longest grammar patterns', async ({ page, openApp, captureScreen }) => {
  const patterns = getBookWords('grammar-elementary');
  const words = new Set([
    ...takeLongest(patterns, getHeadword, 3),
    ...takeLongest(patterns, getGloss, 4),
  ]);
  await openApp(buildState([...words]));
  await openHubEntry(page, /配对/);
  await captureScreen('matching-long');
  await pressButton(page, '关闭');
  await openHubEntry(page, /限时挑战/);
  await pressButton(page, '开始挑战');
  await captureScreen('challenge-long');
});

test('longest meanings', async ({ page, cdp, openApp, captureScreen }) => {
  const words = n5Words.filter((word) => isSpellable(word.kana));
  await openApp(buildState(takeLongest(words, getGloss, 4)));
  await openHubEntry(page, /拼写/);
  await page.getByLabel('读音').fill('arigatou');
  await captureWithKeyboard(page, cdp, 'spelling-long');
  await pressButton(page, '检查');
  await captureScreen('spelling-long');
});

test('Wrong Words', async ({ page, openApp, captureScreen }) => {
  await openApp({ historyDayCount: 20 });
  await openHubEntry(page, /错词本/);
  await captureScreen('wrong-words');
  await page.mouse.move(330, 240);
  await page.mouse.down();
  await page.mouse.move(200, 240, { steps: 10 });
  await saveScreenshot(page, 'wrong-words.swipe.png');
  await page.mouse.up();
  await getButton(page, '撤销').waitFor();
  await captureScreen('wrong-words-removed');
  await pressButton(page, '练习这些词');
  await captureScreen('wrong-words-modes');
});

test('Wrong Words below a minimum', async ({ page, openApp, captureScreen }) => {
  await openApp(buildState(sixWords.slice(2), { inWrongList: true, wrongCount: 1 }));
  await openHubEntry(page, /错词本/);
  await pressButton(page, '练习这些词');
  await captureScreen('wrong-words-minimum');
});
