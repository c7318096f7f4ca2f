import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { JlptLevel } from '../../api/generated/types.gen';
import { zJlptLevel } from '../../api/generated/zod.gen';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/ThemeProvider';
import { COVER_COLORS } from '../../theme/tokens';

const SIZES = {
  regular: { width: 46, height: 58, variant: 'heading', labelClass: 'bottom-1 left-2' },
  large: { width: 69, height: 87, variant: 'large', labelClass: 'bottom-1.5 left-3' },
} as const;

interface PaperCoverProps {
  level: JlptLevel;
  size?: keyof typeof SIZES;
}

/** A page with a folded corner, in the colour of the level's word book. */
export function PaperCover({ level, size = 'regular' }: PaperCoverProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, variant, labelClass } = SIZES[size];
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox="0 0 46 58">
        <Path
          d="M6 0h26l14 14v38a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6z"
          fill={COVER_COLORS[zJlptLevel.options.indexOf(level)]}
        />
        <Path d="M32 0l14 14H36a4 4 0 0 1-4-4z" fill={colors['on-cover']} opacity={0.4} />
        <Path
          d="M9 14h14M9 21h22"
          stroke={colors['on-cover']}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.4}
        />
      </Svg>
      <Typography
        variant={variant}
        color="on-cover"
        allowFontScaling={false}
        className={`absolute ${labelClass}`}
      >
        {level}
      </Typography>
    </View>
  );
}
