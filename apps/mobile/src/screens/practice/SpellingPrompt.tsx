import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { fitFontSize } from '../../components/fitFontSize';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { getGloss, type StudyWord } from '../../domain/studyWord';
import { GUTTER, TEXT_STYLES } from '../../theme/tokens';

const { hero, display, large, heading } = TEXT_STYLES;

interface SpellingPromptProps {
  word: StudyWord;
  borderClass: string;
  /** The content of the answer frame: the input, or the checked answer. */
  children: ReactNode;
}

/** The meaning and the answer frame, which keep their position when the answer is checked. */
export function SpellingPrompt({ word, borderClass, children }: SpellingPromptProps): ReactElement {
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const gloss = getGloss(word);
  const fontSize = fitFontSize(gloss, width - 3 * GUTTER, {
    min: (isCompact ? heading : large).fontSize,
    max: (isCompact ? display : hero).fontSize,
  });
  const lineHeight = Math.round((fontSize * hero.lineHeight) / hero.fontSize);

  return (
    <View className={isCompact ? 'gap-2 pt-0' : 'gap-7 pt-8'}>
      <View>
        <Typography variant="caption" color="muted" className="text-center">
          {word.bookId === null ? '我的单词' : word.pos}
        </Typography>
        <Typography
          role="heading"
          variant="hero"
          className="text-center"
          style={{ fontSize, lineHeight }}
        >
          {gloss}
        </Typography>
      </View>
      <View
        className={`justify-center rounded-card border bg-surface ${borderClass} ${isCompact ? 'min-h-12' : 'min-h-[68px]'}`}
      >
        {children}
      </View>
    </View>
  );
}
