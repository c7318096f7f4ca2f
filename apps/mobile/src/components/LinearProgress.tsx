import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

/** Any progress is drawn at least this wide, so that its rounded ends are visible. */
const MIN_VISIBLE_PERCENT = 3;

interface LinearProgressProps {
  /** 0 to 1. */
  progress: number;
  label: string;
}

export function LinearProgress({ progress, label }: LinearProgressProps): ReactElement {
  const percent = Math.min(100, Math.round(progress * 100));
  const drawnPercent = progress > 0 ? Math.max(MIN_VISIBLE_PERCENT, percent) : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${drawnPercent}%` as const, { duration: MOTION.resultDurationMs }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-fill"
    >
      <Animated.View style={animatedStyle}>
        <View className="h-1.5 rounded-full bg-chart" />
      </Animated.View>
    </View>
  );
}
