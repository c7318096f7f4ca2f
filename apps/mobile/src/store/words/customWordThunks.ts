import type { CustomWord } from '../../api/generated/types.gen';
import { createTombstone, type WordContent } from '../../domain/customWord';
import { toTimestamp } from '../../domain/time';
import { selectUser } from '../account/accountSlice';
import { recordsRemoved } from '../records/recordsSlice';
import { createRecordId, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';

/** `createdAt` values are 1 ms apart, so the words are studied in the order of `contents`. */
export function addCustomWords(contents: WordContent[]): AppThunk<CustomWord[]> {
  return (dispatch, getState, { services }) => {
    const userId = selectUser(getState())?.id ?? null;
    const firstCreatedAtMs = services.clock.getNowMs() - contents.length + 1;
    const customWords = contents.map((content, index): CustomWord => {
      const createdAt = toTimestamp(firstCreatedAtMs + index);
      const id = createRecordId();
      return { ...content, id, userId, createdAt, updatedAt: createdAt, deleted: false };
    });
    dispatch(saveRecords({ customWords }));
    return customWords;
  };
}

export function updateCustomWord(word: CustomWord, content: WordContent): AppThunk {
  return saveRecords({ customWords: [{ ...word, ...content }] });
}

export function deleteCustomWords(words: CustomWord[]): AppThunk {
  return (dispatch) => {
    dispatch(saveRecords({ customWords: words.map(createTombstone) }));
    dispatch(recordsRemoved({ cardIds: words.map((word) => word.id) }));
  };
}
