import { WEEKDAY_LABELS } from '../../domain/calendar';
import { formatAccuracy, formatCount } from '../../domain/formatting';
import { formatDateWithoutYear, formatShortDate, type PeriodUnit } from '../../domain/period';
import { type DailyTotals, sumTotals, type Totals } from '../../domain/statistics';
import { roundToMinutes } from '../../domain/studyLog';
import type { DateLabel } from './ChartAxes';

/** `emphasizedDate` is the day of the Day view, and today in the other views. */
export function listDateLabels(
  unit: PeriodUnit,
  days: DailyTotals[],
  emphasizedDate: string,
): DateLabel[] {
  function getText(date: string, dayIndex: number): string | undefined {
    switch (unit) {
      case 'day':
        return formatShortDate(date);
      case 'week':
        return WEEKDAY_LABELS[dayIndex];
      case 'month':
        return dayIndex === 0 || dayIndex % 5 === 4 ? String(dayIndex + 1) : undefined;
    }
  }

  return days.flatMap(({ date }, dayIndex) => {
    const text = getText(date, dayIndex);
    return text === undefined ? [] : { dayIndex, text, isEmphasized: date === emphasizedDate };
  });
}

export function describeDuration(label: string, durationSeconds: number): string {
  const minuteCount = roundToMinutes(durationSeconds);
  return minuteCount === 0 && durationSeconds > 0
    ? `${label}不足 1 分钟`
    : `${label} ${minuteCount} 分钟`;
}

export function describeMinutes(totals: Pick<Totals, 'durationSeconds' | 'focusMinutes'>): string {
  return [
    describeDuration('学习', totals.durationSeconds),
    describeDuration('专注', totals.focusMinutes * 60),
  ].join(' · ');
}

function getTotalSeconds(totals: Totals): number {
  return totals.durationSeconds + totals.focusMinutes * 60;
}

export function describeAverageMinutes(days: DailyTotals[]): string {
  const totals = sumTotals(days);
  if (getTotalSeconds(totals) === 0) {
    return '没有学习或专注记录';
  }
  const average = {
    durationSeconds: totals.durationSeconds / days.length,
    focusMinutes: totals.focusMinutes / days.length,
  };
  return `平均每天${describeMinutes(average)}`;
}

export function summarizeMinutes(days: DailyTotals[], periodLabel: string): string {
  const [longestDay] = days
    .filter((day) => getTotalSeconds(day) > 0)
    .sort((first, second) => getTotalSeconds(second) - getTotalSeconds(first));
  const overview = `每日时长柱状图。${periodLabel}${describeAverageMinutes(days)}。`;
  return longestDay === undefined
    ? overview
    : `${overview}${formatDateWithoutYear(longestDay.date)}最长，${describeMinutes(longestDay)}。`;
}

export function describeAnswerCounts({ correct, total }: Totals): string {
  return total === 0
    ? '没有答题记录'
    : `共答 ${formatCount(total)} 次，答对 ${formatCount(correct)} 次`;
}

export function describeAccuracy({ correct, total }: Totals): string {
  return total === 0
    ? '没有答题'
    : `${formatAccuracy(correct, total)} · 答对 ${formatCount(correct)} / ${formatCount(total)}`;
}

export function summarizeAccuracy(days: DailyTotals[], periodLabel: string): string {
  const rankedDays = days
    .filter((day) => day.total > 0)
    .sort((first, second) => second.correct / second.total - first.correct / first.total)
    .map((day) => `${formatDateWithoutYear(day.date)} ${formatAccuracy(day.correct, day.total)}`);
  const overview = `正确率折线图。${periodLabel}${describeAnswerCounts(sumTotals(days))}。`;
  return rankedDays.length < 2
    ? overview
    : `${overview}最高 ${rankedDays[0]}，最低 ${rankedDays.at(-1)}。`;
}
