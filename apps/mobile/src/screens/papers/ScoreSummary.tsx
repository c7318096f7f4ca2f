import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Paper } from '../../api/generated/types.gen';
import { LinearProgress } from '../../components/LinearProgress';
import { Metric, MetricPanel } from '../../components/Metric';
import { Notice } from '../../components/Notice';
import { ResultHeader } from '../../components/ResultHeader';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { splitDuration } from '../../domain/formatting';
import {
  calculateAccuracy,
  formatScore,
  getAttemptScore,
  type GradedQuestion,
  hasPaperChanged,
  isSubmittedByTimeout,
  type PaperScore,
  type QuestionOutcome,
  scoreSections,
  type SubmittedAttempt,
} from '../../domain/paperScore';
import { selectToday } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectAttemptSeconds } from '../../store/papers/paperSelectors';
import { formatSubmissionTime } from './paperLabels';

interface ScoreSummaryProps {
  paper: Paper;
  attempt: SubmittedAttempt;
  questions: GradedQuestion[];
}

export function ScoreSummary({ paper, attempt, questions }: ScoreSummaryProps): ReactElement {
  const today = useAppSelector(selectToday);
  const durationSeconds = useAppSelector((state) => selectAttemptSeconds(state, attempt.id));
  const score = getAttemptScore(attempt);

  function countOutcome(outcome: QuestionOutcome): number {
    return questions.filter((question) => question.outcome === outcome).length;
  }

  return (
    <>
      <ResultHeader
        title={`答对\n${formatScore(score)} 题`}
        caption={`${formatSubmissionTime(attempt, today)} 交卷`}
        correctCount={score.correctCount}
        totalCount={score.questionCount}
      />
      {isSubmittedByTimeout(attempt, paper) && (
        <Notice icon={AlarmClock} tone="warning" title="时间到，已自动交卷" />
      )}
      {hasPaperChanged(attempt, paper) && (
        <Notice
          icon={Info}
          title="试卷内容有更新"
          message="总分是交卷时的成绩，下面的得分和解析以最新内容为准"
        />
      )}
      <MetricPanel>
        <Metric label="答错" value={countOutcome('wrong')} unit="题" />
        <Metric label="未答" value={countOutcome('unanswered')} unit="题" />
        {durationSeconds !== undefined && (
          <Metric label="用时" {...splitDuration(durationSeconds)} />
        )}
      </MetricPanel>
      <Section title="各科目得分">
        {scoreSections(attempt, paper).map(({ name, ...sectionScore }) => (
          <SectionScore key={name} name={name} score={sectionScore} />
        ))}
      </Section>
    </>
  );
}

function SectionScore({ name, score }: { name: string; score: PaperScore }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${formatScore(score)}`}
      className="gap-2 pb-2"
    >
      <View className="flex-row items-center gap-3">
        <Typography variant="heading" className="flex-1">
          {name}
        </Typography>
        <Typography color="secondary" isTabular>
          {formatScore(score)}
        </Typography>
      </View>
      <LinearProgress label={`${name}正确率`} progress={calculateAccuracy(score)} />
    </View>
  );
}
