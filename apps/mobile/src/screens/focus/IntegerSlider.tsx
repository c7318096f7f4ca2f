import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

const SLIDER_STYLE = { height: 44 };

interface IntegerSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export function IntegerSlider({ label, value, range, onChange }: IntegerSliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      onValueChange={(nextValue) => onChange(Math.round(nextValue))}
      tapToSeek
      minimumTrackTintColor={colors.chart}
      // Android draws this part of the track translucent.
      maximumTrackTintColor={Platform.OS === 'android' ? colors.secondary : colors.border}
      thumbTintColor={colors.chart}
      style={SLIDER_STYLE}
    />
  );
}
