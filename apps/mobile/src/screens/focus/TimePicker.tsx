import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { Typography } from '../../components/Typography';
import { stepTime } from '../../domain/reminder';

const PRESETS = [
  { label: '早上', presetTime: '08:00' },
  { label: '午休', presetTime: '12:30' },
  { label: '晚上', presetTime: '20:00' },
  { label: '睡前', presetTime: '22:30' },
];

interface TimePickerProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

export function TimePicker({ time, onChange }: TimePickerProps): ReactElement {
  return (
    <>
      <View className="flex-row items-center justify-center gap-3">
        <TimeField
          label="小时"
          digits={time.slice(0, 2)}
          onStep={(direction) => onChange(stepTime(time, 'hour', direction))}
        />
        <Typography aria-hidden variant="hero">
          :
        </Typography>
        <TimeField
          label="分钟"
          digits={time.slice(3)}
          onStep={(direction) => onChange(stepTime(time, 'minute', direction))}
        />
      </View>
      <View className="flex-row gap-2">
        {PRESETS.map(({ label, presetTime }) => (
          <Button
            key={label}
            label={label}
            caption={presetTime}
            variant={presetTime === time ? 'tinted' : 'secondary'}
            onPress={() => onChange(presetTime)}
            flex={1}
          />
        ))}
      </View>
    </>
  );
}

interface TimeFieldProps {
  label: string;
  digits: string;
  onStep: (direction: 1 | -1) => void;
}

function TimeField({ label, digits, onStep }: TimeFieldProps): ReactElement {
  return (
    <View className="items-center">
      <IconButton icon={ChevronUp} label={`增加${label}`} onPress={() => onStep(1)} />
      <View className="min-w-24 items-center rounded-card bg-fill py-3">
        <LiveText variant="hero" isTabular>
          {digits}
        </LiveText>
      </View>
      <IconButton icon={ChevronDown} label={`减少${label}`} onPress={() => onStep(-1)} />
    </View>
  );
}
