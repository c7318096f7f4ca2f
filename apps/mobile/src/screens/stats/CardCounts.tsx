import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectCardCounts } from '../../store/stats/statsSelectors';
import { useTheme } from '../../theme/ThemeProvider';
import { LegendDot } from './LegendDot';
import { StatsSection } from './StatsSection';

const STATE_ROWS = [
  { state: 'mastered', color: 'chart', opacity: 1, label: '已掌握', description: '不再安排复习' },
  {
    state: 'review',
    color: 'chart',
    opacity: 0.6,
    label: '巩固中',
    description: '复习间隔逐渐拉长',
  },
  {
    state: 'learning',
    color: 'chart',
    opacity: 0.3,
    label: '识记中',
    description: '半天之内就要复习',
  },
  { state: 'new', color: 'border', opacity: 1, label: '未学', description: '当前词书和我的单词' },
] as const;

export function CardCounts(): ReactElement {
  const { colors } = useTheme();
  const counts = useAppSelector(selectCardCounts);
  const learnedCount = counts.learning + counts.review + counts.mastered;

  return (
    <StatsSection
      title="掌握情况"
      trailing={
        <Typography
          variant="caption"
          color="muted"
        >{`已学 ${formatCount(learnedCount)} 个`}</Typography>
      }
    >
      <View
        className={`my-2 h-3 flex-row gap-0.5 overflow-hidden rounded-full ${learnedCount === 0 ? 'bg-fill' : 'bg-transparent'}`}
      >
        {STATE_ROWS.filter(({ state }) => counts[state] > 0).map(({ state, color, opacity }) => (
          <View
            key={state}
            className="min-w-1"
            style={{ flexGrow: counts[state], backgroundColor: colors[color], opacity }}
          />
        ))}
      </View>
      {STATE_ROWS.map(({ state, color, opacity, label, description }) => (
        <View
          key={state}
          accessible
          role="group"
          aria-label={`${label} ${counts[state]} 个`}
          accessibilityHint={description}
          className="min-h-8 flex-row items-center gap-2"
        >
          <LegendDot color={color} opacity={opacity} />
          <Typography className="min-w-12">{label}</Typography>
          <Typography variant="caption" color="muted" className="flex-1">
            {description}
          </Typography>
          <Typography variant="heading" isTabular>
            {formatCount(counts[state])}
          </Typography>
        </View>
      ))}
    </StatsSection>
  );
}
