import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { JapaneseText } from '../../components/JapaneseText';
import { PitchDiagram } from '../../components/PitchDiagram';
import { Typography } from '../../components/Typography';
import { convertToRomaji, splitMorae } from '../../domain/kana';
import { getPitchPatternName } from '../../domain/pitchAccent';
import { getHeadword, getSpokenText, type StudyWord } from '../../domain/studyWord';
import { SpeechButton } from './SpeechButton';

interface WordReadingProps {
  word: StudyWord;
  /** Draws the pitch accent over the kana and names its pattern, if the word has one. */
  hasPitchDiagram?: boolean;
  /** Puts the speech button beside the reading instead of under it. */
  isCompact?: boolean;
}

export function WordReading({ word, hasPitchDiagram, isCompact }: WordReadingProps): ReactElement {
  const { kana, pitchAccent } = word;
  const romaji = convertToRomaji(kana);
  const morae = splitMorae(kana);
  const isDiagramShown = hasPitchDiagram === true && pitchAccent !== null && romaji !== null;
  const patternSuffix = isDiagramShown
    ? ` · ${getPitchPatternName(morae.length, pitchAccent)}`
    : '';

  return (
    <View className={`items-center justify-center gap-3 ${isCompact ? 'flex-row' : 'flex-col'}`}>
      <View className="max-w-full shrink items-center">
        {isDiagramShown && <PitchDiagram morae={morae} accent={pitchAccent} />}
        {!isDiagramShown && getHeadword(word) !== kana && (
          <JapaneseText variant="large" weight="regular" className="text-center">
            {kana}
          </JapaneseText>
        )}
        <View className="max-w-full flex-row items-center gap-2">
          {romaji !== null && (
            <Typography color="muted" className="shrink text-center">
              {romaji}
            </Typography>
          )}
          {pitchAccent !== null && <Badge label={`${pitchAccent} 调${patternSuffix}`} />}
        </View>
      </View>
      <SpeechButton text={getSpokenText(word)} />
    </View>
  );
}
