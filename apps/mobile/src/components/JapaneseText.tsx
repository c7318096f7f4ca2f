import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Typography, type TypographyProps } from './Typography';

/** The Android application sets the Japanese text locale on every view with this id. */
export const JAPANESE_NATIVE_ID = Platform.select({ android: 'japanese-text' });

export const JAPANESE_FONT_STYLE = {
  fontFamily: Platform.select({ ios: 'Hiragino Sans', default: 'JapaneseSans' }),
  // Android would pad an input to the tallest glyph of Noto Sans CJK, which is almost 3 em.
  includeFontPadding: false,
};

/**
 * Keeps the Japanese shapes of 直 and 骨 on a Chinese-language phone. It must be the outermost
 * text element; put Chinese text in a sibling.
 */
export function JapaneseText({ style, ...typographyProps }: TypographyProps): ReactElement {
  return (
    <Typography
      nativeID={JAPANESE_NATIVE_ID}
      accessibilityLanguage="ja-JP"
      {...typographyProps}
      style={[JAPANESE_FONT_STYLE, style]}
    />
  );
}
