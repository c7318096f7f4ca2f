import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Metric, MetricPanel } from '../../components/Metric';
import { ResultHeader } from '../../components/ResultHeader';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { formatCount, formatDueTime, splitDuration } from '../../domain/formatting';
import type { Grade } from '../../domain/scheduler';
import { sumActivities } from '../../domain/studyLog';
import { selectNowMs } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectDailyTask, selectNextReviewText } from '../../store/study/dailyTask';
import type { RecordedAnswer } from '../../store/study/studyThunks';
import { GuardedButton } from '../common/GuardedButton';
import { WordLink } from '../common/WordLink';

const GRADE_BADGES: Record<Grade, Omit<BadgeProps, 'label'>> = {
  dontKnow: { tone: 'danger', icon: X },
  vague: { tone: 'warning', icon: Minus },
  know: { tone: 'neutral' },
};

interface StudySummaryProps {
  answers: RecordedAnswer[];
  onNextGroup: () => void;
}

export function StudySummary({ answers, onNextGroup }: StudySummaryProps): ReactElement {
  const navigation = useNavigation();
  const task = useAppSelector(selectDailyTask);
  const nextReviewText = useAppSelector(selectNextReviewText);
  const remainingCount = task.status === 'pending' ? task.dueCount + task.newCount : 0;
  const isTaskCompleted = remainingCount === 0 && task.status !== 'bookUnavailable';
  const activity = sumActivities(answers.map((answer) => answer.activity));
  const answersByDueTime = [...answers].sort(
    (first, second) => Date.parse(first.card.dueAt) - Date.parse(second.card.dueAt),
  );

  const header = (
    <View className="gap-5 pt-2">
      <ResultHeader
        title={isTaskCompleted ? '今天的任务\n完成了' : `这一组学了\n${answers.length} 个词`}
        caption={remainingCount > 0 ? `今天还剩 ${formatCount(remainingCount)} 个` : nextReviewText}
        correctCount={activity.correct}
        totalCount={activity.total}
      />
      <MetricPanel>
        <Metric label="新词" value={activity.newCount} unit="个" />
        <Metric label="复习" value={activity.reviewCount} unit="个" />
        <Metric label="用时" {...splitDuration(activity.durationSeconds)} />
      </MetricPanel>
      <Section title="下次复习" />
    </View>
  );

  return (
    <>
      <VirtualList
        data={answersByDueTime}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => <WordLink word={item.word} accessory={<DueBadge {...item} />} />}
        ListHeaderComponent={header}
      />
      {remainingCount > 0 ? (
        <ScreenFooter>
          <GuardedButton label="完成" variant="secondary" onPress={navigation.goBack} flex={1} />
          <GuardedButton label="再来一组" onPress={onNextGroup} flex={2} />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          {answers.some(({ grade }) => grade === 'dontKnow') && (
            <GuardedButton
              label="练习错词"
              variant="secondary"
              onPress={() => navigation.dispatch(StackActions.replace('WrongWords'))}
              flex={1}
            />
          )}
          <GuardedButton label="完成" onPress={navigation.goBack} flex={2} />
        </ScreenFooter>
      )}
    </>
  );
}

function DueBadge({ card, grade }: RecordedAnswer): ReactElement {
  const nowMs = useAppSelector(selectNowMs);
  if (card.state === 'mastered') {
    return <Badge label="已掌握" tone="primary" icon={Check} />;
  }
  return <Badge label={formatDueTime(card.dueAt, nowMs)} {...GRADE_BADGES[grade]} />;
}
