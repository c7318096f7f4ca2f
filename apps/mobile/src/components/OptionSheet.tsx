import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { SelectionProps } from './options';
import { Sheet, type SheetControlProps } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface OptionSheetProps<Value> extends SheetControlProps, SelectionProps<Value> {
  title: string;
}

/** A picker that closes when an option is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function chooseValue(chosenValue: Value): void {
    onChange(chosenValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              className={`min-h-[52px] flex-row items-center rounded-button px-4 ${isSelected ? 'bg-primary-tint' : 'bg-transparent'}`}
              role="radio"
              aria-checked={isSelected}
              onPress={() => chooseValue(option.value)}
            >
              <Typography
                variant="heading"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'primary' : 'foreground'}
                className="flex-1"
              >
                {option.label}
              </Typography>
              {isSelected && <Icon source={Check} color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
