import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FadeInView } from '../../components/FadeInView';
import { Headword } from '../../components/Headword';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { type Grade, isLearned } from '../../domain/scheduler';
import { getHeadword, getSpokenText, type StudyItem } from '../../domain/studyWord';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/settings/preferencesSlice';
import { selectCard } from '../../store/study/studySelectors';
import { useIsCompact } from '../common/useIsCompact';
import { useSpeech } from '../common/useSpeech';
import { WordMeaning } from '../common/WordMeaning';
import { WordReading } from '../common/WordReading';
import { GradeButtons } from './GradeButtons';

/** The second tap of a double tap lands on a grade button; it must not grade an unread card. */
const GRADE_DELAY_MS = 200;

interface StudyCardProps {
  item: StudyItem;
  onGrade: (grade: Grade) => void;
}

export function StudyCard({ item, onGrade }: StudyCardProps): ReactElement {
  const { word } = item;
  const { clock, speech } = useServices();
  const { speakAutomatically } = useSpeech();
  const isCompact = useIsCompact();
  // Sync can change a card after the queue was built.
  const card = useAppSelector((state) => selectCard(state, word.id)) ?? item.card;
  const { recallsBeforeReveal } = useAppSelector(selectPreferences);
  const [revealedAtMs, setRevealedAtMs] = useState(() =>
    isLearned(card) && recallsBeforeReveal ? null : clock.getNowMs(),
  );
  const isRevealed = revealedAtMs !== null;

  useEffect(() => {
    if (isRevealed) {
      speakAutomatically(getSpokenText(word));
      return () => speech.stop();
    }
  }, [isRevealed, speakAutomatically, speech, word]);

  function gradeCard(grade: Grade): void {
    if (isRevealed && Math.abs(clock.getNowMs() - revealedAtMs) >= GRADE_DELAY_MS) {
      onGrade(grade);
    }
  }

  return (
    <>
      <ScreenBody>
        <View className={isCompact ? 'pt-0' : 'pt-8'}>
          <View className="items-center gap-2">
            {isLearned(card) ? <Badge label="复习" /> : <Badge label="新词" tone="primary" />}
            <Headword text={getHeadword(word)} maxFontSize={isCompact ? 44 : undefined} />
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
          <GradeButtons stage={card.stage} onGrade={gradeCard} />
        ) : (
          <Button
            label="显示答案"
            onPress={() => setRevealedAtMs(clock.getNowMs())}
            className="flex-1"
          />
        )}
      </ScreenFooter>
    </>
  );
}
