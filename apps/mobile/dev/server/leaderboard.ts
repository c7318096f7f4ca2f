import moment from 'moment';

import type { ChallengeScore, Leaderboard } from '../../src/api/generated/types.gen';
import type { Account } from './accounts';

const ENTRY_COUNT = 50;
const SHANGHAI_UTC_OFFSET = '+08:00';

interface BestScore extends Pick<ChallengeScore, 'score' | 'at'> {
  userId: string;
  nickname: string;
}

function compareScores(first: BestScore, second: BestScore): number {
  return second.score - first.score || Date.parse(first.at) - Date.parse(second.at);
}

function listScores({ user, records }: Account): BestScore[] {
  const nickname =
    records.listRecords('settings')[0]?.nickname.trim() ||
    `学员${user.id.slice(0, 4).toUpperCase()}`;
  return records
    .listRecords('challengeScores')
    .map(({ score, at }) => ({ userId: user.id, nickname, score, at }));
}

/** Returns each account's best score in the week of `weekTimeMs`, or of all time if it is null. */
export function rankBestScores(accounts: Account[], weekTimeMs: number | null): BestScore[] {
  const week = weekTimeMs === null ? null : moment(weekTimeMs).utcOffset(SHANGHAI_UTC_OFFSET);
  return accounts
    .flatMap((account) =>
      listScores(account)
        .filter(({ at }) => week === null || week.isSame(at, 'isoWeek'))
        .sort(compareScores)
        .slice(0, 1),
    )
    .sort(compareScores);
}

/** Equal scores below the listed entries share a rank. */
function calculateRank(bestScores: BestScore[], score: number, index: number): number {
  const higherCount = bestScores.findIndex((best) => best.score === score);
  return (index < ENTRY_COUNT ? index : Math.max(higherCount, ENTRY_COUNT)) + 1;
}

export function buildLeaderboard(bestScores: BestScore[], currentUserId: string): Leaderboard {
  const entries = bestScores.map(({ userId, nickname, score }, index) => ({
    rank: calculateRank(bestScores, score, index),
    nickname,
    score,
    isCurrentUser: userId === currentUserId,
  }));
  return {
    entries: entries.slice(0, ENTRY_COUNT),
    currentUserEntry: entries.find((entry) => entry.isCurrentUser) ?? null,
  };
}
