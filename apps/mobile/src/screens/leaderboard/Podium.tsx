import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '../../api/generated/types.gen';
import { Icon } from '../../components/Icon';
import { TONE_STYLES } from '../../components/tones';
import { Typography } from '../../components/Typography';
import { describeEntry } from '../../domain/leaderboard';
import { Score } from './Score';

/** From left to right. */
const COLUMNS = [
  { rank: 2, tone: 'neutral', avatarClass: 'size-12', baseClass: 'h-14' },
  { rank: 1, tone: 'warning', avatarClass: 'size-14', baseClass: 'h-[72px]' },
  { rank: 3, tone: 'neutral', avatarClass: 'size-12', baseClass: 'h-11' },
] as const;

export const PODIUM_ENTRY_COUNT = COLUMNS.length;

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactElement {
  return (
    <View className="flex-row items-end gap-2 border-b border-fill pt-1.5">
      {COLUMNS.map((column) => (
        <PodiumColumn key={column.rank} column={column} entry={entries[column.rank - 1]} />
      ))}
    </View>
  );
}

export function PodiumSkeleton(): ReactElement {
  return (
    <View className="flex-row items-end gap-2 pt-4">
      {COLUMNS.map(({ rank, avatarClass, baseClass }) => (
        <View key={rank} className="flex-1 items-center">
          <View className={`rounded-full bg-fill ${avatarClass}`} />
          <View className="mb-9 mt-3 h-3.5 w-16 rounded-full bg-fill" />
          <View className={`self-stretch rounded-t-card bg-fill ${baseClass}`} />
        </View>
      ))}
    </View>
  );
}

interface PodiumColumnProps {
  column: (typeof COLUMNS)[number];
  entry: LeaderboardEntry | undefined;
}

function PodiumColumn({ column, entry }: PodiumColumnProps): ReactElement {
  const { rank, tone, avatarClass, baseClass } = column;
  const baseStyle = TONE_STYLES[tone];
  const avatarStyle = entry?.isCurrentUser ? TONE_STYLES.primary : baseStyle;
  return (
    <View
      accessible
      role="group"
      aria-label={entry ? describeEntry(entry) : `第 ${rank} 名，虚位以待`}
      className="flex-1 items-center"
    >
      {rank === 1 && <Icon source={Crown} color="warning" />}
      {entry === undefined ? (
        <>
          <View className={`rounded-full border border-dashed border-outline ${avatarClass}`} />
          <Typography color="muted" className="mt-1.5">
            虚位以待
          </Typography>
        </>
      ) : (
        <View className="max-w-full items-center">
          <View
            className={`mb-1.5 mt-0.5 items-center justify-center rounded-full ${avatarClass} ${avatarStyle.backgroundClass}`}
          >
            <Typography variant="title" color={avatarStyle.color} allowFontScaling={false}>
              {[...entry.nickname][0]}
            </Typography>
          </View>
          <Typography color={entry.isCurrentUser ? 'primary' : 'foreground'} numberOfLines={1}>
            {entry.nickname}
          </Typography>
          <Score score={entry.score} variant="title" />
        </View>
      )}
      <View
        className={`mt-2 items-center justify-center self-stretch rounded-t-card ${baseClass} ${baseStyle.backgroundClass}`}
      >
        <Typography variant="display" color={baseStyle.color} allowFontScaling={false}>
          {rank}
        </Typography>
      </View>
    </View>
  );
}
