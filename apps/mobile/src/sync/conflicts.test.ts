import { buildCard, buildCustomWord, buildStudyLog } from '../../dev/testing/builders';
import {
  type Device,
  getSampleWord,
  readStoredState,
  startFakeTime,
} from '../../dev/testing/device';
import {
  answerWord,
  createSyncedDevices,
  EMAIL,
  getServerRecords,
  listCards,
  restartDevice,
  syncDevices,
} from '../../dev/testing/syncSteps';
import { convertCustomWord } from '../domain/studyWord';
import { DAY_MS } from '../domain/time';
import { listRecords } from '../store/records/collection';
import { selectStudyLogs } from '../store/records/recordSelectors';
import { createRecordId, saveRecords } from '../store/records/recordThunks';
import { saveSettings } from '../store/settings/settingsThunks';
import { selectDailyTask } from '../store/study/dailyTask';
import { selectStreak } from '../store/study/studySelectors';
import { undoAnswer } from '../store/study/studyThunks';
import { deleteCustomWords } from '../store/words/customWordThunks';

const cat = getSampleWord('猫');

function setLocalTime(time: string) {
  jest.setSystemTime(Date.parse(`2027-01-08T${time}:00+08:00`));
}

beforeEach(startFakeTime);

test('protocol 3: the later answer wins although it is pushed first', async () => {
  const [first, second] = await createSyncedDevices();
  setLocalTime('08:00');
  answerWord(first, cat, 'know');
  setLocalTime('09:00');
  answerWord(second, cat, 'dontKnow');
  await syncDevices(second);

  setLocalTime('10:00');
  first.services.inMemoryServer.setFaults({ dropsResponses: true });
  await expect(syncDevices(first)).rejects.toThrow('Network Error');
  first.services.inMemoryServer.setFaults({});
  await syncDevices(first, second);

  for (const device of [first, second]) {
    expect(listCards(device)).toMatchObject([{ stage: 0, wrongCount: 1 }]);
    expect(selectStudyLogs(device.store.getState())).toHaveLength(2);
  }
});

test('protocol 3: the stored record wins a tie, on both devices', async () => {
  const [first, second] = await createSyncedDevices();
  answerWord(first, cat, 'know');
  answerWord(second, cat, 'dontKnow');

  await syncDevices(first, second, first);

  expect([first, second].flatMap(listCards)).toMatchObject([{ stage: 1 }, { stage: 1 }]);
});

test('protocol 1: a record that is older than the last pull still arrives', async () => {
  const [first, second] = await createSyncedDevices();
  setLocalTime('08:00');
  answerWord(first, cat, 'know');
  setLocalTime('12:00');
  await syncDevices(second);

  setLocalTime('19:00');
  await syncDevices(first, second);

  expect(listCards(second)).toMatchObject([{ updatedAt: '2027-01-08T00:00:00.000Z' }]);
});

test('an undo after a sync restores a mastered card on both devices', async () => {
  const [first, second] = await createSyncedDevices({ cards: [buildCard(cat, { stage: 8 })] });
  const answer = answerWord(first, cat, 'know');
  await syncDevices(first, second);

  first.store.dispatch(undoAnswer(answer));
  await syncDevices(first, second);

  const expectedCard = { stage: 8, state: 'review', dueAt: '2027-01-08T00:00:00.000Z' };
  expect([first, second].flatMap(listCards)).toMatchObject([expectedCard, expectedCard]);
});

test('logs that arrive out of order form one streak', async () => {
  jest.setSystemTime(Date.parse('2027-01-02T08:00:00+08:00'));
  const [device] = await createSyncedDevices();

  for (const date of ['2027-01-01', '2026-12-31', '2026-12-30', '2026-12-31']) {
    const log = buildStudyLog({ date, updatedAt: `${date}T01:00:00.000Z` });
    device.services.inMemoryServer.pushRecords(EMAIL, { studyLogs: [log] });
    await syncDevices(device);
  }

  expect(selectStreak(device.store.getState()).currentDayCount).toBe(3);
});

