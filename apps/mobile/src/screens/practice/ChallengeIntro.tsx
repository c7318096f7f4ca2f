import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CircularProgress } from '../../components/CircularProgress';
import { Metric, MetricPanel } from '../../components/Metric';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { formatCount } from '../../domain/formatting';
import { CHALLENGE_DURATION_MS } from '../../domain/practiceQuestions';
import { SECOND_MS } from '../../domain/time';
import { useAppSelector } from '../../store/hooks';
import { selectChallengeScores } from '../../store/records/recordSelectors';
import { type PracticeSession, useCanStartRound } from './usePracticeSession';

interface ChallengeIntroProps {
  session: PracticeSession;
  bestScore: number;
  onStart: () => void;
}

export function ChallengeIntro({ session, bestScore, onStart }: ChallengeIntroProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const roundCount = useAppSelector(selectChallengeScores).length;
  const canStartRound = useCanStartRound(session);
  return (
    <>
      <TopBar title="限时挑战" onClose={navigation.goBack} />
      <ScreenBody>
        <View className="grow items-center justify-center gap-6">
          <CircularProgress size={isCompact ? 150 : 208} progress={1}>
            <View accessible className="items-center">
              <Typography variant="headword" isTabular allowFontScaling={false}>
                {CHALLENGE_DURATION_MS / SECOND_MS}
              </Typography>
              <Typography color="muted" className="-mt-2">
                秒
              </Typography>
            </View>
          </CircularProgress>
          <View className="gap-1">
            <Typography variant="title" className="text-center">
              看单词，选出正确的释义
            </Typography>
            <Typography color="secondary" className="text-center">
              {'答错不扣分，会加入错词本\n开始后计时不会暂停'}
            </Typography>
          </View>
        </View>
        <MetricPanel>
          <Metric label="最高分" value={bestScore} unit="分" />
          <Metric label="已挑战" value={formatCount(roundCount)} unit="次" />
          <Metric label="答对一题" value="+1" unit="分" />
        </MetricPanel>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={canStartRound ? '开始挑战' : '没有可以练习的单词了'}
          isDisabled={!canStartRound}
          onPress={onStart}
          flex={1}
        />
      </ScreenFooter>
    </>
  );
}
