import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

const PRESSED_OPACITY = 0.8;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** Positions the control in its parent, such as `flex-1`. */
  containerClassName?: string;
  /** Styles the surface that shrinks while pressed. */
  className?: string;
  /**
   * Stretches the surface to the container's height. The container's width must not depend on its
   * content, or Yoga, unlike CSS, expands it to all the available height.
   */
  fillsContainer?: boolean;
  children: ReactNode;
}

export function Touchable({
  containerClassName = '',
  className = '',
  fillsContainer = false,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const fillStyle = { flexGrow: fillsContainer ? 1 : 0 };
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - MOTION.pressedScale) }],
  }));

  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={containerClassName}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: MOTION.pressDurationMs }))}
      onPressOut={() => pressProgress.set(withSpring(0))}
    >
      <Animated.View style={[fillStyle, animatedStyle]}>
        <View className={className} style={fillStyle}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
