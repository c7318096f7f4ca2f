import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getGloss, type StudyWord } from '../domain/studyWord';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { WordTitle } from './WordTitle';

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
  return (
    <Touchable {...touchableProps} className="min-h-16 flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <WordTitle word={word} />
        <Typography color="secondary" numberOfLines={1}>
          {getGloss(word)}
        </Typography>
      </View>
      {accessory}
    </Touchable>
  );
}
