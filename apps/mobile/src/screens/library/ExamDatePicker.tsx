import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { MonthGrid } from '../../components/MonthGrid';
import { PeriodPager } from '../../components/PeriodPager';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatMonth, getMonthStart } from '../../domain/calendar';
import { listJlptDates } from '../../domain/examPlan';
import { formatDate } from '../../domain/formatting';

const MAX_MONTHS_AHEAD = 24;

interface ExamDatePickerProps {
  today: string;
  value: string | null;
  onChange: (date: string) => void;
}

export function ExamDatePicker({ today, value, onChange }: ExamDatePickerProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));

  function chooseDate(date: string): void {
    setMonthStart(getMonthStart(date));
    onChange(date);
  }

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const isSelected = date === value;
    const isPast = date <= today;
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date, today)}
        aria-checked={isSelected}
        disabled={isPast}
        onPress={() => chooseDate(date)}
        containerClassName={`h-11 w-full items-center py-0.5 ${isPast ? 'opacity-30' : 'opacity-100'}`}
        className={`size-10 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Typography
          isTabular
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'on-primary' : 'foreground'}
        >
          {dayOfMonth}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {listJlptDates(today).map((date) => (
          <Button
            key={date}
            label="JLPT"
            caption={formatDate(date, today)}
            variant={date === value ? 'tinted' : 'secondary'}
            onPress={() => chooseDate(date)}
            flex={1}
          />
        ))}
      </View>
      <PeriodPager
        title={formatMonth(monthStart)}
        previous={{
          label: '上个月',
          isDisabled: monthStart <= today,
          onPress: () => setMonthStart(getMonthStart(monthStart, -1)),
        }}
        next={{
          label: '下个月',
          isDisabled: monthStart >= getMonthStart(today, MAX_MONTHS_AHEAD),
          onPress: () => setMonthStart(getMonthStart(monthStart, 1)),
        }}
      />
      <MonthGrid monthDate={monthStart} renderDay={renderDay} />
    </View>
  );
}
