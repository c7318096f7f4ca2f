import type { ReactElement } from 'react';

import { Icon, type IconSource } from './Icon';
import { TONE_STYLES, type ToneStyle } from './tones';
import { Touchable } from './Touchable';

const VARIANT_STYLES = {
  plain: { backgroundClass: 'bg-transparent', color: 'foreground' },
  subtle: { backgroundClass: 'bg-transparent', color: 'secondary' },
  filled: { backgroundClass: 'bg-fill', color: 'foreground' },
  raised: { backgroundClass: 'bg-raised', color: 'foreground' },
  tinted: TONE_STYLES.primary,
} satisfies Record<string, ToneStyle>;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANT_STYLES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      containerClassName={`size-11 ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
      className={`size-11 items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Icon source={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </Touchable>
  );
}
