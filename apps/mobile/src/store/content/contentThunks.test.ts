import { buildBook, buildCard, buildWords } from '../../../dev/testing/builders';
import { createDevice, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { selectCards } from '../records/recordSelectors';
import type { RootState } from '../rootReducer';
import { selectDueItems } from '../study/studySelectors';
import { selectBookProgress } from './contentSelectors';
import { selectBook, selectBookContent, selectBookDownload } from './contentSlice';
import { downloadBook, downloadRequiredBooks, refreshCatalog } from './contentThunks';

const firstWords = buildWords(3);

function countCachedWords(state: RootState) {
  return selectBookContent(state, 'test-book')?.words.length;
}

/** A device that has cards for version 1 of the book and knows that version 2 exists. */
async function createOutdatedDevice(nextVersion = buildBook(buildWords(1200))) {
  const cards = firstWords.map((word) => buildCard(word));
  const device = await createDevice({ books: [buildBook(firstWords)], cards });
  device.services.inMemoryServer.publishBook(nextVersion);
  await device.store.dispatch(refreshCatalog());
  return device;
}

async function receiveFirstOfSevenPages() {
  const device = await createOutdatedDevice(buildBook(buildWords(3500)));
  device.services.inMemoryServer.setFaults({ latencyMs: 100 });
  device.store.dispatch(downloadBook('test-book'));
  await jest.advanceTimersByTimeAsync(150);
  return device;
}

beforeEach(startFakeTime);

test('a download stores every page of the new version', async () => {
  const { services, store } = await createOutdatedDevice();

  await store.dispatch(downloadRequiredBooks());

  expect(countCachedWords(await readStoredState(services))).toBe(1200);
});

test('a download of more pages than run at once keeps the order of the words', async () => {
  const words = buildWords(3200);
  const { store } = await createOutdatedDevice(buildBook(words));

  await store.dispatch(downloadRequiredBooks());

  expect(selectBookContent(store.getState(), 'test-book')?.words).toEqual(words);
});

test('a download reports the share of received pages', async () => {
  const { store } = await receiveFirstOfSevenPages();

  expect(selectBookDownload(store.getState(), 'test-book')).toMatchObject({ progress: 1 / 7 });
});

test('the required books share one limit of five concurrent requests', async () => {
  const books = ['a', 'b'].map((bookId) => buildBook(buildWords(3000, bookId)));
  const cards = books.map((book) => buildCard(book.words[0]!));
  const { services, store } = await createDevice({ books, cards });
  books.forEach((book) => services.inMemoryServer.publishBook(book));
  await store.dispatch(refreshCatalog());
  services.inMemoryServer.setFaults({ latencyMs: 100 });
  services.inMemoryServer.requests.length = 0;

  store.dispatch(downloadRequiredBooks());
  await jest.advanceTimersByTimeAsync(250);

  // The two first pages, and then five of the ten others.
  expect(services.inMemoryServer.requests).toHaveLength(7);
});

test('an interrupted download keeps the cached version', async () => {
  const { services } = await receiveFirstOfSevenPages();

  services.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(countCachedWords(await readStoredState(services))).toBe(3);
});

test('pages of two versions are never combined', async () => {
  const { services } = await receiveFirstOfSevenPages();

  services.inMemoryServer.publishBook(buildBook(buildWords(3400)));
  await jest.advanceTimersByTimeAsync(1000);

  expect(countCachedWords(await readStoredState(services))).toBe(3);
});

test('a version that is newer than the catalog refreshes the catalog', async () => {
  const { services, store } = await createOutdatedDevice();
  services.inMemoryServer.publishBook(buildBook(buildWords(7)));

  await store.dispatch(downloadBook('test-book'));

  expect(selectBook(store.getState(), 'test-book')?.wordCount).toBe(7);
});

test('a full disk fails the download with its own code', async () => {
  const { services, store } = await createOutdatedDevice();
  services.cacheStorage.writeError = new Error('disk full');

  await store.dispatch(downloadBook('test-book'));

  expect(selectBookDownload(store.getState(), 'test-book')).toEqual({
    status: 'failed',
    code: 'cache_write_failed',
  });
});

test('a current book is not requested again', async () => {
  const { services, store } = await createDevice({ settings: { activeBookId: 'jlpt-n5' } });
  services.inMemoryServer.requests.length = 0;

  await store.dispatch(downloadRequiredBooks());

  expect(services.inMemoryServer.requests).toEqual([]);
});

test('an unreadable cached book counts as not downloaded', async () => {
  const { services } = await createOutdatedDevice();

  services.cacheStorage.setItem('books/test-book', '{');

  expect(countCachedWords(await readStoredState(services))).toBeUndefined();
});

describe('the card of a removed word', () => {
  async function downloadTwoOfThreeWords() {
    const { store } = await createOutdatedDevice(buildBook(buildWords(2)));
    await store.dispatch(downloadRequiredBooks());
    return store.getState();
  }

  test('is kept', async () => {
    expect(selectCards(await downloadTwoOfThreeWords())).toHaveLength(3);
  });

  test("does not count toward the book's progress", async () => {
    expect(selectBookProgress(await downloadTwoOfThreeWords(), 'test-book').learnedCount).toBe(2);
  });
});

test('cards of a cached book that becomes premium are not due', async () => {
  const { store } = await createOutdatedDevice(buildBook(firstWords, { premium: true }));

  expect(selectDueItems(store.getState())).toEqual([]);
});
