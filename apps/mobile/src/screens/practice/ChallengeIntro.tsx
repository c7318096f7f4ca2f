import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Metric, MetricPanel } from '../../components/Metric';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { CHALLENGE_DURATION_MS } from '../../domain/practiceQuestions';
import { SECOND_MS } from '../../domain/time';
import { type PracticeSession, useCanStartRound } from './usePracticeSession';

interface ChallengeIntroProps {
  session: PracticeSession;
  bestScore: number;
  onStart: () => void;
}

export function ChallengeIntro({ session, bestScore, onStart }: ChallengeIntroProps): ReactElement {
  const navigation = useNavigation();
  const canStartRound = useCanStartRound(session);
  return (
    <>
      <TopBar title="限时挑战" onClose={navigation.goBack} />
      <ScreenBody>
        <StatusView
          icon={Zap}
          tone="primary"
          title="看单词，选出正确的释义"
          message={'答错不扣分，会加入错词本\n开始后计时不会暂停'}
        />
        <MetricPanel>
          <Metric label="限时" value={CHALLENGE_DURATION_MS / SECOND_MS} unit="秒" />
          <Metric label="答对一题" value="+1" unit="分" />
          <Metric label="最高分" value={bestScore} unit="分" />
        </MetricPanel>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={canStartRound ? '开始挑战' : '没有可以练习的单词了'}
          isDisabled={!canStartRound}
          onPress={onStart}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
