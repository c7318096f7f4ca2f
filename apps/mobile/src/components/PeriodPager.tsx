import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface PagerAction {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

interface PeriodPagerProps {
  title: string;
  previous: PagerAction;
  next: PagerAction;
}

export function PeriodPager({ title, previous, next }: PeriodPagerProps): ReactElement {
  return (
    <View className="-mx-2.5 flex-row items-center">
      <IconButton icon={ChevronLeft} {...previous} />
      <LiveText variant="heading" className="flex-1 text-center">
        {title}
      </LiveText>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
