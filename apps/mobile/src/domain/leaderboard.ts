import type { LeaderboardEntry } from '../api/generated/types.gen';

/** The score that improves the rank of `ownEntry`. A tie does not: the earlier score wins it. */
export function describeNextRank(ownEntry: LeaderboardEntry, entries: LeaderboardEntry[]): string {
  const precedingEntry = entries.filter(({ rank }) => rank < ownEntry.rank).pop();
  if (precedingEntry === undefined) {
    return '暂列榜首';
  }
  const isListed = ownEntry.rank <= entries.length;
  return `${precedingEntry.score + 1} 分可${isListed ? '超过上一名' : '上榜'}`;
}

export function describeEntry({ rank, nickname, score, isCurrentUser }: LeaderboardEntry): string {
  return `第 ${rank} 名，${nickname}${isCurrentUser ? '（我）' : ''}，${score} 分`;
}
