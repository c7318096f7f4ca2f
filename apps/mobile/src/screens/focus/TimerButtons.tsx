import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../../components/Button';
import { DecisionSheet } from '../../components/DecisionSheet';
import { useSnackbar } from '../../components/Snackbar';
import { countFocusedMinutes, type PomodoroTimer } from '../../domain/pomodoro';
import { useServices } from '../../services/ServicesContext';
import {
  pauseTimer,
  resumeTimer,
  skipBreak,
  startTimer,
  stopTimer,
} from '../../store/focus/timerThunks';
import { useAppDispatch } from '../../store/hooks';

interface TimerButtonsProps {
  timer: PomodoroTimer;
  onStart: () => void;
}

export function TimerButtons({ timer, onStart }: TimerButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const showSnackbar = useSnackbar();
  // The confirmation closes by itself when the phase that it asks about ends.
  const [timerToStop, setTimerToStop] = useState<PomodoroTimer | null>(null);

  function startRound(): void {
    dispatch(startTimer());
    onStart();
  }

  function requestStop(): void {
    if (countFocusedMinutes(timer, clock.getNowMs()) > 0) {
      setTimerToStop(timer);
      return;
    }
    dispatch(stopTimer());
    if (timer.phase === 'focus') {
      showSnackbar({ message: '不足 1 分钟，这次不计入统计' });
    }
  }

  function getPrimaryAction(): ButtonAction {
    switch (timer.phase) {
      case 'idle':
        return { label: '开始专注', onPress: startRound };
      case 'focus':
        return timer.pausedAtMs === null
          ? { label: '暂停', onPress: () => dispatch(pauseTimer()) }
          : { label: '继续', onPress: () => dispatch(resumeTimer()) };
      case 'break':
        return { label: '跳过休息', onPress: () => dispatch(skipBreak()) };
      case 'waiting':
        return { label: '开始下一轮', onPress: startRound };
    }
  }

  return (
    <View className="flex-row gap-2">
      {timer.phase !== 'idle' && (
        <Button label="结束" variant="secondary" onPress={requestStop} flex={1} />
      )}
      <Button
        {...getPrimaryAction()}
        variant={timer.phase === 'break' ? 'tinted' : 'primary'}
        flex={2}
      />
      <DecisionSheet
        isVisible={timerToStop === timer}
        title="提前结束这次专注？"
        message="已经专注的时间会计入统计，下次从第 1 轮开始"
        confirmLabel="结束专注"
        onConfirm={() => dispatch(stopTimer())}
        onClose={() => setTimerToStop(null)}
      />
    </View>
  );
}
