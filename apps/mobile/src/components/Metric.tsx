import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface MetricProps {
  label: string;
  value: string | number;
  unit?: string;
}

/** Screen readers get the label, the value and the unit as one phrase. */
export function Metric({ label, value, unit = '' }: MetricProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value} ${unit}`.trim()}
      className="flex-1"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Typography variant="display" isTabular>
          {value}
        </Typography>
        <Typography variant="caption" color="muted" isTabular>
          {unit}
        </Typography>
      </View>
      <Typography variant="caption" color="muted">
        {label}
      </Typography>
    </View>
  );
}

export function MetricPanel({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-2 rounded-card bg-fill p-4">{children}</View>;
}
