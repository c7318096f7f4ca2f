import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { buildCard, buildStudyLog, buildWord, buildWords } from '../../../dev/testing/builders';
import { createDevice, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { createAppRuntime } from '../createAppRuntime';
import { selectCards } from '../records/recordSelectors';
import { saveRecords } from '../records/recordThunks';
import { learnerDataCleared } from '../rootReducer';
import { saveSettings } from '../settings/settingsThunks';
import { selectCard } from '../study/studySelectors';
import { recordAnswer } from '../study/studyThunks';

const word = buildWord();
const answer = { word, grade: 'know', kind: 'study', logId: null, durationMs: 1000 } as const;

beforeEach(startFakeTime);
beforeEach(() => {
  // redux-persist logs each failed write and migration.
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

test('an answer is in storage when dispatch returns', async () => {
  const { services, store } = await createDevice();

  store.dispatch(recordAnswer(answer));

  expect([...services.progressStorage.items.values()].join()).toContain('"test-book:ねこ"');
});

test('the pending flag is stored with its record', async () => {
  const { services } = await createDevice({ cards: [buildCard(word)] });

  expect(selectCards(await readStoredState(services))).toMatchObject([{ syncStatus: 'pending' }]);
});

test('one answer writes under 100 KB with 20,000 cards and three years of logs', async () => {
  const { services, store } = await createDevice({
    cards: buildWords(20_000).map((bookWord) => buildCard(bookWord)),
    studyLogs: Array.from({ length: 5500 }, () => buildStudyLog()),
  });
  const setItem = jest.spyOn(services.progressStorage, 'setItem');

  store.dispatch(recordAnswer(answer));

  expect(setItem).toHaveBeenCalledTimes(2);
  expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(100_000);
});

test('a launch rewrites no record', async () => {
  const { services } = await createDevice({ cards: [buildCard(word)] });
  const setItem = jest.spyOn(services.progressStorage, 'setItem');

  await createAppRuntime(services);

  expect(setItem.mock.calls.filter(([key]) => key.includes('/'))).toEqual([]);
});

test('a card stored by format version 1 is found in its shard', async () => {
  const progressStorage = createFakeStorage();
  progressStorage.setItem('_persist', '{"version":1}');
  progressStorage.setItem('cards/443', '[{"wordId":"jlpt-n5:0a1b2c3d4e5f","stage":4}]');

  const state = await readStoredState(createFakeServices({ progressStorage }));

  expect(selectCard(state, 'jlpt-n5:0a1b2c3d4e5f')?.stage).toBe(4);
});

test.each([
  ['invalid JSON in a shard', 'cards/0', '[{"wordId":'],
  ['a shard that is not an array', 'cards/0', '{}'],
  ['invalid JSON in a slice', 'settings', '{'],
  ['a newer format version', '_persist', '{"version":99}'],
])('%s fails the launch and overwrites nothing', async (_description, key, value) => {
  const { services } = await createDevice({ cards: [buildCard(word)] });
  services.progressStorage.setItem(key, value);
  const expectedItems = new Map(services.progressStorage.items);

  await expect(createAppRuntime(services)).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.progressStorage.items).toEqual(expectedItems);
});

test('a failed write is repeated with the next change', async () => {
  const { services, store } = await createDevice();
  services.progressStorage.writeError = new Error('disk full');
  store.dispatch(saveRecords({ cards: [buildCard(word)] }));
  services.progressStorage.writeError = null;

  store.dispatch(saveSettings({ dailyNewGoal: 10 }));

  expect(selectCards(await readStoredState(services))).toHaveLength(1);
});

test('clearing the learner erases records and settings from storage', async () => {
  const settings = { activeBookId: 'test-book' };
  const { services, store } = await createDevice({ cards: [buildCard(word)], settings });

  store.dispatch(learnerDataCleared());

  expect([...services.progressStorage.items.values()].join()).not.toContain('test-book');
});
