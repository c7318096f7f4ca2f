import { buildCard, buildWords } from '../../dev/testing/builders';
import {
  createDevice,
  getSampleWord,
  readStoredState,
  startFakeTime,
} from '../../dev/testing/device';
import {
  answerWord,
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  getServerRecords,
  listCards,
  listSyncRequests,
  restartDevice,
  signInDevice,
  syncDevices,
} from '../../dev/testing/syncSteps';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { selectOwner, selectSignOutReason, selectUser } from '../store/account/accountSlice';
import { deleteAccount, signOut } from '../store/account/accountThunks';
import { startCrashReportIdentity } from '../store/account/startCrashReportIdentity';
import { entitlementReceived, selectEntitlement } from '../store/premium/premiumSlice';
import { saveRecords } from '../store/records/recordThunks';
import { selectDailyNewGoal } from '../store/settings/settingsSlice';
import { saveSettings } from '../store/settings/settingsThunks';
import { selectPendingCount } from './syncSelectors';

const OTHER_EMAIL = 'other@kotoha.test';
const cat = getSampleWord('猫');
const dog = getSampleWord('犬');

beforeEach(startFakeTime);

describe('protocol 10: the first sign-in on a device', () => {
  test('pulls before it pushes', async () => {
    const device = await createSignedInDevice({ cards: [buildCard(cat)] });

    await syncDevices(device);

    expect(listSyncRequests(device)).toEqual(['pull', 'push', 'pull']);
  });

  test('merges the local records into the account', async () => {
    const device = await createSignedInDevice({ cards: [buildCard(cat)] });
    device.services.inMemoryServer.pushRecords(EMAIL, { cards: [buildCard(dog)] });

    await syncDevices(device);

    expect(listCards(device)).toHaveLength(2);
    expect(getServerRecords(device).cards).toHaveLength(2);
  });

  test("takes the account's settings even when the local ones are later", async () => {
    const device = await createSignedInDevice({ settings: { dailyNewGoal: 10 } });
    const settings = { ...DEFAULT_SETTINGS, dailyNewGoal: 50 };
    device.services.inMemoryServer.pushRecords(EMAIL, { settings });

    await syncDevices(device);

    expect(selectDailyNewGoal(device.store.getState())).toBe(50);
  });

  test('uploads the local settings to an account that has none', async () => {
    const device = await createSignedInDevice({ settings: { dailyNewGoal: 10 } });

    await syncDevices(device);

    expect(getServerRecords(device).settings?.dailyNewGoal).toBe(10);
  });

  test('only pulls when the device has no changes', async () => {
    const device = await createSignedInDevice();

    await syncDevices(device);

    expect(listSyncRequests(device)).toEqual(['pull']);
  });
});

test('600 pending changes survive a rejected session and upload at the next sign-in', async () => {
  const [device] = await createSyncedDevices();
  device.store.dispatch(saveRecords({ cards: buildWords(600).map((word) => buildCard(word)) }));
  device.services.inMemoryServer.setFaults({ errorStatus: 401 });

  await expect(syncDevices(device)).rejects.toThrow('session');
  expect(selectUser(device.store.getState())).toBeNull();
  expect(selectPendingCount(await readStoredState(device.services))).toBe(600);

  device.services.inMemoryServer.setFaults({});
  await signInDevice(device);
  await syncDevices(device);
  expect(getServerRecords(device).cards).toHaveLength(600);
});

