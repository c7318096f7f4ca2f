import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { getExplanation, getGloss, type StudyWord } from '../../domain/studyWord';
import { ExampleSentence } from './ExampleSentence';
import { SpeechButton } from './SpeechButton';

/** A longer gloss is a sentence, and is set as one. */
const MAX_SHORT_GLOSS_LENGTH = 28;

export function WordMeaning({ word }: { word: StudyWord }): ReactElement {
  const gloss = getGloss(word);
  const explanation = getExplanation(word);
  return (
    <View className="gap-4">
      <View className="gap-0.5 px-1">
        {word.pos !== '' && (
          <Typography variant="caption" color="muted">
            {word.pos}
          </Typography>
        )}
        <Typography variant={gloss.length > MAX_SHORT_GLOSS_LENGTH ? 'sentence' : 'large'}>
          {gloss}
        </Typography>
      </View>
      {explanation !== '' && <Paragraph title="用法" text={explanation} />}
      {word.exampleJa !== null && <Example word={word} sentence={word.exampleJa} />}
      {word.note ? <Paragraph title="笔记" text={word.note} /> : null}
    </View>
  );
}

function Paragraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View className="gap-1 px-1">
      <Typography variant="caption" color="muted">
        {title}
      </Typography>
      <Typography variant="paragraph">{text}</Typography>
    </View>
  );
}

function Example({ word, sentence }: { word: StudyWord; sentence: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-card bg-fill py-4 pl-4 pr-1">
      <View className="flex-1 gap-1">
        <ExampleSentence word={word} sentence={sentence} />
      </View>
      <SpeechButton text={sentence} label="朗读例句" variant="subtle" />
    </View>
  );
}
