import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

const THUMB_TRAVEL = 20;

/** Draws the state of a switch. The row around it is the control, so the whole row is the target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION.pressDurationMs }) },
    ],
  }));
  return (
    <View className={`w-12 flex-row rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-on-cover" />
      </Animated.View>
    </View>
  );
}
