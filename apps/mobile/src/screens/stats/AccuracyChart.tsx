import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import { calculatePercentAxis } from '../../domain/chartAxis';
import { sumTotals } from '../../domain/statistics';
import { useTheme } from '../../theme/ThemeProvider';
import { describeAccuracy, describeAnswerCounts, summarizeAccuracy } from './chartText';
import { DailyChart, type DailyChartData } from './DailyChart';
import { StatsSection } from './StatsSection';
import { useChartLayout } from './useChartLayout';

const MAX_POINT_RADIUS = 4;

/** A day without answers has no point, and the line is interrupted on both sides of it. */
export function AccuracyChart({ data }: { data: DailyChartData }): ReactElement {
  const { days, periodLabel, selectedDate } = data;
  const { colors } = useTheme();
  const points = days.flatMap(({ date, correct, total }, dayIndex) =>
    total === 0 ? [] : { date, dayIndex, percent: (100 * correct) / total },
  );
  const axis = calculatePercentAxis(points.map((point) => point.percent));
  const layout = useChartLayout(days.length, axis);
  const radius = Math.min(MAX_POINT_RADIUS, layout.columnWidth / 4);
  const stroke = { stroke: colors.chart, strokeWidth: radius < MAX_POINT_RADIUS ? 1.5 : 2 };
  const overview = `${periodLabel}${describeAnswerCounts(sumTotals(days))}`;

  return (
    <StatsSection title="正确率">
      <DailyChart
        data={data}
        layout={layout}
        valueSuffix="%"
        caption={points.length === 0 ? '每天答对的比例' : overview}
        emptyMessage={points.length === 0 ? overview : null}
        summary={summarizeAccuracy(days, periodLabel)}
        describeDay={describeAccuracy}
      >
        {points.map(({ date, dayIndex, percent }, pointIndex) => {
          const nextPoint = points[pointIndex + 1];
          return (
            nextPoint?.dayIndex === dayIndex + 1 && (
              <Line
                key={date}
                testID="accuracy-segment"
                x1={layout.getX(dayIndex)}
                y1={layout.getY(percent)}
                x2={layout.getX(nextPoint.dayIndex)}
                y2={layout.getY(nextPoint.percent)}
                {...stroke}
              />
            )
          );
        })}
        {points.map(({ date, dayIndex, percent }) => (
          <Circle
            key={date}
            testID="accuracy-point"
            cx={layout.getX(dayIndex)}
            cy={layout.getY(percent)}
            r={date === selectedDate ? radius + 1 : radius}
            fill={date === selectedDate ? colors.chart : colors.page}
            {...stroke}
          />
        ))}
      </DailyChart>
    </StatsSection>
  );
}
