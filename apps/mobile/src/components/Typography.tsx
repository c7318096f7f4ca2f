import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { type ColorRole, TEXT_STYLES, type TextVariant } from '../theme/tokens';

/** Text that is already large grows less with the system font scale. */
const MAX_FONT_SCALE = { large: 1.3, regular: 2 };

const WEIGHT_STYLES = { regular: { fontWeight: '400' }, bold: { fontWeight: '700' } } as const;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof WEIGHT_STYLES;
  /** Equal-width digits, for counters and timers. */
  isTabular?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.large.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.large : MAX_FONT_SCALE.regular}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && WEIGHT_STYLES[weight],
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}

interface EmphasisProps extends TextProps {
  color?: ColorRole;
}

/** A bold span that inherits the size and the font of the text around it. */
export function Emphasis({ color = 'primary', style, ...textProps }: EmphasisProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[WEIGHT_STYLES.bold, { color: colors[color] }, style]} />;
}
