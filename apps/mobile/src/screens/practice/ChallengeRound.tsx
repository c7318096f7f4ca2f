import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LinearProgress } from '../../components/LinearProgress';
import { Typography } from '../../components/Typography';
import { calculateChallengeScore, CHALLENGE_DURATION_MS } from '../../domain/practiceQuestions';
import type { StudyWord } from '../../domain/studyWord';
import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { saveChallengeScore } from '../../store/practice/practiceThunks';
import { createRecordId } from '../../store/records/recordThunks';
import { useTickingNow } from '../common/useTickingNow';
import { ChallengeCard } from './ChallengeCard';
import type { PracticeSession } from './usePracticeSession';

const WARNING_THRESHOLD_MS = 10 * SECOND_MS;

export function ChallengeRound({
  session,
  score,
}: {
  session: PracticeSession;
  score: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [scoreId] = useState(createRecordId);
  const [deadlineMs] = useState(() => clock.getNowMs() + CHALLENGE_DURATION_MS);
  const [questionIndex, setQuestionIndex] = useState(0);

  function submitAnswer(word: StudyWord, isCorrect: boolean): void {
    // A tap can arrive after the deadline and before the countdown's next tick.
    if (clock.getNowMs() >= deadlineMs) {
      session.finishRound();
      return;
    }
    session.submitAnswer(word, isCorrect);
    dispatch(saveChallengeScore(scoreId, calculateChallengeScore(score + (isCorrect ? 1 : 0))));
  }

  return (
    <>
      <CountdownBar deadlineMs={deadlineMs} onExpire={session.finishRound} />
      <ChallengeCard
        key={questionIndex}
        roundWords={session.words}
        questionIndex={questionIndex}
        score={score}
        onAnswer={submitAnswer}
        onNext={() => setQuestionIndex(questionIndex + 1)}
      />
    </>
  );
}

function CountdownBar({
  deadlineMs,
  onExpire,
}: {
  deadlineMs: number;
  onExpire: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const remainingMs = Math.max(0, deadlineMs - useTickingNow());
  const color = remainingMs <= WARNING_THRESHOLD_MS ? 'danger' : 'foreground';

  useEffect(() => {
    if (remainingMs === 0) {
      onExpire();
    }
  }, [onExpire, remainingMs]);

  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4">
      <IconButton icon={X} label="关闭" onPress={navigation.goBack} />
      <View className="flex-1 pr-2.5">
        <LinearProgress label="剩余时间" progress={remainingMs / CHALLENGE_DURATION_MS} />
      </View>
      <Icon source={Timer} size={18} color={color} />
      <Typography variant="heading" color={color} isTabular className="min-w-10 text-right">
        {`${Math.ceil(remainingMs / SECOND_MS)} 秒`}
      </Typography>
    </View>
  );
}
