import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatDateWithoutYear } from '../../domain/period';

interface CalendarDayProps {
  date: string;
  dayOfMonth: number;
  isToday: boolean;
  isStudyDay: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** Only a study day can be pressed, and only study days reach screen readers. */
export function CalendarDay({
  date,
  dayOfMonth,
  isToday,
  isStudyDay,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const circleClass = `size-9 items-center justify-center rounded-full border-[1.5px] ${isToday ? 'border-primary' : 'border-transparent'}`;
  const textProps = { isTabular: true, maxFontSizeMultiplier: 1.3 };

  if (!isStudyDay) {
    return (
      <View aria-hidden className={circleClass}>
        <Typography {...textProps} color={isToday ? 'foreground' : 'muted'}>
          {dayOfMonth}
        </Typography>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDateWithoutYear(date)}，已学习`}
      onPress={onPress}
      containerClassName="w-full items-center py-1"
      className={`${circleClass} ${isSelected ? 'bg-primary' : 'bg-primary-tint'}`}
    >
      <Typography {...textProps} weight="bold" color={isSelected ? 'on-primary' : 'primary'}>
        {dayOfMonth}
      </Typography>
    </Touchable>
  );
}
