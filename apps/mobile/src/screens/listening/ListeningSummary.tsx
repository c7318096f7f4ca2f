import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Metric, MetricPanel } from '../../components/Metric';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { VirtualList } from '../../components/VirtualList';
import { formatCount, splitDuration } from '../../domain/formatting';
import {
  listeningOpened,
  type ListeningSession,
  listeningStarted,
  selectListenedSeconds,
} from '../../store/focus/audioSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { WordLink } from '../common/WordLink';

export function ListeningSummary({ session }: { session: ListeningSession }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listenedSeconds = useAppSelector(selectListenedSeconds);

  function replayWords(): void {
    dispatch(listeningOpened(session.words));
    dispatch(listeningStarted());
  }

  const header = (
    <View className="gap-5 pt-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <Typography role="heading" variant="display">
            这一遍听完了
          </Typography>
          <Typography color="secondary">收听时间已计入学习统计</Typography>
        </View>
        <IconTile icon={Headphones} tone="primary" size="large" />
      </View>
      <MetricPanel>
        <Metric label="已听" value={formatCount(session.playedCount)} unit="个" />
        <Metric label="用时" {...splitDuration(listenedSeconds)} />
      </MetricPanel>
      <Section title="播放列表" />
    </View>
  );

  return (
    <>
      <VirtualList
        data={session.words}
        keyExtractor={(word) => word.id}
        renderItem={({ item }) => <WordLink word={item} />}
        ListHeaderComponent={header}
      />
      <ScreenFooter>
        <Button label="再听一遍" variant="secondary" onPress={replayWords} flex={1} />
        <Button label="完成" onPress={navigation.goBack} flex={2} />
      </ScreenFooter>
    </>
  );
}
