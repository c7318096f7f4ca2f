import type { Card, SyncPull } from '../../src/api/generated/types.gen';
import type { Grade } from '../../src/domain/scheduler';
import type { StudyWord } from '../../src/domain/studyWord';
import { startSession } from '../../src/store/account/accountThunks';
import { createAppRuntime } from '../../src/store/createAppRuntime';
import { selectCards } from '../../src/store/records/recordSelectors';
import { recordAnswer, type RecordedAnswer } from '../../src/store/study/studyThunks';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createInMemoryServer } from '../server/createInMemoryServer';
import { createDevice, type Device, type DeviceSetup } from './device';

export const EMAIL = 'learner@kotoha.test';

export function signInDevice({ services, store }: Device, email = EMAIL): Promise<void> {
  return store.dispatch(startSession(services.inMemoryServer.createSession(email)));
}

export async function createSignedInDevice(setup: DeviceSetup = {}): Promise<Device> {
  const device = await createDevice(setup);
  await signInDevice(device);
  return device;
}

/** Runs one sync on each device, in order. */
export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const { store } of devices) {
    await store.dispatch(synchronizeRecords());
  }
}

/** Two devices of one account that both have `setup`. Each has its own clock, as has the server. */
export async function createSyncedDevices(setup: DeviceSetup = {}): Promise<[Device, Device]> {
  const services = { inMemoryServer: createInMemoryServer(), ...setup.services };
  const first = await createSignedInDevice({ ...setup, services });
  const second = await createSignedInDevice({ services });
  await syncDevices(first, second);
  services.inMemoryServer.requests.length = 0;
  return [first, second];
}

/** Returns a new runtime on the device's storage. */
export async function restartDevice({ services }: Device): Promise<Device> {
  return { ...(await createAppRuntime(services)), services };
}

/** Stores one answer with a log of its own. */
export function answerWord({ store }: Device, word: StudyWord, grade: Grade): RecordedAnswer {
  return store.dispatch(
    recordAnswer({ word, grade, kind: 'study', logId: null, durationMs: 1000 }),
  );
}

/** The sync requests that reached the server from any device, as `push` or `pull`. */
export function listSyncRequests({ services }: Device): string[] {
  return services.inMemoryServer.requests
    .filter(({ path }) => path.startsWith('/sync/'))
    .map(({ path }) => path.replace('/sync/', ''));
}

export function listCards({ store }: Device): Card[] {
  return selectCards(store.getState());
}

export function getServerRecords({ services }: Pick<Device, 'services'>, email = EMAIL): SyncPull {
  return services.inMemoryServer.getRecords(email);
}
