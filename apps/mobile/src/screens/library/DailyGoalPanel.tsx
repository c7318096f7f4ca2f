import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import { countDaysToFinish, type RemainingWork } from '../../domain/examPlan';
import { formatDate } from '../../domain/formatting';
import { DAILY_NEW_GOAL_RANGE } from '../../domain/settings';
import { addDays } from '../../domain/time';
import { useAppSelector } from '../../store/hooks';
import { selectRemainingWork } from '../../store/study/studySelectors';

function describeFinishDate(work: RemainingWork, goal: number): string {
  if (work.upcomingCount === 0) {
    return '新词已学完';
  }
  const dayCount = countDaysToFinish(work, goal);
  return dayCount === 0
    ? '今天就能学完'
    : `预计 ${formatDate(addDays(work.today, dayCount), work.today)}学完`;
}

interface DailyGoalPanelProps {
  bookId: string;
  goal: number;
  onChange: (goal: number) => void;
}

export function DailyGoalPanel({ bookId, goal, onChange }: DailyGoalPanelProps): ReactElement {
  const work = useAppSelector((state) => selectRemainingWork(state, bookId));
  return (
    <View className="mt-2 flex-row items-center gap-1 rounded-card bg-fill py-4 pl-4 pr-3">
      <View className="flex-1 gap-0.5">
        <Typography variant="heading">每日新词</Typography>
        <Typography variant="caption" color="muted">
          {describeFinishDate(work, goal)}
        </Typography>
      </View>
      <Stepper
        label="每日新词"
        variant="raised"
        value={goal}
        range={DAILY_NEW_GOAL_RANGE}
        onChange={onChange}
      />
    </View>
  );
}
