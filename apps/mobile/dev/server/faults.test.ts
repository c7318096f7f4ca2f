import { createApiClient } from '../../src/api/client';
import { createFakeServices } from '../fakes/createFakeServices';

function createDevice() {
  const services = createFakeServices();
  return { ...services, api: createApiClient(services.server) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an offline device gets a network error', async () => {
  const { api, network } = createDevice();
  network.setOnline(false);

  await expect(api.get('/books')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('going offline closes an open socket with code 1006', async () => {
  const { network, server } = createDevice();
  const onClose = jest.fn();
  server.openSocket('/ws/updates', { onOpen() {}, onMessage() {}, onClose });

  network.setOnline(false);
  await jest.runAllTimersAsync();

  expect(onClose.mock.calls).toEqual([[1006]]);
});

test('a latency over the client timeout fails the request with a timeout error', async () => {
  const { api, inMemoryServer } = createDevice();
  inMemoryServer.setFaults({ latencyMs: 60_000 });

  const failure = api.get('/books').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ code: 'ETIMEDOUT' });
});

test.each([401, 403, 500] as const)('errorStatus %d replaces the response', async (errorStatus) => {
  const { api, inMemoryServer } = createDevice();
  inMemoryServer.setFaults({ errorStatus });

  await expect(api.get('/books')).rejects.toMatchObject({ response: { status: errorStatus } });
});

test('a path outside pathPattern is not affected', async () => {
  const { api, inMemoryServer } = createDevice();
  inMemoryServer.setFaults({ errorStatus: 500, pathPattern: /^\/sync/ });

  expect((await api.get('/books')).status).toBe(200);
});

test('a request whose response is dropped still takes effect', async () => {
  const { api, inMemoryServer } = createDevice();
  inMemoryServer.setFaults({ dropsResponses: true });

  const request = api.post('/auth/code', { email: 'learner@kotoha.test' });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(inMemoryServer.getLoginCode('learner@kotoha.test')).toMatch(/^\d{6}$/);
});
