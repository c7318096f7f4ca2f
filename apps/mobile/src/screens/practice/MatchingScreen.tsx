import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, ScreenBody } from '../../components/Screen';
import { SessionTopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import type { PracticeSource } from '../../domain/practicePool';
import { getChoiceText } from '../../domain/practiceQuestions';
import { getPromptText, getSpokenText, type StudyWord } from '../../domain/studyWord';
import { useSpeech } from '../common/useSpeech';
import { ChoiceCard, type ChoiceKind, useChoiceFontSize } from './ChoiceCard';
import { PracticeResult } from './PracticeResult';
import { useMatchingGrid } from './useMatchingGrid';
import { type PracticeSession, usePracticeSession } from './usePracticeSession';

export function MatchingScreen({
  route,
}: StaticScreenProps<{ source: PracticeSource }>): ReactElement {
  const session = usePracticeSession('Matching', route.params.source);
  return (
    <Screen>
      {session.isRoundFinished ? (
        <PracticeResult session={session} title={`这一轮配对了\n${session.answers.length} 个词`} />
      ) : (
        <MatchingRound session={session} />
      )}
    </Screen>
  );
}

function MatchingRound({ session }: { session: PracticeSession }): ReactElement {
  const navigation = useNavigation();
  const { speakAutomatically } = useSpeech();
  const { rows, matchedCount, getCardStatus, toggleCard } = useMatchingGrid(session);
  const words = rows.map((row) => row.word);
  const fontSizes = {
    word: useChoiceFontSize('word', words.map(getPromptText)),
    meaning: useChoiceFontSize('meaning', words.map(getChoiceText)),
  };

  function pressCard(kind: ChoiceKind, word: StudyWord): void {
    toggleCard(kind, word);
    if (kind === 'word') {
      speakAutomatically(getSpokenText(word));
    }
  }

  function renderCard(kind: ChoiceKind, word: StudyWord): ReactElement {
    const status = getCardStatus(kind, word);
    return (
      <ChoiceCard
        kind={kind}
        text={kind === 'word' ? getPromptText(word) : getChoiceText(word)}
        fontSize={fontSizes[kind]}
        status={status}
        isDisabled={status === 'correct'}
        onPress={() => pressCard(kind, word)}
      />
    );
  }

  return (
    <>
      <SessionTopBar
        completedCount={matchedCount}
        totalCount={rows.length}
        onClose={navigation.goBack}
      />
      <ScreenBody>
        <View className="grow gap-2.5">
          <Typography role="heading" variant="title" className="pb-1.5">
            把单词和释义配成一对
          </Typography>
          {rows.map(({ word, meaning }) => (
            <View key={word.id} className="max-h-40 min-h-14 grow flex-row gap-3">
              {renderCard('word', word)}
              {renderCard('meaning', meaning)}
            </View>
          ))}
        </View>
      </ScreenBody>
    </>
  );
}
