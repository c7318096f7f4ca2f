import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { listMonthWeeks, WEEKDAY_LABELS } from '../domain/calendar';
import { Typography } from './Typography';

interface MonthGridProps {
  /** Any local date of the month. */
  monthDate: string;
  renderDay: (date: string, dayOfMonth: number) => ReactNode;
}

export function MonthGrid({ monthDate, renderDay }: MonthGridProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_LABELS.map((label) => (
          <Typography key={label} variant="micro" color="muted" className="flex-1 text-center">
            {label}
          </Typography>
        ))}
      </View>
      {listMonthWeeks(monthDate).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} className="h-11 flex-1 items-center justify-center">
              {date !== null && renderDay(date, Number(date.slice(-2)))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
