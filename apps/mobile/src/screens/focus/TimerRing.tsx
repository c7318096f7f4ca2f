import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PomodoroSettings } from '../../api/generated/types.gen';
import { CircularProgress } from '../../components/CircularProgress';
import { Typography } from '../../components/Typography';
import { formatCountdown } from '../../domain/formatting';
import {
  calculateRemainingMs,
  getDurationMs,
  getNextRound,
  isCountingDown,
  isLastRound,
  isRoundActive,
  type PomodoroTimer,
} from '../../domain/pomodoro';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { selectPomodoroSettings } from '../../store/focus/focusSelectors';
import { useAppSelector } from '../../store/hooks';
import type { ColorRole } from '../../theme/tokens';
import { useTickingNow } from '../common/useTickingNow';

const MAX_RING_SIZE = 300;
const RING_SIZE_PER_WINDOW_HEIGHT = 0.31;
/** Fits the longest countdown, 120:00, inside the ring. */
const FONT_SIZE_PER_RING_SIZE = 0.22;
const MAX_LABEL_SCALE = 1.3;

interface PhaseAppearance {
  title: string;
  caption: string;
  color: ColorRole;
}

function getAppearance(timer: PomodoroTimer, settings: PomodoroSettings): PhaseAppearance {
  switch (timer.phase) {
    case 'idle':
    case 'waiting':
      return {
        title: timer.phase === 'idle' ? '准备专注' : '休息结束',
        caption: `第 ${getNextRound(timer, settings)} / ${settings.roundsToLong} 轮`,
        color: 'chart',
      };
    case 'focus':
      return {
        title: timer.pausedAtMs === null ? '专注中' : '已暂停',
        caption: `第 ${timer.round} / ${timer.settings.roundsToLong} 轮`,
        color: timer.pausedAtMs === null ? 'chart' : 'outline',
      };
    case 'break':
      return {
        title: isLastRound(timer) ? '长休息' : '短休息',
        caption: `已完成 ${timer.round} / ${timer.settings.roundsToLong} 轮`,
        color: 'chart-secondary',
      };
  }
}

/** The only component that renders on each tick of the countdown. */
export function TimerRing({ timer }: { timer: PomodoroTimer }): ReactElement {
  const settings = useAppSelector(selectPomodoroSettings);
  const nowMs = useTickingNow(isCountingDown(timer));
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, Math.round(height * RING_SIZE_PER_WINDOW_HEIGHT));
  const fontSize = Math.round(size * FONT_SIZE_PER_RING_SIZE);

  const { title, caption, color } = getAppearance(timer, settings);
  const hasStarted = isRoundActive(timer);
  const durationMs = hasStarted ? getDurationMs(timer) : settings.focusMin * MINUTE_MS;
  const remainingMs = hasStarted ? calculateRemainingMs(timer, nowMs) : durationMs;
  const countdown = formatCountdown(remainingMs);
  // Rounding to whole seconds restarts the ring's animation once a second, not on each tick.
  const progress = (Math.ceil(remainingMs / SECOND_MS) * SECOND_MS) / durationMs;

  return (
    <CircularProgress size={size} progress={progress} color={color}>
      <View
        accessible
        role="timer"
        aria-label={`${title}，${countdown}，${caption}`}
        className="items-center"
      >
        <Typography color="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {title}
        </Typography>
        <Typography
          variant="headword"
          isTabular
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {countdown}
        </Typography>
        <Typography variant="caption" color="muted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {caption}
        </Typography>
      </View>
    </CircularProgress>
  );
}
