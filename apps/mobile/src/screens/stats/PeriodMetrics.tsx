import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Metric } from '../../components/Metric';
import { formatAccuracy, formatCount } from '../../domain/formatting';
import type { Totals } from '../../domain/statistics';
import { roundToMinutes } from '../../domain/studyLog';

interface PeriodMetricsProps {
  totals: Totals;
  /** Fills the sixth cell of the grid. */
  children: ReactNode;
}

export function PeriodMetrics({ totals, children }: PeriodMetricsProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row">
        <Metric label="新词" value={formatCount(totals.newCount)} unit="个" />
        <Metric label="复习" value={formatCount(totals.reviewCount)} unit="次" />
        <Metric
          label="正确率"
          value={formatAccuracy(totals.correct, totals.total).replace('%', '')}
          unit={totals.total > 0 ? '%' : ''}
        />
      </View>
      <View className="flex-row">
        <Metric
          label="学习"
          value={formatCount(roundToMinutes(totals.durationSeconds))}
          unit="分钟"
        />
        <Metric label="专注" value={formatCount(totals.focusMinutes)} unit="分钟" />
        <View className="flex-1 items-start justify-center">{children}</View>
      </View>
    </View>
  );
}
