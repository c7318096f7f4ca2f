import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { JapaneseText } from '../../components/JapaneseText';
import { Emphasis, Typography, type TypographyProps } from '../../components/Typography';
import { splitUnderlinedSpans } from '../../domain/paperText';

const UNDERLINE_STYLE: TextStyle = { textDecorationLine: 'underline' };

interface PaperTextProps extends Omit<TypographyProps, 'children'> {
  text: string;
  isChinese?: boolean;
}

/** Underlines the parts of `text` in 【】. Screen readers get those parts as a hint. */
export function PaperText({
  text,
  isChinese = false,
  color = 'foreground',
  ...typographyProps
}: PaperTextProps): ReactElement {
  const TextComponent = isChinese ? Typography : JapaneseText;
  const spans = splitUnderlinedSpans(text);
  const underlinedParts = spans.filter((span) => span.isMarked).map((span) => span.text);
  return (
    <TextComponent
      color={color}
      accessibilityHint={
        underlinedParts.length > 0 ? `下線部：${underlinedParts.join('、')}` : undefined
      }
      {...typographyProps}
    >
      {spans.map((span, index) =>
        span.isMarked ? (
          <Emphasis key={index} color={color} style={UNDERLINE_STYLE}>
            {span.text}
          </Emphasis>
        ) : (
          span.text
        ),
      )}
    </TextComponent>
  );
}
