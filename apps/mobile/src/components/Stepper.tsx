import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface StepperProps {
  /** Names the value for screen readers: the buttons are 减少<label> and 增加<label>. */
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  /** `raised` is for a stepper on a filled background. */
  variant?: 'filled' | 'raised';
}

/** Moves to the adjacent multiple of `range.step`. */
export function Stepper({
  label,
  value,
  range: { min, max, step },
  onChange,
  variant = 'filled',
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={`减少${label}`}
        variant={variant}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, (Math.ceil(value / step) - 1) * step))}
      />
      <LiveText variant="title" isTabular className="min-w-12 text-center">
        {value}
      </LiveText>
      <IconButton
        icon={Plus}
        label={`增加${label}`}
        variant={variant}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, (Math.floor(value / step) + 1) * step))}
      />
    </View>
  );
}
