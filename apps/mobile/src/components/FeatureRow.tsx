import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Typography } from './Typography';

interface FeatureRowProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  description: string;
}

export function FeatureRow({ icon, tone, title, description }: FeatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Typography variant="heading">{title}</Typography>
        <Typography variant="caption" color="muted">
          {description}
        </Typography>
      </View>
    </View>
  );
}
