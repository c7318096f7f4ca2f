import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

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
      <Typography variant="heading" aria-live="polite" className="flex-1 text-center">
        {title}
      </Typography>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
