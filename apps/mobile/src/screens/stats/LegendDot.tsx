import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColorRole } from '../../theme/tokens';

interface LegendDotProps {
  color: ColorRole;
  opacity?: number;
}

export function LegendDot({ color, opacity }: LegendDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[color], opacity }} />
  );
}
