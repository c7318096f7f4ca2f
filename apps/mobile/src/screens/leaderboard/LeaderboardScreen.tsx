import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import type { LeaderboardPeriod } from '../../api/leaderboard';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import type { Option } from '../../components/options';
import { Screen, ScreenBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FailureView, StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { LockedView } from '../common/LockedView';
import { OwnRankBar } from './OwnRankBar';
import { PodiumSkeleton } from './Podium';
import { RankingList } from './RankingList';
import { useLeaderboardQuery } from './useLeaderboardQuery';
import { useOpenChallenge } from './useOpenChallenge';

const PERIOD_OPTIONS: Option<LeaderboardPeriod>[] = [
  { value: 'week', label: '本周' },
  { value: 'all', label: '总榜' },
];

const PERIOD_TEXTS = {
  week: { rule: '取本周最高分，北京时间每周一 0 点重置', emptyTitle: '本周还没有人上榜' },
  all: { rule: '取每个人的历史最高分', emptyTitle: '还没有人上榜' },
};

export function LeaderboardScreen(): ReactElement {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  return (
    <Screen>
      <TopBar title="挑战排行榜" onBack={navigation.goBack}>
        {isPremium && (
          <IconButton
            icon={UserRoundPen}
            label="修改昵称"
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </TopBar>
      {isPremium ? (
        <>
          <View className="px-4 pb-3 pt-1">
            <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          </View>
          <Ranking period={period} />
        </>
      ) : (
        <LockedView title="排行榜需要会员" message="成绩都会保留，开通后即可查看名次" />
      )}
    </Screen>
  );
}

function Ranking({ period }: { period: LeaderboardPeriod }): ReactElement {
  const { network } = useServices();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const { data: leaderboard, error, isFetching, refetch } = useLeaderboardQuery(period);
  const openChallenge = useOpenChallenge();
  const failure = isOnline ? error && toRequestFailure(error) : { code: 'offline' };

  if (leaderboard !== undefined && leaderboard.entries.length > 0) {
    return (
      <>
        {failure !== null && (
          <View className="px-4 pb-3">
            <Notice
              icon={CloudOff}
              title="名次可能不是最新的"
              message={isOnline ? '暂时连不上服务器' : '联网后会自动更新'}
              action={{ label: '重试', onPress: refetch }}
            />
          </View>
        )}
        <RankingList
          key={period}
          entries={leaderboard.entries}
          periodRule={PERIOD_TEXTS[period].rule}
        />
        <OwnRankBar leaderboard={leaderboard} onChallenge={openChallenge} />
      </>
    );
  }
  if (failure !== null && !isFetching) {
    return (
      <FailureView
        failure={failure}
        title="排行榜加载失败"
        offlineTitle="联网后即可查看排行榜"
        onRetry={refetch}
      />
    );
  }
  if (leaderboard === undefined) {
    return (
      <ScreenBody>
        <PodiumSkeleton />
        <ListSkeleton />
      </ScreenBody>
    );
  }
  return (
    <StatusView
      icon={Trophy}
      tone="warning"
      title={PERIOD_TEXTS[period].emptyTitle}
      message="完成一次限时挑战，第一名就是你"
      action={{ label: '去挑战', onPress: openChallenge }}
    />
  );
}
