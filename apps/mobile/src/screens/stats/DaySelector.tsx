import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDateWithoutYear } from '../../domain/period';
import type { DailyTotals } from '../../domain/statistics';

/** A drag selects days after this horizontal distance, and scrolls after this vertical one. */
const DRAG_THRESHOLD = 10;

interface DaySelectorProps {
  /** The selectable days, from the first column on. */
  days: DailyTotals[];
  columnWidth: number;
  describeDay: (day: DailyTotals) => string;
  /** `date` is null for a tap outside the selectable columns. */
  onTap: (date: string | null) => void;
  onDrag: (date: string) => void;
}

/**
 * Covers a plot, maps touches to dates and gives screen readers the values of each day. It accepts
 * a drag because the columns of a month are narrower than a finger.
 */
export function DaySelector({
  days,
  columnWidth,
  describeDay,
  onTap,
  onDrag,
}: DaySelectorProps): ReactElement {
  const findDateAt = (x: number): string | null => days[Math.floor(x / columnWidth)]?.date ?? null;

  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap(findDateAt(x)));

  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const date = findDateAt(x);
      if (date !== null) {
        onDrag(date);
      }
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View collapsable={false} className="absolute inset-0 flex-row">
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="group"
            aria-label={`${formatDateWithoutYear(day.date)}，${describeDay(day)}`}
            style={{ width: columnWidth }}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
