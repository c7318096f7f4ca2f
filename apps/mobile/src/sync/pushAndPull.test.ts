import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { buildCard, buildCustomWord, buildWords } from '../../dev/testing/builders';
import { getSampleWord, readStoredState, startFakeTime } from '../../dev/testing/device';
import { buildPaper } from '../../dev/testing/paperBuilders';
import {
  answerWord,
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  getServerRecords,
  listCards,
  listSyncRequests,
  restartDevice,
  syncDevices,
} from '../../dev/testing/syncSteps';
import { startSection } from '../store/papers/paperThunks';
import { saveRecords } from '../store/records/recordThunks';
import { saveSettings } from '../store/settings/settingsThunks';
import { selectPendingCount, selectRejectedChanges } from './syncSelectors';
import { requestManualSync } from './syncThunks';

const cat = getSampleWord('猫');

function buildCards(cardCount: number) {
  return buildWords(cardCount).map((word) => buildCard(word));
}

beforeEach(startFakeTime);

test('protocol 1: the first pull has no cursor, and the next sends the issued one', async () => {
  const device = await createSignedInDevice();
  const { requests, pushRecords } = device.services.inMemoryServer;
  pushRecords(EMAIL, { cards: buildCards(3) });

  await syncDevices(device, device);

  expect(requests.slice(-2).map(({ query }) => query)).toEqual([{}, { since: '3' }]);
});

test('protocol 1: a pull follows hasMore to the last page', async () => {
  const inMemoryServer = createInMemoryServer({ pullPageSize: 2 });
  inMemoryServer.pushRecords(EMAIL, { cards: buildCards(5) });
  const device = await createSignedInDevice({ services: { inMemoryServer } });

  await syncDevices(device);

  expect(listSyncRequests(device)).toEqual(['pull', 'pull', 'pull']);
  expect(listCards(device)).toHaveLength(5);
});

test.each([
  [999, ['push', 'pull']],
  [1000, ['push', 'push', 'pull']],
])('protocol 2: the settings and %i cards take the requests %j', async (cardCount, expected) => {
  const [device] = await createSyncedDevices();
  device.store.dispatch(saveRecords({ cards: buildCards(cardCount) }));
  device.store.dispatch(saveSettings({ dailyNewGoal: 30 }));

  await syncDevices(device);

  expect(listSyncRequests(device)).toEqual(expected);
  expect(getServerRecords(device).cards).toHaveLength(cardCount);
});

test('protocol 2: repeating a push whose response was lost changes nothing', async () => {
  const [device] = await createSyncedDevices();
  answerWord(device, cat, 'know');
  device.services.inMemoryServer.setFaults({ dropsResponses: true });
  await expect(syncDevices(device)).rejects.toThrow('Network Error');

  device.services.inMemoryServer.setFaults({});
  await syncDevices(device);

  expect(listSyncRequests(device)).toEqual(['push', 'push', 'pull']);
  expect(getServerRecords(device).cursor).toBe(2);
});

test('a push does not contain the local sync status', async () => {
  const [device] = await createSyncedDevices();
  const { card } = answerWord(device, cat, 'know');

  await syncDevices(device);

  expect(device.services.inMemoryServer.requests[0]?.body).toHaveProperty('cards', [card]);
});

test('a paper draft is not pending', async () => {
  const { store } = await createSignedInDevice();

  store.dispatch(startSection(buildPaper()));

  expect(selectPendingCount(store.getState())).toBe(0);
});

describe('protocol 4: an invalid record', () => {
  const word = buildCustomWord({ kana: 'sakura' });
  const setup = { customWords: [word], cards: [buildCard(cat)] };

  test('does not block the others', async () => {
    const [, second] = await createSyncedDevices(setup);

    expect(listCards(second)).toHaveLength(1);
  });

  test('stays on the device as rejected', async () => {
    const [{ services }] = await createSyncedDevices(setup);

    const { records } = selectRejectedChanges(await readStoredState(services));
    expect(records.customWords).toMatchObject([{ kana: 'sakura' }]);
  });

  test('is not retried automatically', async () => {
    const [device] = await createSyncedDevices(setup);

    await syncDevices(device);

    expect(listSyncRequests(device)).toEqual(['pull']);
  });

  test('is retried by a manual sync', async () => {
    const [{ store }] = await createSyncedDevices(setup);

    store.dispatch(requestManualSync());

    expect(selectPendingCount(store.getState())).toBe(1);
  });

  test('is uploaded once an edit makes it valid', async () => {
    const [device] = await createSyncedDevices(setup);

    device.store.dispatch(saveRecords({ customWords: [{ ...word, kana: 'さくら' }] }));
    await syncDevices(device);

    expect(getServerRecords(device).customWords).toMatchObject([{ kana: 'さくら' }]);
  });
});

describe.each(['push', 'pull'])('protocol 6: while the %s is in flight', (routeName) => {
  async function startSlowSync() {
    const [device] = await createSyncedDevices();
    answerWord(device, cat, 'know');
    device.store.dispatch(saveSettings({ dailyNewGoal: 30 }));
    const pathPattern = new RegExp(routeName);
    device.services.inMemoryServer.setFaults({ latencyMs: 1000, pathPattern });
    syncDevices(device);
    await jest.advanceTimersByTimeAsync(500);
    return device;
  }

  test('a new answer is kept and stays pending', async () => {
    const device = await startSlowSync();

    answerWord(device, cat, 'know');
    await jest.advanceTimersByTimeAsync(500);

    expect(listSyncRequests(device)).toEqual(['push', 'pull']);
    expect(listCards(device)).toMatchObject([{ stage: 2, syncStatus: 'pending' }]);
  });

  test('a new setting is kept and stays pending', async () => {
    const { store } = await startSlowSync();

    store.dispatch(saveSettings({ dailyNewGoal: 40 }));
    await jest.advanceTimersByTimeAsync(500);

    expect(store.getState().settings).toMatchObject({ dailyNewGoal: 40, syncStatus: 'pending' });
  });
});

test('protocol 7: a pending answer is uploaded after a restart', async () => {
  const [device] = await createSyncedDevices();
  answerWord(device, cat, 'know');

  await syncDevices(await restartDevice(device));

  expect(getServerRecords(device).cards).toMatchObject([{ stage: 1 }]);
});

test('protocol 7: the cursor is not stored when a pulled record cannot be written', async () => {
  const [device] = await createSyncedDevices();
  const { inMemoryServer, progressStorage } = device.services;
  inMemoryServer.pushRecords(EMAIL, { cards: buildCards(3) });
  jest.spyOn(progressStorage, 'setItem').mockImplementation((key, value) => {
    if (key.startsWith('cards/')) {
      throw new Error('No space left on device');
    }
    progressStorage.items.set(key, value);
  });
  // redux-persist logs each failed write in development.
  jest.spyOn(console, 'error').mockImplementation();

  await syncDevices(device);

  expect((await readStoredState(device.services)).sync.cursor).toBe(0);
});
