import { useState } from 'react';

import { getPeriod, type PeriodUnit } from '../../domain/period';
import { addDays } from '../../domain/time';
import { selectToday } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFirstRecordDate } from '../../store/stats/statsSelectors';

interface PeriodSelection {
  /** A local date of the selected period. */
  date: string;
  hasPrevious: boolean;
  hasNext: boolean;
  showPrevious: () => void;
  showNext: () => void;
  showCurrent: () => void;
}

/** Pages between the period of the first record and the current period. */
export function usePeriodSelection(unit: PeriodUnit): PeriodSelection {
  const today = useAppSelector(selectToday);
  const firstRecordDate = useAppSelector(selectFirstRecordDate);
  // Null selects the current period, which then advances at midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const date = pastDate ?? today;
  const { startDate, endDate } = getPeriod(unit, date);

  function showDate(targetDate: string): void {
    setPastDate(getPeriod(unit, targetDate).endDate < today ? targetDate : null);
  }

  return {
    date,
    hasPrevious: startDate > firstRecordDate,
    hasNext: endDate < today,
    showPrevious: () => showDate(addDays(startDate, -1)),
    showNext: () => showDate(addDays(endDate, 1)),
    showCurrent: () => showDate(today),
  };
}
