import type { ReactElement } from 'react';

import { JapaneseText } from '../../components/JapaneseText';
import { Emphasis, Typography } from '../../components/Typography';
import { splitExampleSentence } from '../../domain/exampleSentence';
import type { StudyWord } from '../../domain/studyWord';

interface ExampleSentenceProps {
  word: StudyWord;
  sentence: string;
  isCentered?: boolean;
}

/** The Japanese sentence with the word emphasized, and its translation. */
export function ExampleSentence({
  word,
  sentence,
  isCentered,
}: ExampleSentenceProps): ReactElement {
  const { before, match, after } = splitExampleSentence(sentence, word);
  const alignmentClass = isCentered ? 'text-center' : 'text-left';
  return (
    <>
      <JapaneseText variant="sentence" className={alignmentClass}>
        {before}
        <Emphasis>{match}</Emphasis>
        {after}
      </JapaneseText>
      {word.exampleZh !== null && (
        <Typography color="secondary" className={alignmentClass}>
          {word.exampleZh}
        </Typography>
      )}
    </>
  );
}
