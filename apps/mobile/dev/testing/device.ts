import type { UserSettings, Word } from '../../src/api/generated/types.gen';
import type { RecordBatch } from '../../src/domain/records';
import { getHeadword } from '../../src/domain/studyWord';
import { downloadRequiredBooks, refreshCatalog } from '../../src/store/content/contentThunks';
import { createAppRuntime } from '../../src/store/createAppRuntime';
import { saveRecords } from '../../src/store/records/recordThunks';
import type { RootState } from '../../src/store/rootReducer';
import { type Preferences, preferencesChanged } from '../../src/store/settings/preferencesSlice';
import { saveSettings } from '../../src/store/settings/settingsThunks';
import type { AppRuntime } from '../../src/store/types';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/storage';
import type { BookWithWords } from '../server/content';
import { sampleContent } from '../server/sampleContent';
import { NOW_MS } from './builders';

export interface Device extends AppRuntime {
  services: FakeServices;
}

export interface DeviceSetup extends RecordBatch {
  services?: Partial<FakeServices>;
  /** Published on the in-memory server in addition to the sample. */
  books?: BookWithWords[];
  settings?: Partial<UserSettings>;
  preferences?: Partial<Preferences>;
}

/** Call in `beforeEach`. Fake timers drive `Date.now` and with it the fake clock. */
export function startFakeTime(): void {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** A device without React or background tasks, with `setup` stored and its books downloaded. */
export async function createDevice(setup: DeviceSetup = {}): Promise<Device> {
  const { services: serviceOverrides, books = [], settings, preferences, ...records } = setup;
  const services = createFakeServices(serviceOverrides);
  books.forEach(services.inMemoryServer.publishBook);
  const { api, store } = await createAppRuntime(services);
  store.dispatch(saveRecords(records));
  store.dispatch(preferencesChanged(preferences ?? {}));
  if (settings !== undefined) {
    store.dispatch(saveSettings(settings));
  }
  await store.dispatch(refreshCatalog());
  await store.dispatch(downloadRequiredBooks());
  return { api, services, store };
}

/** The state that the next launch would load. It reads a copy, so the running app is unaffected. */
export async function readStoredState(services: FakeServices): Promise<RootState> {
  const progressStorage = createFakeStorage(new Map(services.progressStorage.items));
  const { store } = await createAppRuntime({ ...services, progressStorage });
  return store.getState();
}

export function listSampleWords(bookId = 'jlpt-n5'): Word[] {
  return sampleContent.books.find((book) => book.id === bookId)?.words ?? [];
}

export function getSampleWord(headword: string, bookId = 'jlpt-n5'): Word {
  const word = listSampleWords(bookId).find((candidate) => getHeadword(candidate) === headword);
  if (word === undefined) {
    throw new Error(`sample book ${bookId} has no headword ${headword}`);
  }
  return word;
}
