import { expect } from '@playwright/test';

import { MINUTE_MS, toTimestamp } from '../../src/domain/time';
import { buildErrorResponse, test } from '../support/contractTest';
import {
  card,
  challengeScore,
  customWord,
  EARLIER_TIMESTAMP,
  focusSession,
  LATER_TIMESTAMP,
  paperAttempt,
  settings,
  studyLog,
} from './records';

const customCard = { ...card, wordId: customWord.id, bookId: null, isCustom: true };
const deletedWord = { ...customWord, deleted: true, updatedAt: LATER_TIMESTAMP };
const serverTime = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

test('a pull returns each pushed record type unchanged', async ({ account: { api, user } }) => {
  const records = {
    cards: [card],
    customWords: [{ ...customWord, userId: user.id }],
    studyLogs: [studyLog],
    focusSessions: [focusSession],
    challengeScores: [challengeScore],
    paperAttempts: [paperAttempt],
    settings,
  };
  await api.post('/sync/push', records);

  const response = await api.get('/sync/pull');

  expect(response.data).toEqual({ ...records, cursor: 7, hasMore: false, serverTime });
});

test('a pull returns only the records stored after its cursor', async ({ account: { api } }) => {
  await api.post('/sync/push', { cards: [card], settings });
  const { cursor } = (await api.get('/sync/pull')).data;
  await api.post('/sync/push', { studyLogs: [studyLog] });

  const response = await api.get('/sync/pull', { params: { since: cursor } });

  expect(response.data).toMatchObject({ cards: [], settings: null, studyLogs: [studyLog] });
});

test('a cursor that was never issued returns every record', async ({ account: { api } }) => {
  await api.post('/sync/push', { cards: [card] });

  expect((await api.get('/sync/pull?since=99')).data).toMatchObject({ cards: [card], cursor: 1 });
});

test('repeating a push does not advance the cursor', async ({ account: { api } }) => {
  await api.post('/sync/push', { cards: [card] });
  await api.post('/sync/push', { cards: [card] });

  expect((await api.get('/sync/pull')).data.cursor).toBe(1);
});

for (const { title, updatedAt, expectedStage } of [
  {
    title: 'a later updatedAt replaces the stored record',
    updatedAt: LATER_TIMESTAMP,
    expectedStage: 2,
  },
  {
    title: 'an equal updatedAt keeps the stored record',
    updatedAt: card.updatedAt,
    expectedStage: 1,
  },
  {
    title: 'an earlier updatedAt keeps the stored record',
    updatedAt: EARLIER_TIMESTAMP,
    expectedStage: 1,
  },
]) {
  test(title, async ({ account: { api } }) => {
    await api.post('/sync/push', { cards: [card] });
    await api.post('/sync/push', { cards: [{ ...card, stage: 2, updatedAt }] });

    expect((await api.get('/sync/pull')).data.cards).toMatchObject([{ stage: expectedStage }]);
  });
}

for (const { recordType, value, id } of [
  { recordType: 'cards', value: [{ ...card, stage: 9 }], id: card.wordId },
  { recordType: 'customWords', value: [{ ...customWord, kana: '' }], id: customWord.id },
  {
    recordType: 'challengeScores',
    value: [{ ...challengeScore, at: '2999-01-01T00:00:00.000Z' }],
    id: challengeScore.id,
  },
  { recordType: 'settings', value: { ...settings, dailyNewGoal: 4 }, id: null },
]) {
  test(`an invalid record in ${recordType} is listed as rejected`, async ({ account: { api } }) => {
    const response = await api.post('/sync/push', { [recordType]: value });

    expect(response.data).toEqual({
      rejectedRecords: [{ recordType, id, code: 'invalid_request', detail: expect.any(String) }],
      serverTime,
    });
  });
}

test('an invalid record does not block the others', async ({ account: { api } }) => {
  await api.post('/sync/push', { cards: [{ ...card, wordId: 'jlpt-n5:2', stage: 9 }, card] });

  expect((await api.get('/sync/pull')).data.cards).toEqual([card]);
});

test('a length limit counts code points', async ({ account: { api } }) => {
  const customWords = [{ ...customWord, kanji: '𠮷'.repeat(40) }];

  expect((await api.post('/sync/push', { customWords })).data.rejectedRecords).toEqual([]);
});

test('an updatedAt 6 minutes ahead returns clock_skew', async ({ account: { api } }) => {
  const updatedAt = toTimestamp(Date.now() + 6 * MINUTE_MS);

  const response = await api.post('/sync/push', { cards: [{ ...card, updatedAt }] });

  expect(response).toMatchObject({ status: 400, data: { code: 'clock_skew', serverTime } });
});

test('a push of 1,001 records returns 413', async ({ account: { api } }) => {
  const response = await api.post('/sync/push', { cards: Array(1001).fill(card) });

  expect(response).toMatchObject(buildErrorResponse(413, 'payload_too_large'));
});

test('a push with an unknown record type returns 400', async ({ account: { api } }) => {
  const response = await api.post('/sync/push', { notes: [] });

  expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
});

test('a tombstone is stored without its text', async ({ account: { api } }) => {
  await api.post('/sync/push', { customWords: [deletedWord] });

  expect((await api.get('/sync/pull')).data.customWords).toMatchObject([
    { deleted: true, kanji: null, kana: '', meaningZh: '', note: null },
  ]);
});

test('a tombstone removes the stored card of its word', async ({ account: { api } }) => {
  await api.post('/sync/push', { customWords: [customWord], cards: [customCard] });
  await api.post('/sync/push', { customWords: [deletedWord] });

  expect((await api.get('/sync/pull')).data.cards).toEqual([]);
});

test('the card of a deleted word is ignored', async ({ account: { api } }) => {
  await api.post('/sync/push', { customWords: [deletedWord] });
  await api.post('/sync/push', { cards: [customCard] });

  expect((await api.get('/sync/pull')).data.cards).toEqual([]);
});

test("a pull has none of another user's records", async ({ account, signIn }) => {
  await account.api.post('/sync/push', { cards: [card] });
  const { api } = await signIn();

  expect((await api.get('/sync/pull')).data).toMatchObject({ cards: [], cursor: 0 });
});
