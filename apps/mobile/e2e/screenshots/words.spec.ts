import type { Page } from '@playwright/test';

import { pressButtons } from '../support/pressButtons';
import { test } from '../support/screenshotTest';

const WORD_LIST = `推し，おし，最支持的偶像或角色；本命
木漏れ日，こもれび，从树叶间洒下的阳光，第 3 集的台词
コンビニ，便利店
締め切り，しめきり，截止日期
居酒屋，いざかや，日式小酒馆
バイト，兼职；打工
千里の道も一歩から，せんりのみちもいっぽから，千里之行始于足下；再大的事业也要从眼前的小事做起`;

const SPREADSHEET = `第 12 课生词
序号\t单词\t读音\t词性\t中文
1\t約束\tやくそく\t名词\t约定；承诺
2\t経験\tkeiken\t名词\t经验
3\t届ける\tとどける\t动词\t送到
4\t景色\tけしき\t名词\t
5\tコーヒー\t\t名词\t咖啡
6\t約束\tやくそく\t名词\t约定`;

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

async function openCustomWords(page: Page): Promise<void> {
  // For an empty input, axe reads the colour of Tailwind's reset instead of the painted one.
  await page.addStyleTag({ content: '#root :placeholder-shown { color: var(--color-muted) }' });
  await pressButtons(page, '我的单词');
}

async function previewText(page: Page, text: string): Promise<void> {
  await fillField(page, '粘贴单词', text);
  await pressButtons(page, '预览');
}

test('custom word form', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openCustomWords(page);
  await captureScreen('words-empty');
  await pressButtons(page, '添加单词');
  await captureScreen('words-form');
  await fillField(page, '假名', 'sakura');
  await pressButtons(page, '保存');
  await captureScreen('words-form-errors');
  await pressButtons(page, '转换为 さくら');
  await fillField(page, '释义', '樱花');
  await pressButtons(page, '返回');
  await captureScreen('words-form-discard');
  await pressButtons(page, '继续编辑');
  await pressButtons(page, '保存并继续');
  await captureScreen('words-form-continued');
});

test('custom word list', async ({ page, openApp, captureScreen }) => {
  await openApp({ settings: { activeBookId: 'jlpt-n5' } });
  await openCustomWords(page);
  await pressButtons(page, '批量导入');
  await previewText(page, WORD_LIST);
  await captureScreen('import-no-header');
  await pressButtons(page, '导入 7 个单词');
  await captureScreen('import-done');
  await page.getByText('已导入').waitFor({ state: 'hidden' });
  await pressButtons(page, '返回');
  await pressButtons(page, /开始学习/);
  for (const label of [/^认识/, /^模糊/, /^认识/]) {
    await page.getByRole('button', { name: label }).click({ delay: 300 });
  }
  await pressButtons(page, '关闭');
  await pressButtons(page, '关闭');
  await pressButtons(page, /我的单词/);
  await captureScreen('words-list');
  await pressButtons(page, /木漏れ日/);
  await pressButtons(page, '编辑');
  await captureScreen('words-edit');
  await pressButtons(page, '删除单词');
  await captureScreen('words-delete');
});

test('import', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openCustomWords(page);
  await pressButtons(page, '批量导入');
  await captureScreen('import-paste');
  await previewText(page, '桜，さくら，樱花\n約束，やくそく，"约定\n経験，けいけん，经验');
  await captureScreen('import-error');
  await previewText(page, SPREADSHEET);
  await captureScreen('import-preview');
  await pressButtons(page, /^笔记/);
  await captureScreen('import-columns');
  await pressButtons(page, '收起');
  await pressButtons(page, '返回修改');
  await previewText(page, '約束，约定\n経験，经验');
  await captureScreen('import-none-valid');
});
