import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../../components/Icon';
import { TONE_STYLES, type ToneStyle } from '../../components/tones';
import { Typography } from '../../components/Typography';

const VARIANT_STYLES = {
  neutral: TONE_STYLES.neutral,
  tinted: TONE_STYLES.primary,
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  danger: { backgroundClass: 'bg-danger', color: 'on-primary' },
} satisfies Record<string, ToneStyle>;

export interface MarkerStyle {
  variant: keyof typeof VARIANT_STYLES;
  /** Drawn instead of the number. */
  icon?: IconSource;
}

/** The circled number of an option or a section. */
export function NumberMarker({
  value,
  variant,
  icon,
}: MarkerStyle & { value: number }): ReactElement {
  const { backgroundClass, color } = VARIANT_STYLES[variant];
  return (
    <View className={`size-7 items-center justify-center rounded-full ${backgroundClass}`}>
      {icon === undefined ? (
        <Typography color={color} isTabular allowFontScaling={false}>
          {value}
        </Typography>
      ) : (
        <Icon source={icon} size={16} color={color} />
      )}
    </View>
  );
}
