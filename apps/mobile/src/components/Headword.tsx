import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { GUTTER, TEXT_STYLES } from '../theme/tokens';
import { fitFontSize } from './fitFontSize';
import { JapaneseText } from './JapaneseText';
import { useIsCompact } from './useIsCompact';

const { headword, display } = TEXT_STYLES;
const COMPACT_FONT_SIZE = 44;

interface HeadwordProps {
  text: string;
  maxFontSize?: number;
}

/** The large centred word. A long one shrinks to fit the screen, and only then wraps. */
export function Headword({ text, maxFontSize }: HeadwordProps): ReactElement {
  const { width } = useWindowDimensions();
  const defaultFontSize = useIsCompact() ? COMPACT_FONT_SIZE : headword.fontSize;
  const fontSize = fitFontSize(text, width - 3 * GUTTER, {
    min: display.fontSize,
    max: maxFontSize ?? defaultFontSize,
  });
  const lineHeight = Math.round((fontSize * headword.lineHeight) / headword.fontSize);
  return (
    <JapaneseText
      role="heading"
      variant="headword"
      allowFontScaling={false}
      className="text-center"
      style={{ fontSize, lineHeight }}
    >
      {text}
    </JapaneseText>
  );
}
