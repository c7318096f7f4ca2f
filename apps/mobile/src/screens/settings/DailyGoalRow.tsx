import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import { DAILY_NEW_GOAL_RANGE } from '../../domain/settings';
import { estimateStudyMinutes } from '../../domain/studyQueue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDailyNewGoal } from '../../store/settings/settingsSlice';
import { saveSettings } from '../../store/settings/settingsThunks';
import { SheetRow } from './SheetRow';

const PRESET_OPTIONS = [10, 20, 30, 50, 100].map((value) => ({ value, label: String(value) }));

export function DailyGoalRow(): ReactElement {
  const dispatch = useAppDispatch();
  const goal = useAppSelector(selectDailyNewGoal);

  function saveGoal(dailyNewGoal: number): void {
    dispatch(saveSettings({ dailyNewGoal }));
  }

  return (
    <SheetRow icon={Target} title="每日新词" value={`${goal} 个`}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">{`每天约 ${estimateStudyMinutes(0, goal)} 分钟`}</Typography>
          <Typography variant="caption" color="muted">
            不含复习的时间
          </Typography>
        </View>
        <Stepper label="每日新词" value={goal} range={DAILY_NEW_GOAL_RANGE} onChange={saveGoal} />
      </View>
      <SegmentedControl options={PRESET_OPTIONS} value={goal} onChange={saveGoal} />
    </SheetRow>
  );
}
