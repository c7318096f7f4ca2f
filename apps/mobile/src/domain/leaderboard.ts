import type { LeaderboardEntry } from '../api/generated/types.gen';

/** The points that improve the rank of `ownEntry`. A tie does not: the earlier score wins it. */
export function describeNextRank(ownEntry: LeaderboardEntry, entries: LeaderboardEntry[]): string {
  const precedingEntry = entries.filter(({ rank }) => rank < ownEntry.rank).pop();
  if (precedingEntry === undefined) {
    return '暂列榜首';
  }
  const isListed = ownEntry.rank <= entries.length;
  return `再多 ${precedingEntry.score + 1 - ownEntry.score} 分就能${isListed ? '反超' : '上榜'}`;
}

export function describeEntry({ rank, nickname, score, isCurrentUser }: LeaderboardEntry): string {
  return `第 ${rank} 名，${nickname}${isCurrentUser ? '（我）' : ''}，${score} 分`;
}
