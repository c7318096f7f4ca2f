import type { Card, FocusSession } from '../../src/api/generated/types.gen';
import { toTimestamp } from '../../src/domain/time';
import { createRecordId } from '../../src/store/records/recordThunks';
import { buildCard, buildWord } from './builders';

/** `startTime` is an ISO 8601 time with any UTC offset. */
export function buildFocusSessionAt(startTime: string, actualMin = 25): FocusSession {
  const startedAt = toTimestamp(Date.parse(startTime));
  return {
    id: createRecordId(),
    startedAt,
    plannedMin: 25,
    actualMin,
    completed: actualMin === 25,
    noise: 'none',
    updatedAt: startedAt,
  };
}

/** `dueTime` is an ISO 8601 time with any UTC offset. */
export function buildCardDueAt(dueTime: string, word = buildWord()): Card {
  return buildCard(word, { dueAt: toTimestamp(Date.parse(dueTime)) });
}
