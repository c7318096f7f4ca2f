import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Leaderboard } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Emphasis, Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../domain/formatting';
import { describeNextRank } from '../../domain/leaderboard';

interface OwnRankBarProps {
  leaderboard: Leaderboard;
  onChallenge: () => void;
}

export function OwnRankBar({ leaderboard, onChallenge }: OwnRankBarProps): ReactElement {
  const { entries, currentUserEntry: ownEntry } = leaderboard;
  useAnnouncement(ownEntry === null ? undefined : `我排第 ${ownEntry.rank} 名`);
  return (
    <View className="flex-row items-center gap-3 border-t border-border px-4 py-3">
      <View accessible className="flex-1">
        {ownEntry === null ? (
          <Typography variant="title">还没有名次</Typography>
        ) : (
          <Typography variant="title">
            我排第 <Emphasis>{formatCount(ownEntry.rank)}</Emphasis> 名
          </Typography>
        )}
        <Typography variant="caption" color="muted">
          {ownEntry === null
            ? '完成一次挑战即可参与排名'
            : `最高 ${ownEntry.score} 分 · ${describeNextRank(ownEntry, entries)}`}
        </Typography>
      </View>
      <Button label="去挑战" onPress={onChallenge} className="min-w-24" />
    </View>
  );
}
