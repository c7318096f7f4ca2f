import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getHeadword, type StudyWord } from '../domain/studyWord';
import type { ColorRole } from '../theme/tokens';
import { JapaneseText } from './JapaneseText';

interface WordTitleProps {
  word: Pick<StudyWord, 'kanji' | 'kana'>;
  color?: ColorRole;
}

/** The first line of a word's row: the headword, and its reading if that differs. */
export function WordTitle({ word, color }: WordTitleProps): ReactElement {
  const headword = getHeadword(word);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <JapaneseText variant="title" color={color} className="max-w-full">
        {headword}
      </JapaneseText>
      {headword !== word.kana && (
        <JapaneseText variant="caption" color="muted" className="max-w-full">
          {word.kana}
        </JapaneseText>
      )}
    </View>
  );
}
