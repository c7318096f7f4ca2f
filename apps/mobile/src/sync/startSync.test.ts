import { buildBook, buildCard, buildWord } from '../../dev/testing/builders';
import { createDevice, getSampleWord, startFakeTime } from '../../dev/testing/device';
import {
  answerWord,
  createSyncedDevices,
  EMAIL,
  getServerRecords,
  listSyncRequests,
  signInDevice,
} from '../../dev/testing/syncSteps';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { selectBookContent } from '../store/content/contentSlice';
import { syncRequested } from '../store/sync/syncActivitySlice';
import { calculateRetryDelayMs } from './backoff';
import { startSync } from './startSync';

const cat = getSampleWord('猫');

/** A device after the sync of its launch. Its retry delays have no jitter. */
async function launchDevice() {
  const [device] = await createSyncedDevices({ services: { getRandom: () => 0 } });
  const stopSync = startSync(device);
  await jest.advanceTimersByTimeAsync(0);
  device.services.inMemoryServer.requests.length = 0;
  return { ...device, stopSync };
}

beforeEach(startFakeTime);

test('nothing syncs until the sign-in', async () => {
  const device = await createDevice();
  startSync(device);
  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listSyncRequests(device)).toEqual([]);

  await signInDevice(device);
  await jest.advanceTimersByTimeAsync(0);
  expect(listSyncRequests(device)).toEqual(['pull', 'push', 'pull']);
});

test('protocol 9: one sync starts 2 seconds after the last change', async () => {
  const device = await launchDevice();
  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(1999);
  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(1999);
  expect(listSyncRequests(device)).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(listSyncRequests(device)).toEqual(['push', 'pull']);
});

test('storing the result of a sync starts no further sync', async () => {
  const device = await launchDevice();

  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listSyncRequests(device)).toEqual(['push', 'pull']);
});

test('leaving the app pushes the pending changes at once', async () => {
  const device = await launchDevice();
  answerWord(device, cat, 'know');

  device.services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerRecords(device).cards).toHaveLength(1);
});

test('protocol 9: a sync starts on foreground', async () => {
  const device = await launchDevice();

  device.services.lifecycle.setForeground(false);
  device.services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSyncRequests(device)).toEqual(['pull']);
});

test('protocol 9: a sync starts on reconnect, without waiting for the retry delay', async () => {
  const device = await launchDevice();
  device.services.network.setOnline(false);
  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSyncRequests(device)).toEqual(['push', 'pull']);
});

test('protocol 6: requests during a sync run as one sync after it', async () => {
  const device = await launchDevice();
  device.services.inMemoryServer.setFaults({ latencyMs: 1000 });

  [1, 2, 3].forEach(() => device.store.dispatch(syncRequested()));
  await jest.advanceTimersByTimeAsync(1000);
  expect(listSyncRequests(device)).toEqual(['pull']);

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listSyncRequests(device)).toEqual(['pull', 'pull']);
});

test.each([
  [1999, 1],
  [2000, 2],
  [6000, 3],
  [13_999, 3],
  [14_000, 4],
])('protocol 9: %i ms after a failure there are %i attempts', async (elapsedMs, expectedCount) => {
  const device = await launchDevice();
  device.services.inMemoryServer.setFaults({ dropsResponses: true });

  device.store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(listSyncRequests(device)).toHaveLength(expectedCount);
});

test('an answer does not shorten the retry delay', async () => {
  const device = await launchDevice();
  device.services.inMemoryServer.setFaults({ dropsResponses: true });
  device.store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(6000);

  answerWord(device, cat, 'know');
  await jest.advanceTimersByTimeAsync(7999);

  expect(listSyncRequests(device)).toEqual(['pull', 'pull', 'pull']);
});

test.each([
  [3, 0, 8000],
  [3, 0.5, 6000],
  [2000, 0, 300_000],
])('protocol 9: failure %i with random %d waits %i ms', (failureCount, random, expectedMs) => {
  expect(calculateRetryDelayMs(failureCount, random)).toBe(expectedMs);
});

test('an invalid response is reported once, however often it is retried', async () => {
  const { api, services, store } = await launchDevice();
  api.interceptors.response.use((response) => ({ ...response, data: {} }));

  store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(services.crashReporter.errors).toHaveLength(1);
});

test('a stopped task does not retry the sync that was in flight', async () => {
  const device = await launchDevice();
  device.services.inMemoryServer.setFaults({ latencyMs: 1000, dropsResponses: true });
  device.store.dispatch(syncRequested());

  device.stopSync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listSyncRequests(device)).toEqual(['pull']);
});

describe('a pulled card of a book that the cached catalog lacks', () => {
  const word = buildWord({ bookId: 'new-book' });

  test('downloads that book', async () => {
    const { services, store } = await launchDevice();
    services.inMemoryServer.publishBook(buildBook([word]));
    services.inMemoryServer.pushRecords(EMAIL, { cards: [buildCard(word)] });

    store.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(0);

    expect(selectBookContent(store.getState(), 'new-book')?.words).toHaveLength(1);
  });

  test('refreshes the catalog only once when the book is unpublished', async () => {
    const { services, store } = await launchDevice();
    services.inMemoryServer.pushRecords(EMAIL, { cards: [buildCard(word)] });

    store.dispatch(syncRequested());
    store.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(0);

    const paths = services.inMemoryServer.requests.map(({ path }) => path);
    expect(paths).toEqual(['/sync/pull', '/books', '/sync/pull']);
  });
});
