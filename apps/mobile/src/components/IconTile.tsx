import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { type Tone, TONE_STYLES } from './tones';

const SIZES = {
  regular: { className: 'size-11 rounded-button', iconSize: 22 },
  large: { className: 'size-[72px] rounded-sheet', iconSize: 32 },
};

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`items-center justify-center ${SIZES[size].className} ${backgroundClass}`}>
      <Icon source={icon} size={SIZES[size].iconSize} color={color} />
    </View>
  );
}
