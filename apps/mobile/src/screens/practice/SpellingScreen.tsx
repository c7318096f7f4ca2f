import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/Screen';
import { SessionTopBar } from '../../components/TopBar';
import type { PracticeSource } from '../../domain/practicePool';
import { buildSpellingQueue } from '../../domain/practiceQuestions';
import type { SpellingResult } from '../../domain/spelling';
import type { StudyWord } from '../../domain/studyWord';
import { PracticeResult } from './PracticeResult';
import { SpellingFeedback } from './SpellingFeedback';
import { SpellingQuestion } from './SpellingQuestion';
import { type PracticeSession, usePracticeSession } from './usePracticeSession';

export function SpellingScreen({
  route,
}: StaticScreenProps<{ source: PracticeSource }>): ReactElement {
  const session = usePracticeSession('Spelling', route.params.source);
  return (
    <Screen>
      {session.isRoundFinished ? (
        <PracticeResult session={session} title={`这一轮拼写了\n${session.answers.length} 个词`} />
      ) : (
        <SpellingRound session={session} />
      )}
    </Screen>
  );
}

function SpellingRound({ session }: { session: PracticeSession }): ReactElement {
  const navigation = useNavigation();
  const [queue] = useState(() => buildSpellingQueue(session.words));
  const [feedback, setFeedback] = useState<{ word: StudyWord; result: SpellingResult } | null>(
    null,
  );
  const nextWord = queue[session.answers.length];

  function submitResult(word: StudyWord, result: SpellingResult): void {
    session.submitAnswer(word, result.isCorrect);
    setFeedback({ word, result });
  }

  return (
    <>
      <SessionTopBar
        completedCount={session.answers.length}
        totalCount={queue.length}
        onClose={navigation.goBack}
      />
      {feedback !== null && (
        <SpellingFeedback
          {...feedback}
          nextAction={
            nextWord === undefined
              ? { label: '查看结果', onPress: session.finishRound }
              : { label: '下一个', onPress: () => setFeedback(null) }
          }
        />
      )}
      {feedback === null && nextWord !== undefined && (
        <SpellingQuestion
          word={nextWord}
          roundWords={session.words}
          onAnswer={(result) => submitResult(nextWord, result)}
        />
      )}
    </>
  );
}
