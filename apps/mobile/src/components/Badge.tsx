import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { type Tone, TONE_STYLES } from './tones';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon !== undefined && <Icon source={icon} size={13} color={color} />}
      <Typography variant="micro" weight="bold" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}

export function PremiumBadge(): ReactElement {
  return <Badge label="会员" tone="warning" icon={Lock} />;
}
