import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Metric, MetricPanel } from '../../components/Metric';
import { ResultHeader } from '../../components/ResultHeader';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { splitDuration } from '../../domain/formatting';
import { useTapGuard } from '../common/useTapGuard';
import { WordLink } from '../common/WordLink';
import { CorrectedWordsNotice } from './CorrectedWordsNotice';
import { type PracticeSession, useCanStartRound } from './usePracticeSession';

/** A challenge ends while the learner is still tapping where the footer appears. */
const FOOTER_GUARD_MS = 600;

const MISSED_BADGE = <Badge label="答错" tone="danger" icon={X} />;

function describeMisses(answerCount: number, missedWordCount: number): string {
  return missedWordCount === 0
    ? `${answerCount} 题全部答对`
    : `${missedWordCount} 个词记在错词本里`;
}

interface PracticeResultProps {
  session: PracticeSession;
  title: string;
  /** Replaces the sentence about the missed words. */
  caption?: string;
  /** Replaces the duration. */
  lastMetric?: ReactNode;
  /** Trailing actions of the top bar. */
  actions?: ReactNode;
  onNextRound?: () => void;
}

/** The result of a round in any graded mode. Missed words are listed first. */
export function PracticeResult({
  session,
  title,
  caption,
  lastMetric,
  actions,
  onNextRound = session.startRound,
}: PracticeResultProps): ReactElement {
  const navigation = useNavigation();
  const guardTap = useTapGuard(FOOTER_GUARD_MS);
  const canStartRound = useCanStartRound(session);
  const { answers, activity, source } = session;
  const missedWords = new Set(
    answers.filter(({ grade }) => grade !== 'know').map(({ word }) => word),
  );
  const correctWords = [...new Set(answers.map(({ word }) => word))].filter(
    (word) => !missedWords.has(word),
  );

  const header = (
    <View className="gap-5 pt-2">
      <ResultHeader
        title={title}
        caption={caption ?? describeMisses(activity.total, missedWords.size)}
        correctCount={activity.correct}
        totalCount={activity.total}
      />
      <MetricPanel>
        <Metric label="答对" value={activity.correct} unit="题" />
        <Metric label="答错" value={activity.total - activity.correct} unit="题" />
        {lastMetric ?? <Metric label="用时" {...splitDuration(activity.durationSeconds)} />}
      </MetricPanel>
      {source === 'wrong' && <CorrectedWordsNotice correctWords={correctWords} />}
      {answers.length > 0 && <Section title="本轮单词" />}
    </View>
  );

  return (
    <>
      <TopBar onClose={() => guardTap(navigation.goBack)}>{actions}</TopBar>
      <VirtualList
        data={[...missedWords, ...correctWords]}
        keyExtractor={(word) => word.id}
        renderItem={({ item: word }) => (
          <WordLink word={word} accessory={missedWords.has(word) ? MISSED_BADGE : undefined} />
        )}
        ListHeaderComponent={header}
      />
      <ScreenFooter>
        <Button
          label="完成"
          variant={canStartRound ? 'secondary' : 'primary'}
          onPress={() => guardTap(navigation.goBack)}
          flex={1}
        />
        {canStartRound && (
          <Button label="再来一轮" onPress={() => guardTap(onNextRound)} flex={2} />
        )}
      </ScreenFooter>
    </>
  );
}
