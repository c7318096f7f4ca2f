import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { TONE_STYLES, type ToneStyle } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'warning' | 'danger' | 'text';

const VARIANT_STYLES: Record<ButtonVariant, ToneStyle> = {
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  secondary: { backgroundClass: 'bg-fill', color: 'foreground' },
  tinted: TONE_STYLES.primary,
  warning: TONE_STYLES.warning,
  danger: TONE_STYLES.danger,
  text: { backgroundClass: 'bg-transparent', color: 'primary' },
};

const SIZE_CLASSES = { regular: 'min-h-[54px] px-2', compact: 'min-h-11 px-4' };
const FLEX_CLASSES = { 1: 'flex-1', 2: 'flex-[2]', 3: 'flex-[3]' };

function getButtonStyle(variant: ButtonVariant, isDisabled: boolean): ToneStyle {
  if (!isDisabled) {
    return VARIANT_STYLES[variant];
  }
  return { backgroundClass: variant === 'text' ? 'bg-transparent' : 'bg-fill', color: 'muted' };
}

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  /** A second, smaller line under the label. */
  caption?: string;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Its share of a row's width. It also takes the height of the row. */
  flex?: keyof typeof FLEX_CLASSES;
  /** The margin or the minimum width. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  caption,
  icon,
  isDisabled = false,
  isLoading = false,
  flex,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundClass, color } = getButtonStyle(variant, isDisabled);
  return (
    <Touchable
      aria-label={caption === undefined ? label : `${label}，${caption}`}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      fillsContainer={flex !== undefined}
      containerClassName={`${flex === undefined ? '' : FLEX_CLASSES[flex]} ${className}`}
      className={`items-center justify-center rounded-button py-1.5 ${SIZE_CLASSES[size]} ${backgroundClass}`}
    >
      <View className="max-w-full flex-row items-center gap-2">
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon !== undefined && !isLoading && <Icon source={icon} size={20} color={color} />}
        <Typography variant="heading" color={color} className="shrink text-center">
          {label}
        </Typography>
      </View>
      {caption !== undefined && (
        <Typography variant="micro" color={color} className="text-center">
          {caption}
        </Typography>
      )}
    </Touchable>
  );
}
