import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Headword } from '../../components/Headword';
import { JapaneseText } from '../../components/JapaneseText';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { getGloss, getHeadword, type StudyWord } from '../../domain/studyWord';
import { ExampleSentence } from '../common/ExampleSentence';

/** Unlike the study card, it has no speech button, which would interrupt the player. */
export function CurrentWord({ word }: { word: StudyWord }): ReactElement {
  const isCompact = useIsCompact();
  const headword = getHeadword(word);

  return (
    <>
      <View className={`grow justify-center ${isCompact ? 'gap-3' : 'gap-5'}`}>
        <View>
          <Headword text={headword} />
          {headword !== word.kana && (
            <JapaneseText
              variant="large"
              weight="regular"
              color="secondary"
              className="text-center"
            >
              {word.kana}
            </JapaneseText>
          )}
        </View>
        <View className="h-px w-10 self-center bg-border" />
        <View className="gap-1">
          <Typography variant="title" className="text-center">
            {getGloss(word)}
          </Typography>
          {word.pos !== '' && (
            <Typography variant="caption" color="muted" className="text-center">
              {word.pos}
            </Typography>
          )}
        </View>
      </View>
      {word.exampleJa !== null && !isCompact && (
        <View className="gap-1 rounded-card border border-border bg-surface p-4">
          <ExampleSentence word={word} sentence={word.exampleJa} isCentered />
        </View>
      )}
    </>
  );
}
