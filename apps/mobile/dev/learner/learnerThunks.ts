import type { Word } from '../../src/api/generated/types.gen';
import { zAuthSession, zEntitlement } from '../../src/api/generated/zod.gen';
import { startSession } from '../../src/store/account/accountThunks';
import { selectBookContent } from '../../src/store/content/contentSlice';
import { downloadBook, refreshCatalog } from '../../src/store/content/contentThunks';
import { entitlementReceived } from '../../src/store/premium/premiumSlice';
import { saveRecords } from '../../src/store/records/recordThunks';
import { selectSettings } from '../../src/store/settings/settingsSlice';
import { saveSettings } from '../../src/store/settings/settingsThunks';
import type { AppThunk } from '../../src/store/types';
import { createSeededRandom } from '../fakes/random';
import type { TestAccount } from '../server/routes';
import { simulateHistory } from './simulateHistory';

/** The history leaves the rest of each book unlearned, so that there are new words to study. */
const MAX_LEARNED_FRACTION = 0.7;
/** Both the sample and the full library have this book. */
const DEFAULT_BOOK_ID = 'jlpt-n5';

export function signInAsTestAccount(account: TestAccount): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const loginResponse = await api.post('/dev/login', { account });
    const session = zAuthSession.parse(loginResponse.data);
    await dispatch(startSession(session));
    const entitlementResponse = await api.get('/entitlement');
    dispatch(entitlementReceived(zEntitlement.parse(entitlementResponse.data)));
  };
}

/**
 * Stores `dayCount` days of study that end in the active book, or else in JLPT N5. When that book
 * is too small for the daily goal, the earlier days use the other free books.
 */
export function loadHistory(dayCount: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const catalog = await dispatch(refreshCatalog());
    const freeBookIds = catalog.filter((book) => !book.premium).map((book) => book.id);
    const settings = selectSettings(getState());
    const activeBookId = settings.activeBookId ?? DEFAULT_BOOK_ID;

    const words: Word[] = [];
    for (const bookId of new Set([activeBookId, ...freeBookIds])) {
      const missingCount = dayCount * settings.dailyNewGoal - words.length;
      if (missingCount > 0) {
        await dispatch(downloadBook(bookId));
        const bookWords = selectBookContent(getState(), bookId)?.words ?? [];
        const learnedCount = Math.min(missingCount, bookWords.length * MAX_LEARNED_FRACTION);
        words.unshift(...bookWords.slice(0, learnedCount));
      }
    }

    const nowMs = services.clock.getNowMs();
    dispatch(
      saveRecords(simulateHistory({ words, dayCount, nowMs, getRandom: createSeededRandom() })),
    );
    dispatch(saveSettings({ activeBookId }));
  };
}

export function eraseDevice(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await services.tokenStorage.clearTokens();
    services.progressStorage.clear();
    services.cacheStorage.clear();
  };
}
