import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from './options';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-button bg-fill px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            fillsContainer
            containerClassName="min-h-11 flex-1 py-[3px]"
            className={`justify-center rounded-[9px] px-1 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Typography
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'foreground' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
