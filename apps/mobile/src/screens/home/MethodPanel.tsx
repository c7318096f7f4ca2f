import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/ThemeProvider';

const REVIEW_X_POSITIONS = [6, 44, 106, 196];
const REVIEWED_CURVE = 'M6 8 Q16 38 44 48 V8 Q64 32 106 38 V8 Q140 25 196 28 V8 Q250 17 318 18';
const UNREVIEWED_CURVE = 'M44 48 Q100 70 318 74';

/** Shows a learner without a book how review works. The curve is an illustration, not data. */
export function MethodPanel(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-4">
      <View aria-hidden className="aspect-[324/80]">
        <Svg width="100%" height="100%" viewBox="0 0 324 80" fill="none">
          <Path d={`${REVIEWED_CURVE} V80 H6 Z`} fill={colors['primary-tint']} />
          <Path d={UNREVIEWED_CURVE} stroke={colors.outline} strokeDasharray="3 4" />
          <Path d={REVIEWED_CURVE} stroke={colors.chart} strokeWidth={2} strokeLinejoin="round" />
          {REVIEW_X_POSITIONS.map((x) => (
            <Circle
              key={x}
              cx={x}
              cy={8}
              r={4}
              fill={colors.surface}
              stroke={colors.chart}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <View className="gap-1">
        <Typography variant="heading">在快要忘记时复习</Typography>
        <Typography variant="caption" color="muted">
          每答对一次，间隔就拉长一些：从 5 分钟到 30 天
        </Typography>
      </View>
    </View>
  );
}
