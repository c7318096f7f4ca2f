import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { LiveText } from '../../components/LiveText';
import { Metric, MetricPanel } from '../../components/Metric';
import { MonthGrid } from '../../components/MonthGrid';
import { PeriodPager } from '../../components/PeriodPager';
import { formatMonth, getMonthStart } from '../../domain/calendar';
import { formatCount } from '../../domain/formatting';
import { getPeriod } from '../../domain/period';
import { sumActivities } from '../../domain/studyLog';
import { selectToday } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFirstRecordDate } from '../../store/stats/statsSelectors';
import { selectLogsByDate, selectStreak } from '../../store/study/studySelectors';
import { CalendarDay } from './CalendarDay';
import { describeDuration } from './chartText';
import { StatsSection } from './StatsSection';

export function StudyCalendar({ initialMonthStart }: { initialMonthStart: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const firstRecordDate = useAppSelector(selectFirstRecordDate);
  const logsByDate = useAppSelector(selectLogsByDate);
  const { currentDayCount, longestDayCount } = useAppSelector(selectStreak);
  const [monthStart, setMonthStart] = useState(initialMonthStart);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const monthEnd = getPeriod('month', monthStart).endDate;

  function moveMonth(monthOffset: number): void {
    setMonthStart(getMonthStart(monthStart, monthOffset));
    setSelectedDate(null);
  }

  function describeMonth(): string {
    const studyDates = [...logsByDate.keys()].filter(
      (date) => date >= monthStart && date <= monthEnd,
    );
    return studyDates.length === 0 ? '这个月没有学习记录' : `这个月学习了 ${studyDates.length} 天`;
  }

  function describeDay(date: string): string {
    const { newCount, reviewCount, durationSeconds } = sumActivities(logsByDate.get(date) ?? []);
    return `新词 ${newCount} 个 · 复习 ${reviewCount} 次 · ${describeDuration('学习', durationSeconds)}`;
  }

  const todayBadge = logsByDate.has(today) ? (
    <Badge label="今天已学习" tone="warning" icon={Flame} />
  ) : (
    <Badge label="今天还没学习" icon={Flame} />
  );

  return (
    <StatsSection title="学习日历" trailing={todayBadge}>
      <View className="pb-1 pt-2">
        <MetricPanel>
          <Metric label="当前连续" value={formatCount(currentDayCount)} unit="天" />
          <Metric label="最长连续" value={formatCount(longestDayCount)} unit="天" />
          <Metric label="累计学习" value={formatCount(logsByDate.size)} unit="天" />
        </MetricPanel>
      </View>
      <PeriodPager
        title={formatMonth(monthStart)}
        previous={{
          label: '日历的上个月',
          isDisabled: monthStart <= firstRecordDate,
          onPress: () => moveMonth(-1),
        }}
        next={{ label: '日历的下个月', isDisabled: monthEnd >= today, onPress: () => moveMonth(1) }}
      />
      <MonthGrid
        monthDate={monthStart}
        renderDay={(date, dayOfMonth) => (
          <CalendarDay
            date={date}
            dayOfMonth={dayOfMonth}
            isToday={date === today}
            isStudyDay={logsByDate.has(date)}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
          />
        )}
      />
      <LiveText
        variant="caption"
        color={selectedDate === null ? 'muted' : 'foreground'}
        className="pt-1.5 text-center"
      >
        {selectedDate === null ? describeMonth() : describeDay(selectedDate)}
      </LiveText>
    </StatsSection>
  );
}
