import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control around an icon carries the accessibility label. */
export function Icon({
  source: Source,
  size = 22,
  color = 'foreground',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
