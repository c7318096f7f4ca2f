import { toTimestamp } from '../../domain/time';
import { saveRecords } from '../records/recordThunks';
import { selectCard } from '../study/studySelectors';
import type { AppThunk } from '../types';

/** A round saves its running score under one `id`, so the score survives if the app is killed. */
export function saveChallengeScore(id: string, score: number): AppThunk {
  return (dispatch, _getState, { services }) => {
    const now = toTimestamp(services.clock.getNowMs());
    dispatch(saveRecords({ challengeScores: [{ id, score, at: now, updatedAt: now }] }));
  };
}

/** Changes neither the schedule nor the error count of a card. */
export function setInWrongList(wordIds: string[], inWrongList: boolean): AppThunk {
  return (dispatch, getState) => {
    const cards = wordIds.flatMap((wordId) => selectCard(getState(), wordId) ?? []);
    dispatch(saveRecords({ cards: cards.map((card) => ({ ...card, inWrongList })) }));
  };
}