describe('protocol 5: with a clock that is one day fast', () => {
  async function createDevices() {
    const [fast, accurate] = await createSyncedDevices();
    fast.services.clock.setOffsetMs(DAY_MS);
    return { fast, accurate };
  }

  test('the timestamps are lowered to the server time and stored', async () => {
    const { fast } = await createDevices();
    answerWord(fast, cat, 'know');
    fast.store.dispatch(saveSettings({ dailyNewGoal: 30 }));

    await syncDevices(fast);

    const expected = { updatedAt: '2027-01-08T01:00:00.000Z', syncStatus: 'synced' };
    expect(listCards(await restartDevice(fast))).toMatchObject([expected]);
    expect((await readStoredState(fast.services)).settings).toMatchObject(expected);
  });

  test('an answer from another device an hour later wins', async () => {
    const { fast, accurate } = await createDevices();
    answerWord(fast, cat, 'know');
    await syncDevices(fast);

    setLocalTime('10:00');
    answerWord(accurate, cat, 'dontKnow');
    await syncDevices(accurate, fast);

    expect(listCards(fast)).toMatchObject([{ stage: 0, wrongCount: 1 }]);
  });

  test('timestamps after a sync use the offset from the server time', async () => {
    const { fast } = await createDevices();
    await syncDevices(fast);

    setLocalTime('09:30');
    answerWord(fast, cat, 'know');

    expect(listCards(fast)).toMatchObject([{ updatedAt: '2027-01-08T01:30:00.000Z' }]);
  });

  test('a lowered record is replaced by the already pulled version that it loses to', async () => {
    const { fast } = await createDevices();
    const aheadCard = buildCard(cat, { stage: 5, updatedAt: '2027-01-08T01:04:00.000Z' });
    fast.services.inMemoryServer.pushRecords(EMAIL, { cards: [aheadCard] });
    await syncDevices(fast);

    fast.services.clock.setOffsetMs(2 * DAY_MS);
    answerWord(fast, cat, 'know');
    await syncDevices(fast);

    expect(listCards(fast)).toMatchObject([{ stage: 5, syncStatus: 'synced' }]);
  });

  test('a challenge score is accepted with the server time', async () => {
    const { fast } = await createDevices();
    await syncDevices(fast);
    const at = '2027-01-09T01:00:00.000Z';
    const score = { id: createRecordId(), score: 12, at, updatedAt: at };

    fast.store.dispatch(saveRecords({ challengeScores: [score] }));
    await syncDevices(fast);

    expect(getServerRecords(fast).challengeScores).toMatchObject([
      { score: 12, at: '2027-01-08T01:00:00.000Z' },
    ]);
  });
});

test('protocol 5: an edit with a slow clock is later than the record that it replaces', async () => {
  const [first, slow] = await createSyncedDevices({ cards: [buildCard(cat, { stage: 1 })] });
  slow.services.clock.setOffsetMs(-DAY_MS);

  answerWord(slow, cat, 'know');
  await syncDevices(slow, first);

  expect(listCards(first)).toMatchObject([{ stage: 2, updatedAt: '2027-01-08T01:00:00.001Z' }]);
});

describe('protocol 8', () => {
  const word = buildCustomWord();
  const studyWord = convertCustomWord(word);
  const setup = { customWords: [word], cards: [buildCard(studyWord, { stage: 4 })] };

  function listStoredWords({ store }: Device) {
    return listRecords(store.getState().records.customWords);
  }

  function editWordLater({ store }: Device) {
    setLocalTime('10:00');
    store.dispatch(saveRecords({ customWords: [{ ...word, meaningZh: '樱' }] }));
  }

  test('a deletion leaves a tombstone without text on the server', async () => {
    const [device] = await createSyncedDevices(setup);

    device.store.dispatch(deleteCustomWords([word]));
    await syncDevices(device);

    expect(getServerRecords(device).customWords).toMatchObject([
      { deleted: true, kana: '', meaningZh: '' },
    ]);
  });

  test('a deletion removes the word and its card from every device', async () => {
    const [first, second] = await createSyncedDevices(setup);

    first.store.dispatch(deleteCustomWords([word]));
    await syncDevices(first, second);

    expect([first, second].flatMap(listStoredWords)).toEqual([]);
    expect([first, second].flatMap(listCards)).toEqual([]);
  });

  test('a later answer does not restore the card of a deleted word', async () => {
    const [first, second] = await createSyncedDevices(setup);
    first.store.dispatch(deleteCustomWords([word]));
    setLocalTime('10:00');

    answerWord(second, studyWord, 'know');
    await syncDevices(first, second, first);

    expect([first, second].flatMap(listCards)).toEqual([]);
  });

  test('a pulled word without a card is due', async () => {
    const [, second] = await createSyncedDevices({ customWords: [word] });

    expect(selectDailyTask(second.store.getState())).toMatchObject({ dueCount: 1 });
  });

  test.each(['deletion', 'edit'])(
    'an edit after a deletion restores the word and its card when the %s is pushed first',
    async (firstPush) => {
      const [deleting, editing] = await createSyncedDevices(setup);
      deleting.store.dispatch(deleteCustomWords([word]));
      editWordLater(editing);

      await syncDevices(firstPush === 'deletion' ? deleting : editing, editing, editing, deleting);

      expect(listStoredWords(deleting)).toMatchObject([{ meaningZh: '樱' }]);
      expect(listCards(deleting)).toMatchObject([{ stage: 4 }]);
    },
  );
});
