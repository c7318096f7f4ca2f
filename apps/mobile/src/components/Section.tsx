import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface SectionProps {
  title: string;
  /** Omitted when the section heads a virtualised list. */
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Typography role="heading" variant="caption" color="muted">
        {title}
      </Typography>
      {children}
    </View>
  );
}
