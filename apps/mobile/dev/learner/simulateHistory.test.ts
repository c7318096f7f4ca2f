import { zSyncPush } from '../../src/api/generated/zod.gen';
import { createSeededRandom } from '../fakes/random';
import { sampleContent } from '../server/sampleContent';
import { simulateHistory } from './simulateHistory';

function simulateUntil(localTime: string) {
  return simulateHistory({
    words: sampleContent.books.flatMap((book) => book.words).slice(0, 100),
    dayCount: 30,
    nowMs: Date.parse(localTime),
    getRandom: createSeededRandom(),
  });
}

test('every record satisfies the schema of a push', () => {
  expect(zSyncPush.safeParse(simulateUntil('2027-01-22T22:00')).error).toBeUndefined();
});

test('the logs count each word as new exactly once', () => {
  const { studyLogs } = simulateUntil('2027-01-22T22:00');

  expect(studyLogs.reduce((sum, log) => sum + log.newCount, 0)).toBe(100);
});

test('a day whose first session is still ahead has no log', () => {
  expect(simulateUntil('2027-01-22T07:00').studyLogs.at(-1)?.date).toBe('2027-01-21');
});
