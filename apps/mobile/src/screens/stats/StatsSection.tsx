import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';

interface StatsSectionProps {
  title: string;
  /** A legend or a total, beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function StatsSection({ title, trailing, children }: StatsSectionProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Typography role="heading" variant="heading" className="grow">
          {title}
        </Typography>
        {trailing}
      </View>
      {children}
    </View>
  );
}
