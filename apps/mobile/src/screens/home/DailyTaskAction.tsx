import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { estimateStudyMinutes } from '../../domain/studyQueue';
import { useAppSelector } from '../../store/hooks';
import { type DailyTask, selectNextReviewText } from '../../store/study/dailyTask';

function describeWorkload(dueCount: number, newCount: number): string {
  return [
    dueCount > 0 && `${formatCount(dueCount)} 个待复习`,
    newCount > 0 && `${newCount} 个新词`,
    `约 ${estimateStudyMinutes(dueCount, newCount)} 分钟`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface DailyTaskActionProps {
  task: DailyTask;
  hasActiveBook: boolean;
}

export function DailyTaskAction({ task, hasActiveBook }: DailyTaskActionProps): ReactElement {
  const navigation = useNavigation();
  const nextReviewText = useAppSelector(selectNextReviewText);
  const openLibrary = (): void => navigation.navigate('Tabs', { screen: 'Library' });

  switch (task.status) {
    case 'pending':
      return (
        <>
          <ActionCard
            title="开始学习"
            caption={describeWorkload(task.dueCount, task.newCount)}
            onPress={() => navigation.navigate('Study')}
          />
          {!hasActiveBook && <Button label="选择一本词书" variant="tinted" onPress={openLibrary} />}
        </>
      );
    case 'noBook':
      return (
        <ActionCard title="选择一本词书" caption="JLPT、教材、语法、考研" onPress={openLibrary} />
      );
    case 'bookUnavailable':
      return <Button label="换一本词书" variant="secondary" onPress={openLibrary} />;
    case 'bookFinished':
      return <ActionCard title="选择下一本词书" caption={nextReviewText} onPress={openLibrary} />;
    case 'goalReached':
      return (
        <Notice
          icon={CircleCheck}
          tone="primary"
          title="暂无待复习的词"
          message={nextReviewText}
          action={{
            label: '去练习',
            onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }),
          }}
        />
      );
  }
}

interface ActionCardProps {
  title: string;
  caption: string;
  onPress: () => void;
}

function ActionCard({ title, caption, onPress }: ActionCardProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[88px] flex-row items-center gap-3 rounded-card bg-primary px-5 py-4"
    >
      <View className="flex-1 gap-1">
        <Typography variant="title" color="on-primary">
          {title}
        </Typography>
        <Typography variant="caption" color="on-primary">
          {caption}
        </Typography>
      </View>
      <View className="size-11 items-center justify-center rounded-full bg-on-primary">
        <Icon source={ChevronRight} color="primary" />
      </View>
    </Touchable>
  );
}
