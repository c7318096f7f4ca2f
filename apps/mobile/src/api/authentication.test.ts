import { createDevice, type Device, startFakeTime } from '../../dev/testing/device';
import { createSignedInDevice, signInDevice } from '../../dev/testing/syncSteps';
import { selectSignOutReason, selectUser } from '../store/account/accountSlice';
import { signOut } from '../store/account/accountThunks';
import { toRequestFailure } from './errors';

beforeEach(startFakeTime);

/** Resolves to `ok` or to the failure code. */
function requestEntitlement({ api }: Device) {
  return api.get('/entitlement').then(
    () => 'ok',
    (error) => toRequestFailure(error).code,
  );
}

function countRefreshes({ services }: Device) {
  return services.inMemoryServer.requests.filter(({ path }) => path === '/auth/refresh').length;
}

function isSignedIn({ store }: Device) {
  return selectUser(store.getState()) !== null;
}

async function createDeviceWithExpiredToken() {
  const device = await createSignedInDevice();
  device.services.inMemoryServer.expireTokens('access');
  return device;
}

test('a signed-out request carries no token, even if one is stored', async () => {
  const device = await createDevice();
  device.services.tokenStorage.tokens = device.services.inMemoryServer.createSession('a@b.test');

  expect(await requestEntitlement(device)).toBe('not_authenticated');
});

test('protocol 11: concurrent 401 responses share one refresh', async () => {
  const device = await createDeviceWithExpiredToken();

  const results = await Promise.all([1, 2, 3].map(() => requestEntitlement(device)));

  expect(results).toEqual(['ok', 'ok', 'ok']);
  expect(countRefreshes(device)).toBe(1);
});

test('protocol 11: a 401 that arrives after the refresh reuses the new token', async () => {
  const device = await createDeviceWithExpiredToken();
  device.services.inMemoryServer.setFaults({ latencyMs: 1000, pathPattern: /entitlement/ });

  const slowResult = requestEntitlement(device);
  await device.api.get('/sync/pull');
  await jest.advanceTimersByTimeAsync(2000);

  expect(await slowResult).toBe('ok');
  expect(countRefreshes(device)).toBe(1);
});

test('the refreshed tokens are saved to the keychain', async () => {
  const device = await createDeviceWithExpiredToken();
  const { inMemoryServer, tokenStorage } = device.services;

  await requestEntitlement(device);

  expect(tokenStorage.tokens?.accessToken).toBe(inMemoryServer.requests.at(-1)?.accessToken);
});

describe('protocol 11: a rejected refresh', () => {
  async function createDeviceAfterRejectedRefresh() {
    const device = await createDeviceWithExpiredToken();
    device.services.inMemoryServer.expireTokens('refresh');
    await requestEntitlement(device);
    return device;
  }

  test('signs out', async () => {
    const { store } = await createDeviceAfterRejectedRefresh();

    expect(selectSignOutReason(store.getState())).toBe('sessionExpired');
  });

  test('clears the keychain', async () => {
    const { services } = await createDeviceAfterRejectedRefresh();

    expect(services.tokenStorage.tokens).toBeNull();
  });
});

test('protocol 11: a second 401 after a successful refresh signs out', async () => {
  const device = await createSignedInDevice();
  device.services.inMemoryServer.setFaults({ errorStatus: 401, pathPattern: /entitlement/ });

  await requestEntitlement(device);

  expect(isSignedIn(device)).toBe(false);
  expect(countRefreshes(device)).toBe(1);
});

test.each([
  ['timeout', { latencyMs: 10_000 }],
  ['server_error', { errorStatus: 500 as const }],
  ['offline', { dropsResponses: true }],
])('protocol 11: a refresh that fails with %s keeps the session', async (expectedCode, faults) => {
  const device = await createDeviceWithExpiredToken();
  device.services.inMemoryServer.setFaults({ ...faults, pathPattern: /refresh/ });

  const result = requestEntitlement(device);
  await jest.advanceTimersByTimeAsync(10_000);
  device.services.inMemoryServer.setFaults({});

  expect(await result).toBe(expectedCode);
  expect(await requestEntitlement(device)).toBe('ok');
});

test('a stored user without tokens is signed out', async () => {
  const device = await createSignedInDevice();
  device.services.tokenStorage.tokens = null;

  await requestEntitlement(device);

  expect(selectSignOutReason(device.store.getState())).toBe('sessionExpired');
});

test('a locked keychain fails one request and keeps the session', async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.services.tokenStorage, 'loadTokens').mockRejectedValueOnce(new Error('locked'));

  expect(await requestEntitlement(device)).toBe('unexpected');
  expect(await requestEntitlement(device)).toBe('ok');
});

test('protocol 12: a response after sign-out and a new sign-in is discarded', async () => {
  const device = await createSignedInDevice();
  device.services.inMemoryServer.setFaults({ latencyMs: 1000 });
  const result = requestEntitlement(device);
  await jest.advanceTimersByTimeAsync(500);

  device.store.dispatch(signOut());
  await signInDevice(device);
  await jest.advanceTimersByTimeAsync(500);

  expect(await result).toBe('session_ended');
});

test('a rejected refresh of an earlier session does not sign out the current one', async () => {
  const device = await createDeviceWithExpiredToken();
  device.services.inMemoryServer.expireTokens('refresh');
  device.services.inMemoryServer.setFaults({ latencyMs: 1000, pathPattern: /refresh/ });
  requestEntitlement(device);
  await jest.advanceTimersByTimeAsync(500);

  await signInDevice(device);
  await jest.advanceTimersByTimeAsync(500);

  expect(isSignedIn(device)).toBe(true);
});

test('a refresh that finishes after sign-out saves no tokens', async () => {
  const device = await createDeviceWithExpiredToken();
  device.services.inMemoryServer.setFaults({ latencyMs: 1000, pathPattern: /refresh/ });
  requestEntitlement(device);
  await jest.advanceTimersByTimeAsync(500);

  device.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(500);

  expect(device.services.tokenStorage.tokens).toBeNull();
});
