import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { THEME_COLORS } from '../../theme/tokens';

/** The paths of assets/leaf.svg. */
const SILHOUETTE_PATH =
  'M84.5 8C70.5 18.5 51.5 13.5 34.5 23C16 33.3 11.1 53.5 19.8 68.6C29.5 54.6 43.5 44 60.5 35.5C41.5 48.5 24.5 65 13.9 87.2C12.4 90.4 17.2 92.7 18.8 89.6C20.9 85.6 23.3 81.9 26.1 78.4C41 85.8 61 82 73 67C86.5 50 84 29 84.5 8Z';
const LOWER_HALF_PATH =
  'M84.5 8C79.5 19.5 71 28.3 60.5 35.5C41.5 48.5 24.5 65 13.9 87.2C12.4 90.4 17.2 92.7 18.8 89.6C20.9 85.6 23.3 81.9 26.1 78.4C41 85.8 61 82 73 67C86.5 50 84 29 84.5 8Z';

/** The launcher icon, which has the same colours in both themes. */
export function AppMark(): ReactElement {
  const colors = THEME_COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={80} height={80} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.primary} />
        <G transform="translate(12 12) scale(0.76)" fill={colors['on-primary']}>
          <Path d={SILHOUETTE_PATH} opacity={0.72} />
          <Path d={LOWER_HALF_PATH} />
        </G>
      </Svg>
    </View>
  );
}
