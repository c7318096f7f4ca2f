import { expect } from '@playwright/test';

import { sampleContent } from '../../dev/server/sampleContent';
import { zPaperSummary, zWordPage } from '../../src/api/generated/zod.gen';
import { buildErrorResponse, test } from '../support/contractTest';

const PREMIUM_PATHS = [
  '/books/exam203-core/words',
  '/papers',
  '/papers/n5-practice-1',
  '/leaderboard',
];

test('GET /health reports ok', async ({ api }) => {
  expect((await api.get('/health')).data).toEqual({ status: 'ok' });
});

test('GET /books lists the sample in catalog order', async ({ api }) => {
  const response = await api.get('/books');

  expect(response.data).toEqual(
    sampleContent.books.map(({ words, ...fields }) => ({
      ...fields,
      wordCount: words.length,
      version: expect.any(Number),
    })),
  );
});

for (const book of sampleContent.books) {
  test(`the words of ${book.id} equal the sample except for searchKey`, async ({
    signInAsTestAccount,
  }) => {
    const { api } = await signInAsTestAccount('premium');

    const { words } = zWordPage.parse((await api.get(`/books/${book.id}/words`)).data);

    expect(words.map((word) => ({ ...word, searchKey: null }))).toEqual(book.words);
  });
}

test('a free book needs no token', async ({ api }) => {
  const response = await api.get('/books/jlpt-n5/words', { params: { page: 1 } });

  expect(response).toMatchObject({ status: 200, data: { page: 1, pageCount: 1 } });
});

test('a free book returns 401 for an invalid token', async ({ api }) => {
  const response = await api.get('/books/jlpt-n5/words', {
    headers: { Authorization: 'Bearer invalid' },
  });

  expect(response).toMatchObject(buildErrorResponse(401, 'token_not_valid'));
});

test('page 0 returns 400', async ({ api }) => {
  const response = await api.get('/books/jlpt-n5/words?page=0');

  expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
});

for (const path of ['/books/jlpt-n5/words?page=2', '/books/unknown/words', '/unknown']) {
  test(`GET ${path} returns 404`, async ({ api }) => {
    expect(await api.get(path)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
}

test('POST /books returns 405', async ({ api }) => {
  expect(await api.post('/books', {})).toMatchObject(buildErrorResponse(405, 'method_not_allowed'));
});

test('GET /paper-catalog lists the papers from N5 upward without a token', async ({ api }) => {
  const papers = zPaperSummary
    .strict()
    .array()
    .parse((await api.get('/paper-catalog')).data);

  expect(papers.map((paper) => paper.id)).toEqual(['n5-practice-1', 'n4-practice-1']);
});

test('GET /papers gives a subscriber the paper catalog', async ({ signInAsTestAccount }) => {
  const { api } = await signInAsTestAccount('premium');

  expect((await api.get('/papers')).data).toEqual((await api.get('/paper-catalog')).data);
});

for (const paper of sampleContent.papers) {
  test(`the paper ${paper.id} equals the sample`, async ({ signInAsTestAccount }) => {
    const { api } = await signInAsTestAccount('premium');

    expect((await api.get(`/papers/${paper.id}`)).data).toEqual(paper);
  });
}

for (const path of PREMIUM_PATHS) {
  test(`GET ${path} returns 403 without a token`, async ({ api }) => {
    expect(await api.get(path)).toMatchObject(buildErrorResponse(403, 'premium_required'));
  });

  for (const account of ['free', 'expired'] as const) {
    test(`GET ${path} returns 403 to the ${account} account`, async ({ signInAsTestAccount }) => {
      const { api } = await signInAsTestAccount(account);

      expect(await api.get(path)).toMatchObject(buildErrorResponse(403, 'premium_required'));
    });
  }
}
