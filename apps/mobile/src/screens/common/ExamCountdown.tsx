import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { findRequiredGoal, isOnSchedule, type RemainingWork } from '../../domain/examPlan';
import { getBookPlan } from '../../domain/settings';
import { countDaysBetween } from '../../domain/time';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';

function describeSchedule(work: RemainingWork, goal: number, targetDate: string): BadgeProps {
  if (isOnSchedule(work, goal, targetDate)) {
    return { label: '进度正常', tone: 'primary', icon: Check };
  }
  const requiredGoal = findRequiredGoal(work, targetDate);
  return requiredGoal === null
    ? { label: '来不及学完', tone: 'danger' }
    : { label: `需每天 ${requiredGoal} 个`, tone: 'warning' };
}

interface ExamCountdownProps {
  bookId: string;
  work: RemainingWork;
}

export function ExamCountdown({ bookId, work }: ExamCountdownProps): ReactElement | null {
  const settings = useAppSelector(selectSettings);
  const { targetDate } = getBookPlan(settings, bookId);
  if (targetDate === null || targetDate < work.today) {
    return null;
  }
  const dayCount = countDaysBetween(work.today, targetDate);
  return (
    <>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon source={CalendarDays} size={18} color="secondary" />
        <Typography weight="bold" className="flex-1">
          {dayCount === 0 ? '今天考试，加油' : `距考试 ${dayCount} 天`}
        </Typography>
        {dayCount > 0 && <Badge {...describeSchedule(work, settings.dailyNewGoal, targetDate)} />}
      </View>
    </>
  );
}
