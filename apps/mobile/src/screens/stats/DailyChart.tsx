import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Emphasis, Typography } from '../../components/Typography';
import { formatDateWithoutYear } from '../../domain/period';
import type { DailyTotals } from '../../domain/statistics';
import { useTheme } from '../../theme/ThemeProvider';
import { type DateLabel, DateLabels, GridLines, ValueLabels } from './ChartAxes';
import { DaySelector } from './DaySelector';
import type { ChartLayout } from './useChartLayout';

/** What the charts of one period share. */
export interface DailyChartData {
  days: DailyTotals[];
  dateLabels: DateLabel[];
  /** Names `days` in a sentence, such as 这一周. */
  periodLabel: string;
  today: string;
  selectedDate: string | null;
  onSelectDate: (date: string | null) => void;
}

interface DailyChartProps {
  data: DailyChartData;
  layout: ChartLayout;
  valueSuffix?: string;
  /** Above the plot while no day is selected. */
  caption: string;
  /** Centred in a plot that has no values. */
  emptyMessage: string | null;
  /** Replaces the plot for screen readers. */
  summary: string;
  describeDay: (day: DailyTotals) => string;
  /** The SVG elements that draw the values. */
  children: ReactNode;
}

/** The frame of a chart with one column a day. */
export function DailyChart({
  data,
  layout,
  valueSuffix = '',
  caption,
  emptyMessage,
  summary,
  describeDay,
  children,
}: DailyChartProps): ReactElement {
  const { days, dateLabels, today, selectedDate, onSelectDate } = data;
  const { width, height, columnWidth } = layout;
  const { colors } = useTheme();
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);
  const selectedDay = days[selectedIndex];

  return (
    <View>
      <View className="min-h-[26px] flex-row">
        {selectedDay === undefined ? (
          <Typography variant="caption" color="muted" className="shrink">
            {caption}
          </Typography>
        ) : (
          <>
            {/* The spacers keep the tooltip above its column and inside the chart. */}
            <View style={{ flexGrow: selectedIndex }} />
            <View className="shrink rounded-input bg-fill px-2.5 py-1">
              <Typography variant="caption" isTabular>
                <Emphasis color="foreground">{formatDateWithoutYear(selectedDay.date)}</Emphasis>
                {` · ${describeDay(selectedDay)}`}
              </Typography>
            </View>
            <View style={{ flexGrow: days.length - 1 - selectedIndex }} />
          </>
        )}
      </View>
      <View>
        <View accessible role="img" aria-label={summary}>
          <Svg width={width} height={height}>
            {selectedDay !== undefined && (
              <Rect
                x={selectedIndex * columnWidth}
                y={3}
                width={columnWidth}
                height={height - 6}
                rx={Math.min(8, columnWidth / 2)}
                fill={colors.fill}
              />
            )}
            <GridLines layout={layout} />
            {children}
          </Svg>
          <ValueLabels layout={layout} suffix={valueSuffix} />
          {emptyMessage !== null && (
            <View
              className="absolute inset-y-0 left-0 items-center justify-center"
              style={{ width }}
            >
              <View className="rounded-full bg-fill px-3 py-1.5">
                <Typography variant="caption" color="secondary" className="text-center">
                  {emptyMessage}
                </Typography>
              </View>
            </View>
          )}
        </View>
        <DaySelector
          days={days.filter((day) => day.date <= today)}
          columnWidth={columnWidth}
          describeDay={describeDay}
          onTap={(date) => onSelectDate(date === selectedDate ? null : date)}
          onDrag={onSelectDate}
        />
      </View>
      <DateLabels layout={layout} labels={dateLabels} />
    </View>
  );
}
