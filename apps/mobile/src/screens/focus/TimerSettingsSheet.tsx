import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { PomodoroSettings } from '../../api/generated/types.gen';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import { isRoundActive, PHASE_MINUTES_RANGE, ROUND_COUNT_RANGE } from '../../domain/pomodoro';
import { selectPomodoroSettings } from '../../store/focus/focusSelectors';
import { selectTimer } from '../../store/focus/focusSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveSettings } from '../../store/settings/settingsThunks';
import { IntegerSlider } from './IntegerSlider';

const DURATION_FIELDS = [
  { field: 'focusMin', label: '专注时长' },
  { field: 'shortBreakMin', label: '短休息时长' },
  { field: 'longBreakMin', label: '长休息时长' },
] as const;

export function TimerSettingsSheet(sheetProps: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectPomodoroSettings);
  const timer = useAppSelector(selectTimer);

  function saveField(field: keyof PomodoroSettings, value: number): void {
    dispatch(saveSettings({ pomodoro: { ...settings, [field]: value } }));
  }

  return (
    <Sheet title="计时设置" {...sheetProps}>
      {isRoundActive(timer) && <Typography color="secondary">修改从下一轮开始生效</Typography>}
      <View className="gap-2 pb-2">
        {DURATION_FIELDS.map(({ field, label }) => {
          const controlProps = {
            label,
            value: settings[field],
            range: PHASE_MINUTES_RANGE,
            onChange: (value: number) => saveField(field, value),
          };
          return (
            <View key={field}>
              <StepperRow unit="分钟" {...controlProps} />
              <IntegerSlider {...controlProps} />
            </View>
          );
        })}
        <StepperRow
          label="长休息间隔"
          unit="轮"
          value={settings.roundsToLong}
          range={ROUND_COUNT_RANGE}
          onChange={(value) => saveField('roundsToLong', value)}
        />
      </View>
    </Sheet>
  );
}

type StepperRowProps = ComponentProps<typeof Stepper> & { unit: string };

function StepperRow({ unit, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="heading">{stepperProps.label}</Typography>
        <Typography variant="caption" color="muted">
          {unit}
        </Typography>
      </View>
      <Stepper {...stepperProps} />
    </View>
  );
}
