import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import { Typography } from '../../components/Typography';
import type { Axis } from '../../domain/chartAxis';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_STYLES } from '../../theme/tokens';
import { type ChartLayout, MAX_LABEL_FONT_SCALE } from './useChartLayout';

const DATE_LABEL_WIDTH = 44;

export interface DateLabel {
  dayIndex: number;
  text: string;
  isEmphasized: boolean;
}

function listTicks({ min, max }: Axis): number[] {
  return [min, (min + max) / 2, max];
}

export function GridLines({ layout }: { layout: ChartLayout }): ReactElement[] {
  const { colors } = useTheme();
  return listTicks(layout.axis).map((tick) => (
    <Line
      key={tick}
      x2={layout.width}
      y1={layout.getY(tick)}
      y2={layout.getY(tick)}
      stroke={tick === layout.axis.min ? colors.border : colors.fill}
    />
  ));
}

interface ValueLabelsProps {
  layout: ChartLayout;
  suffix: string;
}

export function ValueLabels({ layout, suffix }: ValueLabelsProps): ReactElement[] {
  return listTicks(layout.axis).map((tick) => (
    <View
      key={tick}
      className="absolute right-0"
      style={{ top: layout.getY(tick) - TEXT_STYLES.micro.lineHeight / 2 }}
    >
      <Typography
        variant="micro"
        color="muted"
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {`${tick}${suffix}`}
      </Typography>
    </View>
  ));
}

interface DateLabelsProps {
  layout: ChartLayout;
  labels: DateLabel[];
}

export function DateLabels({ layout, labels }: DateLabelsProps): ReactElement {
  return (
    <View aria-hidden className="h-[18px]">
      {labels.map(({ dayIndex, ...label }) => (
        <View
          key={dayIndex}
          className="absolute items-center"
          style={{ left: layout.getX(dayIndex) - DATE_LABEL_WIDTH / 2, width: DATE_LABEL_WIDTH }}
        >
          <DateLabelText {...label} />
        </View>
      ))}
    </View>
  );
}

export function DateLabelText({ text, isEmphasized }: Omit<DateLabel, 'dayIndex'>): ReactElement {
  return (
    <Typography
      variant="micro"
      weight={isEmphasized ? 'bold' : 'regular'}
      color={isEmphasized ? 'foreground' : 'muted'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    >
      {text}
    </Typography>
  );
}
