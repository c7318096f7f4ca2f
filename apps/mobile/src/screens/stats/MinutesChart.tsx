import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Typography } from '../../components/Typography';
import { calculateMinuteAxis } from '../../domain/chartAxis';
import type { DailyTotals } from '../../domain/statistics';
import { useAppSelector } from '../../store/hooks';
import { selectFirstRecordDate } from '../../store/stats/statsSelectors';
import { useTheme } from '../../theme/ThemeProvider';
import { describeAverageMinutes, describeMinutes, summarizeMinutes } from './chartText';
import { DailyChart, type DailyChartData } from './DailyChart';
import { LegendDot } from './LegendDot';
import { StatsSection } from './StatsSection';
import { MIN_BAR_HEIGHT, useChartLayout } from './useChartLayout';

/** Side by side rather than stacked, because study time can overlap with a focus session. */
const SERIES = [
  { label: '学习', color: 'chart', getMinutes: (day: DailyTotals) => day.durationSeconds / 60 },
  { label: '专注', color: 'chart-secondary', getMinutes: (day: DailyTotals) => day.focusMinutes },
] as const;

/** As fractions of the column width. */
const BAR_WIDTH_RATIO = 0.3;
const BAR_GAP_RATIO = 0.05;

export function MinutesChart({ data }: { data: DailyChartData }): ReactElement {
  const { days, periodLabel, today } = data;
  const { colors } = useTheme();
  const firstRecordDate = useAppSelector(selectFirstRecordDate);
  const averagedDays = days.filter(({ date }) => date >= firstRecordDate && date <= today);
  const axis = calculateMinuteAxis(SERIES.flatMap((series) => days.map(series.getMinutes)));
  const layout = useChartLayout(days.length, axis);
  const barWidth = layout.columnWidth * BAR_WIDTH_RATIO;
  const barGap = layout.columnWidth * BAR_GAP_RATIO;

  function renderBars(day: DailyTotals, dayIndex: number): ReactElement[] {
    const drawnSeries = SERIES.filter((series) => series.getMinutes(day) > 0);
    const groupWidth = drawnSeries.length * (barWidth + barGap) - barGap;
    return drawnSeries.map(({ color, getMinutes }, barIndex) => {
      const height = Math.max(MIN_BAR_HEIGHT, layout.getY(0) - layout.getY(getMinutes(day)));
      return (
        <Rect
          key={`${day.date} ${color}`}
          testID="minutes-bar"
          x={layout.getX(dayIndex) - groupWidth / 2 + barIndex * (barWidth + barGap)}
          y={layout.getY(0) - height}
          width={barWidth}
          height={height}
          rx={Math.min(3, barWidth / 2, height / 2)}
          fill={colors[color]}
        />
      );
    });
  }

  const bars = days.flatMap(renderBars);
  const overview = `${periodLabel}${describeAverageMinutes(averagedDays)}`;
  const legend = SERIES.map(({ label, color }) => (
    <View key={label} aria-hidden className="flex-row items-center gap-1">
      <LegendDot color={color} />
      <Typography variant="caption" color="muted">
        {label}
      </Typography>
    </View>
  ));

  return (
    <StatsSection title="每日时长" trailing={legend}>
      <DailyChart
        data={data}
        layout={layout}
        caption={bars.length === 0 ? '每天学习和专注的分钟数' : overview}
        emptyMessage={bars.length === 0 ? overview : null}
        summary={summarizeMinutes(averagedDays, periodLabel)}
        describeDay={describeMinutes}
      >
        {bars}
      </DailyChart>
    </StatsSection>
  );
}