describe('protocol 12', () => {
  test('sign-out clears the cursor, the entitlement and the tokens', async () => {
    const [{ store, services }] = await createSyncedDevices({ cards: [buildCard(cat)] });
    store.dispatch(
      entitlementReceived({ premium: true, productId: null, expiresAt: null, source: 'store' }),
    );

    store.dispatch(signOut());

    const state = await readStoredState(services);
    expect(state.sync.cursor).toBeNull();
    expect(selectEntitlement(state)).toBeNull();
    expect(services.tokenStorage.tokens).toBeNull();
  });

  test('changes made while signed out upload at the next sign-in of the same account', async () => {
    const [device] = await createSyncedDevices({ settings: { dailyNewGoal: 10 } });
    device.store.dispatch(signOut());
    answerWord(device, cat, 'know');
    device.store.dispatch(saveSettings({ dailyNewGoal: 30 }));

    await signInDevice(device);
    await syncDevices(device);

    expect(getServerRecords(device)).toMatchObject({
      cards: [{ stage: 1 }],
      settings: { dailyNewGoal: 30 },
    });
  });

  test('the full pull after a sign-in keeps a later rejected record', async () => {
    const [device] = await createSyncedDevices({ cards: [buildCard(cat)] });
    device.store.dispatch(saveRecords({ cards: [buildCard(cat, { stage: 9 })] }));
    device.store.dispatch(signOut());

    await signInDevice(device);
    await syncDevices(device);

    expect(listCards(device)).toMatchObject([{ stage: 9, syncStatus: 'rejected' }]);
  });

  test('a different account starts with an empty store', async () => {
    const device = await createSignedInDevice({ cards: [buildCard(cat)] });
    device.store.dispatch(signOut());

    await signInDevice(device, OTHER_EMAIL);
    await syncDevices(device);

    expect(listCards(await restartDevice(device))).toEqual([]);
    expect(getServerRecords(device, OTHER_EMAIL).cards).toEqual([]);
  });

  test('an account switch erases nothing when the tokens cannot be saved', async () => {
    const device = await createSignedInDevice({ cards: [buildCard(cat)] });
    jest.spyOn(device.services.tokenStorage, 'saveTokens').mockRejectedValue(new Error('locked'));

    await expect(signInDevice(device, OTHER_EMAIL)).rejects.toThrow('locked');

    expect(listCards(device)).toHaveLength(1);
  });

  test('a pull that is answered after an account switch is discarded', async () => {
    const [device] = await createSyncedDevices();
    device.services.inMemoryServer.pushRecords(EMAIL, { cards: [buildCard(cat)] });
    device.services.inMemoryServer.setFaults({ latencyMs: 1000 });
    const syncResult = Promise.allSettled([syncDevices(device)]);
    await jest.advanceTimersByTimeAsync(500);

    await signInDevice(device, OTHER_EMAIL);
    await jest.advanceTimersByTimeAsync(500);

    expect(await syncResult).toMatchObject([{ status: 'rejected' }]);
    expect(listCards(device)).toEqual([]);
  });
});

describe('protocol 12: after the response to DELETE /account is lost', () => {
  async function createDeviceAfterLostResponse() {
    const [device] = await createSyncedDevices({ cards: [buildCard(cat)] });
    device.services.inMemoryServer.setFaults({ dropsResponses: true });
    await expect(device.store.dispatch(deleteAccount())).rejects.toThrow('Network Error');
    device.services.inMemoryServer.setFaults({});
    return device;
  }

  test('nothing is erased yet', async () => {
    expect(listCards(await createDeviceAfterLostResponse())).toHaveLength(1);
  });

  test('a retry that gets user_not_found counts as success', async () => {
    const device = await createDeviceAfterLostResponse();

    await device.store.dispatch(deleteAccount());

    expect(listCards(device)).toEqual([]);
  });

  test('a retry whose refresh gets user_not_found counts as success', async () => {
    const device = await createDeviceAfterLostResponse();
    device.services.inMemoryServer.expireTokens('access');

    await device.store.dispatch(deleteAccount());

    expect(listCards(device)).toEqual([]);
  });

  test('the first sync after a restart completes the deletion', async () => {
    const device = await restartDevice(await createDeviceAfterLostResponse());

    await expect(syncDevices(device)).rejects.toThrow('session');

    expect(selectOwner(device.store.getState())).toBeNull();
    expect(listCards(device)).toEqual([]);
  });
});

test('a deletion on another device signs this one out and keeps its records', async () => {
  const [first, second] = await createSyncedDevices({ cards: [buildCard(cat)] });

  await first.store.dispatch(deleteAccount());
  await expect(syncDevices(second)).rejects.toThrow('session');

  expect(selectSignOutReason(second.store.getState())).toBe('accountDeleted');
  expect(listCards(second)).toHaveLength(1);
});

test('crash reports have the user id only while signed in', async () => {
  const device = await createDevice();
  const { crashReporter, inMemoryServer } = device.services;
  startCrashReportIdentity(device);

  await signInDevice(device);
  expect(crashReporter.userId).toBe(inMemoryServer.createSession(EMAIL).user.id);

  device.store.dispatch(signOut());
  expect(crashReporter.userId).toBeNull();
});
