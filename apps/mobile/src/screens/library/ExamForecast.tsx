import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Metric, MetricPanel } from '../../components/Metric';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import {
  ASSUMED_GRADE_SHARES,
  countDaysToFinish,
  forecastWorkload,
  type RemainingWork,
} from '../../domain/examPlan';
import { formatCount } from '../../domain/formatting';
import { DAILY_NEW_GOAL_RANGE } from '../../domain/settings';
import { countDaysBetween } from '../../domain/time';
import { selectNowMs } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLearnedItems } from '../../store/study/studySelectors';

interface ExamForecastProps {
  work: RemainingWork;
  targetDate: string;
  requiredGoal: number | null;
}

export function ExamForecast({ work, targetDate, requiredGoal }: ExamForecastProps): ReactElement {
  const learnedItems = useAppSelector(selectLearnedItems);
  const nowMs = useAppSelector(selectNowMs);
  const { today, upcomingCount } = work;

  if (requiredGoal === null) {
    return (
      <Notice
        icon={CalendarX}
        tone="danger"
        title="这天之前学不完"
        message={`还有 ${formatCount(upcomingCount)} 个新词，每天最多学 ${DAILY_NEW_GOAL_RANGE.max} 个。请选一个晚些的日期。`}
      />
    );
  }

  const remainingDayCount = countDaysBetween(today, targetDate);
  const { dailyReviewCount, dailyMinutes } = forecastWorkload({
    cards: learnedItems.map(({ card }) => card),
    upcomingCount,
    dailyNewGoal: requiredGoal,
    // The days after the last new word have fewer reviews and would lower the average.
    dayCount: upcomingCount > 0 ? countDaysToFinish(work, requiredGoal) + 1 : remainingDayCount,
    nowMs,
  });
  return (
    <View className="gap-2">
      <MetricPanel>
        <Metric label="每日新词" value={requiredGoal} unit="个" />
        <Metric label="日均复习" value={formatCount(dailyReviewCount)} unit="个" />
        <Metric label="日均用时" value={dailyMinutes} unit="分钟" />
      </MetricPanel>
      <Typography variant="caption" color="muted">
        {`还有 ${remainingDayCount} 天、${formatCount(upcomingCount)} 个新词。按每天学一次、认识 ${ASSUMED_GRADE_SHARES.know * 100}% 估算。`}
      </Typography>
    </View>
  );
}
