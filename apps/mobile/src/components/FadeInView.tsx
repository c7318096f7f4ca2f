import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

const RISE_DISTANCE = 10;

/** The entrance of a result. With reduced motion the content appears at once. */
export function FadeInView({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION.resultDurationMs }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
