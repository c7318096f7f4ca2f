import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { type ColorRole, MOTION } from '../theme/tokens';

const STROKE_WIDTH = 10;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CircularProgressProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  color?: ColorRole;
  /** Centred in the ring; it must state the value, as the ring is hidden from screen readers. */
  children: ReactNode;
}

export function CircularProgress({
  progress,
  size,
  color = 'chart',
  children,
}: CircularProgressProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  const drawnProgress = useSharedValue(0);
  useEffect(() => {
    drawnProgress.set(withTiming(progress, { duration: MOTION.resultDurationMs }));
  }, [drawnProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.fill} />
          {progress > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
