import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { formatWeekday } from '../../domain/period';
import { useAppSelector } from '../../store/hooks';
import { selectDueForecast } from '../../store/stats/statsSelectors';
import { DateLabelText } from './ChartAxes';
import { StatsSection } from './StatsSection';
import { MAX_LABEL_FONT_SCALE, MIN_BAR_HEIGHT } from './useChartLayout';

const MAX_BAR_HEIGHT = 72;
const RELATIVE_DAY_LABELS = ['今天', '明天'];

export function DueForecast(): ReactElement {
  const days = useAppSelector(selectDueForecast);
  const totalCount = days.reduce((sum, day) => sum + day.dueCount, 0);
  const maxCount = Math.max(1, ...days.map((day) => day.dueCount));

  return (
    <StatsSection
      title={`未来 ${days.length} 天复习`}
      trailing={
        <Typography variant="caption" color="muted">
          {totalCount === 0 ? '没有要复习的词' : `共 ${formatCount(totalCount)} 个`}
        </Typography>
      }
    >
      <View className="flex-row items-end pt-2">
        {days.map(({ date, dueCount }, dayIndex) => {
          const label = RELATIVE_DAY_LABELS[dayIndex] ?? formatWeekday(date);
          const barClass = dayIndex === 0 ? 'bg-chart' : 'bg-chart-secondary';
          return (
            <View
              key={date}
              accessible
              role="group"
              aria-label={`${label}复习 ${dueCount} 个`}
              className="flex-1 items-center gap-1"
            >
              <Typography
                variant="caption"
                color={dueCount === 0 ? 'muted' : 'foreground'}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {formatCount(dueCount)}
              </Typography>
              <View
                className={`mb-1 w-6 rounded ${dueCount === 0 ? 'bg-border' : barClass}`}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxCount) }}
              />
              <DateLabelText text={label} isEmphasized={dayIndex === 0} />
            </View>
          );
        })}
      </View>
      {totalCount > 0 && (
        <Typography variant="caption" color="muted" className="pt-2 text-center">
          今天的数量包含稍后才到期的词
        </Typography>
      )}
    </StatsSection>
  );
}
