import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FadeInView } from '../../components/FadeInView';
import { Headword } from '../../components/Headword';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { type Grade, isLearned } from '../../domain/scheduler';
import { getHeadword, getSpokenText, type StudyItem } from '../../domain/studyWord';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/settings/preferencesSlice';
import { selectCard } from '../../store/study/studySelectors';
import { useSpeech } from '../common/useSpeech';
import { WordMeaning } from '../common/WordMeaning';
import { WordReading } from '../common/WordReading';
import { GradeButtons } from './GradeButtons';

interface StudyCardProps {
  item: StudyItem;
  onGrade: (grade: Grade) => void;
}

export function StudyCard({ item, onGrade }: StudyCardProps): ReactElement {
  const { word } = item;
  const { speech } = useServices();
  const { speakAutomatically } = useSpeech();
  const isCompact = useIsCompact();
  // Sync can change a card after the queue was built.
  const card = useAppSelector((state) => selectCard(state, word.id)) ?? item.card;
  const { recallsBeforeReveal } = useAppSelector(selectPreferences);
  const [isRevealed, setIsRevealed] = useState(!isLearned(card) || !recallsBeforeReveal);

  useEffect(() => {
    if (isRevealed) {
      speakAutomatically(getSpokenText(word));
      return () => speech.stop();
    }
  }, [isRevealed, speakAutomatically, speech, word]);

  return (
    <>
      <ScreenBody>
        <View className={isCompact ? 'pt-0' : 'pt-8'}>
          <View className="items-center gap-2">
            <View className="flex-row gap-2">
              {isLearned(card) ? <Badge label="复习" /> : <Badge label="新词" tone="primary" />}
              {/* A grammar pattern can recur with another meaning in a later lesson. */}
              {word.lesson !== null && <Badge label={`第 ${word.lesson} 课`} />}
            </View>
            <Headword text={getHeadword(word)} />
          </View>
          {isRevealed ? (
            <FadeInView>
              <View className={isCompact ? 'gap-3' : 'gap-5'}>
                <WordReading word={word} isCompact={isCompact} />
                <Divider />
                <WordMeaning word={word} />
              </View>
            </FadeInView>
          ) : (
            <Typography color="muted" className="pt-10 text-center">
              {word.kanji === null ? '先回想意思' : '先回想读音和意思'}
            </Typography>
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        {isRevealed ? (
          <GradeButtons stage={card.stage} onGrade={onGrade} />
        ) : (
          <Button label="显示答案" onPress={() => setIsRevealed(true)} flex={1} />
        )}
      </ScreenFooter>
    </>
  );
}
