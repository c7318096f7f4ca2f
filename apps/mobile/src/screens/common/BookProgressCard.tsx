import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordBook } from '../../api/generated/types.gen';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { LinearProgress } from '../../components/LinearProgress';
import { Metric } from '../../components/Metric';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { countDaysToFinish } from '../../domain/examPlan';
import { formatCount } from '../../domain/formatting';
import { isLearned } from '../../domain/scheduler';
import { selectBookProgress } from '../../store/content/contentSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectDailyNewGoal } from '../../store/settings/settingsSlice';
import {
  selectDueItems,
  selectRemainingWork,
  selectTodayActivity,
} from '../../store/study/studySelectors';
import { BookCover } from './BookCover';
import { ExamCountdown } from './ExamCountdown';

export function BookProgressCard({ book }: { book: WordBook }): ReactElement {
  const navigation = useNavigation();
  const { learnedCount } = useAppSelector((state) => selectBookProgress(state, book.id));
  const work = useAppSelector((state) => selectRemainingWork(state, book.id));
  const dailyNewGoal = useAppSelector(selectDailyNewGoal);
  const { reviewCount } = useAppSelector(selectTodayActivity);
  // A new custom word is due, but its answer does not count as a review.
  const dueCount = useAppSelector(selectDueItems).filter(({ card }) => isLearned(card)).length;
  const isGoalReached = work.introducedTodayCount >= dailyNewGoal;
  const remainingDayCount = countDaysToFinish(work, dailyNewGoal) + (isGoalReached ? 0 : 1);

  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-4">
      <Touchable
        onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
        className="flex-row items-center gap-3.5 pb-1"
      >
        <BookCover book={book} />
        <View className="flex-1 gap-2">
          <View className="flex-row items-center gap-1">
            <Typography variant="heading" className="flex-1">
              {book.title}
            </Typography>
            <Icon source={ChevronRight} size={20} color="muted" />
          </View>
          <LinearProgress label="词书进度" progress={learnedCount / Math.max(1, book.wordCount)} />
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Typography variant="caption" color="muted">
              {`已学 ${formatCount(learnedCount)} / ${formatCount(book.wordCount)}`}
            </Typography>
            <Typography variant="caption" color="muted">
              {work.upcomingCount === 0 ? '新词已学完' : `预计 ${remainingDayCount} 天学完`}
            </Typography>
          </View>
        </View>
      </Touchable>
      <Divider />
      <View className="flex-row">
        <Metric label="今日新词" value={work.introducedTodayCount} unit={`/ ${dailyNewGoal}`} />
        <Metric
          label="今日复习"
          value={formatCount(reviewCount)}
          unit={`/ ${formatCount(reviewCount + dueCount)}`}
        />
      </View>
      <ExamCountdown bookId={book.id} work={work} />
    </View>
  );
}
