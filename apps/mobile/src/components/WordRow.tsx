import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getGloss, getHeadword, type StudyWord } from '../domain/studyWord';
import { JapaneseText } from './JapaneseText';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface WordRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  word: Pick<StudyWord, 'kanji' | 'kana' | 'meaningZh'>;
  /** A badge or an icon at the end of the row. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function WordRow({ word, accessory, ...touchableProps }: WordRowProps): ReactElement {
  const headword = getHeadword(word);
  return (
    <Touchable {...touchableProps} className="min-h-16 flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <JapaneseText variant="title" className="max-w-full">
            {headword}
          </JapaneseText>
          {headword !== word.kana && (
            <JapaneseText variant="caption" color="muted" className="max-w-full">
              {word.kana}
            </JapaneseText>
          )}
        </View>
        <Typography color="secondary" numberOfLines={1}>
          {getGloss(word)}
        </Typography>
      </View>
      {accessory}
    </Touchable>
  );
}
