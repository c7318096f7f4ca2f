import type { StaticScreenProps } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Metric } from '../../components/Metric';
import { Screen } from '../../components/Screen';
import type { PracticeSource } from '../../domain/practicePool';
import { calculateChallengeScore } from '../../domain/practiceQuestions';
import { useAppSelector } from '../../store/hooks';
import { selectBestScore } from '../../store/practice/practiceSelectors';
import { ChallengeIntro } from './ChallengeIntro';
import { ChallengeRound } from './ChallengeRound';
import { PracticeResult } from './PracticeResult';
import { useOpenLeaderboard } from './useOpenLeaderboard';
import { usePracticeSession } from './usePracticeSession';

function describeScore(score: number, previousBestScore: number): string {
  if (score === 0) {
    return '答对一题就有 1 分';
  }
  if (score === previousBestScore) {
    return '追平了最高分';
  }
  if (score < previousBestScore) {
    return `离最高分还差 ${previousBestScore - score} 分`;
  }
  return previousBestScore === 0
    ? '下一轮试试超过它'
    : `比原纪录高 ${score - previousBestScore} 分`;
}

export function ChallengeScreen({
  route,
}: StaticScreenProps<{ source: PracticeSource }>): ReactElement {
  const session = usePracticeSession('Challenge', route.params.source);
  const openLeaderboard = useOpenLeaderboard();
  const bestScore = useAppSelector(selectBestScore);
  // Null until the first round starts.
  const [previousBestScore, setPreviousBestScore] = useState<number | null>(null);
  const score = calculateChallengeScore(session.activity.correct);

  function startRound(): void {
    setPreviousBestScore(bestScore);
    session.startRound();
  }

  if (previousBestScore === null) {
    return (
      <Screen>
        <ChallengeIntro session={session} bestScore={bestScore} onStart={startRound} />
      </Screen>
    );
  }
  return (
    <Screen>
      {session.isRoundFinished ? (
        <PracticeResult
          session={session}
          title={`${score > previousBestScore ? '新纪录' : '挑战结束'}\n得了 ${score} 分`}
          caption={describeScore(score, previousBestScore)}
          lastMetric={<Metric label="最高分" value={bestScore} unit="分" />}
          actions={<IconButton icon={Trophy} label="挑战排行榜" onPress={openLeaderboard} />}
          onNextRound={startRound}
        />
      ) : (
        <ChallengeRound session={session} score={score} />
      )}
    </Screen>
  );
}
