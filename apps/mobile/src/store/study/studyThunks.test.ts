import { buildBook, buildCard, buildWords } from '../../../dev/testing/builders';
import { createDevice, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { toTimestamp } from '../../domain/time';
import { selectCards, selectStudyLogs } from '../records/recordSelectors';
import type { AppStore } from '../types';
import { selectIntroducedTodayCount, selectStreak, selectStudyQueue } from './studySelectors';
import { recordAnswer, type RecordedAnswer, undoAnswer } from './studyThunks';

const settings = { activeBookId: 'jlpt-n5', dailyNewGoal: 10 };

function answerQueue(store: AppStore, answerCount: number, answers: RecordedAnswer[] = []) {
  for (const { word } of selectStudyQueue(store.getState()).slice(0, answerCount)) {
    const logId = answers.at(-1)?.logId ?? null;
    answers.push(
      store.dispatch(recordAnswer({ word, grade: 'know', kind: 'study', logId, durationMs: 5000 })),
    );
  }
  return answers;
}

beforeEach(startFakeTime);

describe('6 words at 23:58 and 4 at 00:02 in one session', () => {
  async function studyAcrossMidnight() {
    jest.setSystemTime(Date.parse('2027-01-08T23:58:00+08:00'));
    const { store } = await createDevice({ settings });
    const answers = answerQueue(store, 6);
    jest.setSystemTime(Date.parse('2027-01-09T00:02:00+08:00'));
    answerQueue(store, 4, answers);
    return store.getState();
  }

  test('are two logs', async () => {
    const logs = selectStudyLogs(await studyAcrossMidnight());

    expect(logs.map((log) => [log.date, log.newCount]).sort()).toEqual([
      ['2027-01-08', 6],
      ['2027-01-09', 4],
    ]);
  });

  test('are a streak of two days', async () => {
    expect(selectStreak(await studyAcrossMidnight()).currentDayCount).toBe(2);
  });

  test("count 4 toward the new day's goal", async () => {
    expect(selectIntroducedTodayCount(await studyAcrossMidnight())).toBe(4);
  });
});

test('an answer at 07:30 in Shanghai is stored in values that no time zone changes', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T07:30:00+08:00'));
  const { services, store } = await createDevice({ settings });

  answerQueue(store, 1);

  const state = await readStoredState(services);
  expect(selectStudyLogs(state)).toMatchObject([{ date: '2027-01-08' }]);
  expect(selectCards(state)).toMatchObject([{ dueAt: '2027-01-08T00:00:00.000Z' }]);
});

test('a kill after 20 of 1,300 due cards keeps the answers to the 20 oldest', async () => {
  const words = buildWords(1300);
  const cards = words.map((word) => buildCard(word, { dueAt: toTimestamp(word.order) }));
  const { services, store } = await createDevice({ books: [buildBook(words)], cards });

  answerQueue(store, 20);

  const state = await readStoredState(services);
  const unchangedCards = selectCards(state).filter((card) => card.stage === 1);
  expect(unchangedCards).toHaveLength(1280);
  expect(selectStudyQueue(state)[0]?.word.kanji).toBe('単語21');
  expect(selectStudyLogs(state)).toMatchObject([{ reviewCount: 20 }]);
});

describe('undoing the only answer', () => {
  async function answerAndUndo() {
    const { store } = await createDevice({ settings });
    const answers = answerQueue(store, 1);
    jest.advanceTimersByTime(3000);
    answers.forEach((answer) => store.dispatch(undoAnswer(answer)));
    return store.getState();
  }

  test('restores the card with a new updatedAt', async () => {
    expect(selectCards(await answerAndUndo())).toMatchObject([
      { state: 'new', introducedOn: null, updatedAt: '2027-01-08T01:00:03.000Z' },
    ]);
  });

  test('restores the log with a new updatedAt', async () => {
    expect(selectStudyLogs(await answerAndUndo())).toMatchObject([
      { total: 0, durationSeconds: 0, updatedAt: '2027-01-08T01:00:03.000Z' },
    ]);
  });

  test('restores the word to the head of the queue', async () => {
    expect(selectStudyQueue(await answerAndUndo())[0]?.word.kanji).toBe('猫');
  });
});
