import { type ReactElement, useState } from 'react';

import type { PeriodUnit } from '../../domain/period';
import type { DailyTotals } from '../../domain/statistics';
import { AccuracyChart } from './AccuracyChart';
import { listDateLabels } from './chartText';
import { MinutesChart } from './MinutesChart';

const PERIOD_LABELS = { day: '这 7 天', week: '这一周', month: '这个月' };

interface PeriodChartsProps {
  unit: PeriodUnit;
  /** A local date of the period. */
  date: string;
  today: string;
  days: DailyTotals[];
}

/** Holds the day that both charts select, so that a drag renders nothing else. */
export function PeriodCharts({ unit, date, today, days }: PeriodChartsProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const data = {
    days,
    dateLabels: listDateLabels(unit, days, unit === 'day' ? date : today),
    periodLabel: PERIOD_LABELS[unit],
    today,
    selectedDate,
    onSelectDate: setSelectedDate,
  };
  return (
    <>
      <MinutesChart data={data} />
      <AccuracyChart data={data} />
    </>
  );
}
