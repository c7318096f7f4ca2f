import { type Device, getSampleWord, startFakeTime } from '../../dev/testing/device';
import {
  answerWord,
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  listCards,
  listSyncRequests,
} from '../../dev/testing/syncSteps';
import { HOUR_MS } from '../domain/time';
import type { SocketHandlers } from '../services/server';
import { selectSignOutReason } from '../store/account/accountSlice';
import { deleteAccount, signOut } from '../store/account/accountThunks';
import { createRecordId } from '../store/records/recordThunks';
import {
  leaderboardVisibilityChanged,
  selectEntitlementRevision,
  selectLeaderboardRevision,
} from '../store/sync/liveUpdatesSlice';
import { startLiveUpdates } from './startLiveUpdates';
import { startSync } from './startSync';

const cat = getSampleWord('猫');

/** Both revisions of each device are 1, from its first connection. */
async function launchDevices() {
  const devices = await createSyncedDevices();
  devices.forEach(startSync);
  devices.forEach(startLiveUpdates);
  await jest.advanceTimersByTimeAsync(0);
  devices[0].services.inMemoryServer.requests.length = 0;
  return devices;
}

async function pushOtherUserScore({ services }: Device) {
  const at = '2027-01-08T01:00:00.000Z';
  const challengeScores = [{ id: createRecordId(), score: 30, at, updatedAt: at }];
  services.inMemoryServer.grantPremium('other@kotoha.test');
  services.inMemoryServer.pushRecords('other@kotoha.test', { challengeScores });
  await jest.advanceTimersByTimeAsync(0);
}

async function grantPremium({ services }: Device) {
  services.inMemoryServer.grantPremium(EMAIL);
  await jest.advanceTimersByTimeAsync(0);
}

async function restartServer({ services }: Device) {
  services.inMemoryServer.setOnline(false);
  services.inMemoryServer.setOnline(true);
  await jest.advanceTimersByTimeAsync(2000);
}

beforeEach(startFakeTime);

test('protocol 9: a push makes the other device pull, and only that one', async () => {
  const [first, second] = await launchDevices();

  answerWord(first, cat, 'know');
  await jest.advanceTimersByTimeAsync(2000);

  expect(listCards(second)).toMatchObject([{ stage: 1 }]);
  expect(listSyncRequests(first)).toEqual(['push', 'pull', 'pull']);
});

test('an entitlement notification raises the entitlement revision', async () => {
  const [device] = await launchDevices();

  await grantPremium(device);

  expect(selectEntitlementRevision(device.store.getState())).toBe(2);
});

test.each([
  [[], 1],
  [[true], 2],
  [[true, false], 1],
])('after leaderboard visibility %j a new score gives revision %i', async (changes, expected) => {
  const [device] = await launchDevices();
  changes.forEach((isOpen) => device.store.dispatch(leaderboardVisibilityChanged(isOpen)));

  await pushOtherUserScore(device);

  expect(selectLeaderboardRevision(device.store.getState())).toBe(expected);
});

test('a reconnect pulls and raises both revisions', async () => {
  const [device] = await launchDevices();

  await restartServer(device);

  expect(listSyncRequests(device)).toEqual(['pull', 'pull']);
  expect(device.store.getState().liveUpdates).toMatchObject({
    entitlementRevision: 2,
    leaderboardRevision: 2,
  });
});

test('a reconnect renews the leaderboard subscription', async () => {
  const [device] = await launchDevices();
  device.store.dispatch(leaderboardVisibilityChanged(true));
  await restartServer(device);

  await pushOtherUserScore(device);

  expect(selectLeaderboardRevision(device.store.getState())).toBe(3);
});

test('a socket that is closed for an expired token reconnects with a refreshed one', async () => {
  const [device] = await launchDevices();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await grantPremium(device);
  await jest.advanceTimersByTimeAsync(2000);

  expect(selectEntitlementRevision(device.store.getState())).toBe(2);
});

test('a deletion signs out the other device at once', async () => {
  const [first, second] = await launchDevices();

  await first.store.dispatch(deleteAccount());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectSignOutReason(second.store.getState())).toBe('accountDeleted');
});

test.each([
  ['in the background', ({ services }: Device) => services.lifecycle.setForeground(false)],
  ['after sign-out', ({ store }: Device) => store.dispatch(signOut())],
])('the socket is closed %s', async (_condition, applyCondition) => {
  const [device] = await launchDevices();

  applyCondition(device);
  await jest.advanceTimersByTimeAsync(10_000);
  await grantPremium(device);

  expect(selectEntitlementRevision(device.store.getState())).toBe(1);
});

test('a locked keychain delays the connection until the next attempt', async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.services.tokenStorage, 'loadTokens').mockRejectedValueOnce(new Error('locked'));

  startLiveUpdates(device);
  await jest.advanceTimersByTimeAsync(2000);

  expect(selectEntitlementRevision(device.store.getState())).toBe(1);
});

test.each(['{"type":"addedLater"}', 'not JSON'])('the message %s is ignored', async (message) => {
  const device = await createSignedInDevice();
  const openSocket = jest.fn((_path: string, _handlers: SocketHandlers) => ({
    send: jest.fn(),
    close: jest.fn(),
  }));
  device.services.server.openSocket = openSocket;
  startLiveUpdates(device);
  const previousState = device.store.getState();

  openSocket.mock.lastCall?.[1].onMessage(message);

  expect(openSocket).toHaveBeenCalledTimes(1);
  expect(device.store.getState()).toBe(previousState);
});
