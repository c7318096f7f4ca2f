import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '../../api/generated/types.gen';
import { Badge } from '../../components/Badge';
import { Typography } from '../../components/Typography';
import { VirtualList } from '../../components/VirtualList';
import { describeEntry } from '../../domain/leaderboard';
import { Podium, PODIUM_ENTRY_COUNT } from './Podium';
import { Score } from './Score';

interface RankingListProps {
  entries: LeaderboardEntry[];
  /** Says which scores the period counts. */
  periodRule: string;
}

export function RankingList({ entries, periodRule }: RankingListProps): ReactElement {
  return (
    <VirtualList
      data={entries.slice(PODIUM_ENTRY_COUNT)}
      keyExtractor={(entry) => String(entry.rank)}
      renderItem={({ item }) => <RankingRow entry={item} />}
      ListHeaderComponent={<Podium entries={entries} />}
      ListFooterComponent={
        <Typography variant="caption" color="muted" className="pt-5 text-center">
          {`${periodRule}\n显示前 50 名，同分按达成时间排序`}
        </Typography>
      }
    />
  );
}

function RankingRow({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const { rank, nickname, score, isCurrentUser } = entry;
  return (
    <View
      accessible
      role="group"
      aria-label={describeEntry(entry)}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <Typography
        variant="heading"
        color={isCurrentUser ? 'primary' : 'muted'}
        isTabular
        className="min-w-8 text-center"
      >
        {rank}
      </Typography>
      <View className="flex-1 flex-row items-center gap-2">
        <Typography
          variant="heading"
          weight={isCurrentUser ? 'bold' : 'regular'}
          color={isCurrentUser ? 'primary' : 'foreground'}
          numberOfLines={1}
          className="shrink"
        >
          {nickname}
        </Typography>
        {isCurrentUser && <Badge label="我" tone="primary" />}
      </View>
      <Score score={score} variant="heading" />
    </View>
  );
}
