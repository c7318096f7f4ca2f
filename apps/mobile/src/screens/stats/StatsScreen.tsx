import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import type { Option } from '../../components/options';
import { PeriodPager } from '../../components/PeriodPager';
import { Screen, ScreenBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { getMonthStart } from '../../domain/calendar';
import { formatPeriod, type PeriodUnit } from '../../domain/period';
import { sumTotals } from '../../domain/statistics';
import { selectToday } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectChartDays, selectHasRecords } from '../../store/stats/statsSelectors';
import { CardCounts } from './CardCounts';
import { DueForecast } from './DueForecast';
import { PeriodCharts } from './PeriodCharts';
import { PeriodMetrics } from './PeriodMetrics';
import { StudyCalendar } from './StudyCalendar';
import { usePeriodSelection } from './usePeriodSelection';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'day', label: '日' },
  { value: 'week', label: '周' },
  { value: 'month', label: '月' },
];

const PAGER_LABELS = {
  day: { previous: '前一天', next: '后一天', current: '回到今天' },
  week: { previous: '上一周', next: '下一周', current: '回到本周' },
  month: { previous: '上个月', next: '下个月', current: '回到本月' },
};

export function StatsScreen(): ReactElement {
  const navigation = useNavigation();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const { date, hasPrevious, hasNext, showPrevious, showNext, showCurrent } =
    usePeriodSelection(unit);
  const today = useAppSelector(selectToday);
  const hasRecords = useAppSelector(selectHasRecords);
  const days = useAppSelector((state) => selectChartDays(state, unit, date));
  const totals = sumTotals(unit === 'day' ? days.filter((day) => day.date === date) : days);
  const monthStart = getMonthStart(date);
  const labels = PAGER_LABELS[unit];

  return (
    <Screen isTab>
      <TabTopBar title="统计">
        <View className="mr-2.5 w-[168px]">
          <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        </View>
      </TabTopBar>
      {/* The key resets the scroll position, so that a change of unit shows its figures. */}
      <ScreenBody key={unit}>
        {!hasRecords && (
          <Notice
            icon={Sprout}
            tone="primary"
            title="还没有学习记录"
            message="从第一个单词开始吧"
            action={{
              label: '去学习',
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        )}
        <View className="-mt-2 gap-1">
          <PeriodPager
            title={formatPeriod(unit, date, today)}
            previous={{ label: labels.previous, isDisabled: !hasPrevious, onPress: showPrevious }}
            next={{ label: labels.next, isDisabled: !hasNext, onPress: showNext }}
          />
          <PeriodMetrics totals={totals}>
            {hasNext && (
              <Touchable
                onPress={showCurrent}
                containerClassName="py-[5px]"
                className="rounded-full bg-primary-tint px-3.5 py-2"
              >
                <Typography variant="caption" weight="bold" color="primary">
                  {labels.current}
                </Typography>
              </Touchable>
            )}
          </PeriodMetrics>
        </View>
        <PeriodCharts unit={unit} date={date} today={today} days={days} />
        <Divider />
        <StudyCalendar key={monthStart} initialMonthStart={monthStart} />
        <Divider />
        <CardCounts />
        <Divider />
        <DueForecast />
      </ScreenBody>
    </Screen>
  );
}
