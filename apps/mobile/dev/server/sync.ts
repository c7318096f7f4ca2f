import { z } from 'zod';

import type {
  CustomWord,
  RecordType,
  RejectedRecord,
  SyncPull,
  SyncPushResult,
} from '../../src/api/generated/types.gen';
import {
  zCard,
  zChallengeScore,
  zCustomWord,
  zFocusSession,
  zPaperAttempt,
  zStudyLog,
  zUserSettings,
} from '../../src/api/generated/zod.gen';
import { COLLECTION_NAMES } from '../../src/domain/records';
import { MINUTE_MS, toTimestamp } from '../../src/domain/time';
import type { Account } from './accounts';
import { HttpError } from './http';
import { selectRecords, type RecordByType, type Row } from './recordTable';

const MAX_PUSH_RECORD_COUNT = 1000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const zItem = z.record(z.string(), z.unknown());
const zItems = zItem.array().default([]);

/** Leaves the records unchecked, because an invalid one must not fail the request. */
export const zPushBody = z.strictObject({
  cards: zItems,
  customWords: zItems,
  studyLogs: zItems,
  focusSessions: zItems,
  challengeScores: zItems,
  paperAttempts: zItems,
  settings: zItem.nullish(),
  clientId: z.string().optional(),
});

type PushBody = z.infer<typeof zPushBody>;

function listItems(body: PushBody): { recordType: RecordType; id: string | null; item: unknown }[] {
  const items = COLLECTION_NAMES.flatMap((recordType) =>
    body[recordType].map((item) => ({ recordType, id: String(item.wordId ?? item.id), item })),
  );
  return body.settings
    ? [...items, { recordType: 'settings', id: null, item: body.settings }]
    : items;
}

function clearDeletedText(word: CustomWord): CustomWord {
  return word.deleted ? { ...word, kanji: null, kana: '', meaningZh: '', note: null } : word;
}

/** Adds the rules that OpenAPI cannot express to the generated schemas. */
function createRecordSchemas(
  userId: string,
  nowMs: number,
): { [Type in RecordType]: z.ZodType<RecordByType[Type]> } {
  return {
    cards: zCard,
    customWords: zCustomWord
      .refine(
        (word) => word.deleted || (word.kana !== '' && word.meaningZh.trim() !== ''),
        'kana and meaningZh must not be blank unless deleted.',
      )
      .transform((word) => clearDeletedText({ ...word, userId })),
    studyLogs: zStudyLog,
    focusSessions: zFocusSession,
    challengeScores: zChallengeScore.refine(
      (score) => Date.parse(score.at) <= nowMs + MAX_CLOCK_SKEW_MS,
      'at must not be in the future.',
    ),
    paperAttempts: zPaperAttempt,
    settings: zUserSettings.transform((settings) => ({ bookPlans: [], ...settings })),
  };
}

export function pushChanges(account: Account, body: PushBody, nowMs: number): SyncPushResult {
  const items = listItems(body);
  if (items.length > MAX_PUSH_RECORD_COUNT) {
    const detail = `A push holds at most ${MAX_PUSH_RECORD_COUNT} records, got ${items.length}.`;
    throw new HttpError(413, { code: 'payload_too_large', detail });
  }

  const schemas = createRecordSchemas(account.user.id, nowMs);
  const rows: Row[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  for (const { recordType, id, item } of items) {
    const result = schemas[recordType].safeParse(item);
    if (result.success) {
      rows.push({ recordType, id, record: result.data });
    } else {
      const detail = z.prettifyError(result.error);
      rejectedRecords.push({ recordType, id, code: 'invalid_request', detail });
    }
  }

  const serverTime = toTimestamp(nowMs);
  if (rows.some(({ record }) => Date.parse(record.updatedAt) > nowMs + MAX_CLOCK_SKEW_MS)) {
    const detail = 'updatedAt is more than 5 minutes ahead of serverTime.';
    throw new HttpError(400, { code: 'clock_skew', detail, serverTime });
  }

  rows.forEach(account.records.storeIfNewer);
  for (const word of account.records.listRecords('customWords')) {
    if (word.deleted) {
      account.records.deleteRow('cards', word.id);
    }
  }
  return { rejectedRecords, serverTime };
}

export function pullChanges(
  { records }: Account,
  { since, pageSize }: { since: number; pageSize: number },
  nowMs: number,
): SyncPull {
  const lastSequence = records.getLastSequence();
  // A cursor that this server never issued restarts the pull.
  const changedRows = records.listRowsAfter(since > lastSequence ? 0 : since);
  const rows = changedRows.slice(0, pageSize);
  const firstRowOfNextPage = changedRows[pageSize];
  return {
    cards: selectRecords(rows, 'cards'),
    customWords: selectRecords(rows, 'customWords'),
    studyLogs: selectRecords(rows, 'studyLogs'),
    focusSessions: selectRecords(rows, 'focusSessions'),
    challengeScores: selectRecords(rows, 'challengeScores'),
    paperAttempts: selectRecords(rows, 'paperAttempts'),
    settings: selectRecords(rows, 'settings')[0] ?? null,
    cursor: firstRowOfNextPage ? firstRowOfNextPage.sequence - 1 : lastSequence,
    hasMore: firstRowOfNextPage !== undefined,
    serverTime: toTimestamp(nowMs),
  };
}
