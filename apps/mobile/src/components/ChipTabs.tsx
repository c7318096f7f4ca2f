import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { SelectionProps } from './options';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A row of filters that scrolls from one screen edge to the other. */
export function ChipTabs<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="tablist" className="flex-row gap-2 px-4">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              containerClassName="py-[5px]"
              className={`rounded-full px-3.5 py-2 ${isSelected ? 'bg-foreground' : 'bg-fill'}`}
            >
              <Typography variant="caption" weight="bold" color={isSelected ? 'page' : 'secondary'}>
                {option.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
