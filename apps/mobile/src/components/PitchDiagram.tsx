import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { listPitchLevels } from '../domain/pitchAccent';
import { useTheme } from '../theme/ThemeProvider';
import { GUTTER, TEXT_STYLES } from '../theme/tokens';
import { JapaneseText } from './JapaneseText';

const MAX_CELL_WIDTH = 46;
const LINE_HEIGHT = 26;
const HIGH_Y = 6;
const LOW_Y = 20;

interface PitchDiagramProps {
  morae: string[];
  accent: number;
}

/** A line over the morae. The hollow last point is the pitch of a following particle. */
export function PitchDiagram({ morae, accent }: PitchDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  // One empty cell on the left balances the particle's cell, so the kana stay centred.
  const cellCount = morae.length + 2;
  const cellWidth = Math.min(MAX_CELL_WIDTH, Math.floor((width - 2 * GUTTER) / cellCount));
  const longestMoraLength = Math.max(...morae.map((mora) => mora.length));
  const fontSize = Math.min(TEXT_STYLES.large.fontSize, cellWidth / longestMoraLength - 1);
  const points = listPitchLevels(morae.length, accent).map((isHigh, moraIndex) => ({
    x: (moraIndex + 1.5) * cellWidth,
    y: isHigh ? HIGH_Y : LOW_Y,
  }));

  return (
    <View accessible role="img" aria-label={morae.join('')} accessibilityLanguage="ja-JP">
      <Svg width={cellCount * cellWidth} height={LINE_HEIGHT} stroke={colors.chart} strokeWidth={2}>
        <Polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} fill="none" />
        {points.map(({ x, y }, moraIndex) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={3.5}
            fill={moraIndex < morae.length ? colors.chart : colors.page}
          />
        ))}
      </Svg>
      <View className="flex-row justify-center">
        {morae.map((mora, moraIndex) => (
          <JapaneseText
            key={moraIndex}
            variant="large"
            weight="regular"
            allowFontScaling={false}
            className="text-center"
            style={{ width: cellWidth, fontSize }}
          >
            {mora}
          </JapaneseText>
        ))}
      </View>
    </View>
  );
}
