import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Card } from '../../api/generated/types.gen';
import { Divider } from '../../components/Divider';
import { Metric } from '../../components/Metric';
import { Typography } from '../../components/Typography';
import { formatInterval } from '../../domain/formatting';
import { isLearned, STAGE_INTERVALS_MS } from '../../domain/scheduler';
import { useAppSelector } from '../../store/hooks';
import { selectCard } from '../../store/study/studySelectors';
import { CardStatusBadge } from '../common/CardStatusBadge';

function describeStage(card: Card | null): string {
  if (card === null) {
    return '还没学过';
  }
  return card.state === 'mastered'
    ? '已完成全部复习'
    : `第 ${card.stage + 1} / ${STAGE_INTERVALS_MS.length} 级`;
}

export function CardProgress({ wordId }: { wordId: string }): ReactElement {
  const storedCard = useAppSelector((state) => selectCard(state, wordId));
  const card = storedCard !== undefined && isLearned(storedCard) ? storedCard : null;

  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-4">
      <View className="flex-row items-center gap-2">
        <Typography variant="heading" className="flex-1">
          {describeStage(card)}
        </Typography>
        <CardStatusBadge wordId={wordId} />
      </View>
      <IntervalScale currentStage={card?.stage ?? null} />
      {card !== null && (
        <>
          <Divider />
          <View className="flex-row">
            <Metric label="答对" value={card.correctCount} unit="次" />
            <Metric label="答错" value={card.wrongCount} unit="次" />
          </View>
        </>
      )}
    </View>
  );
}

function IntervalScale({ currentStage }: { currentStage: number | null }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {STAGE_INTERVALS_MS.map((intervalMs, stage) => {
        const isReached = currentStage !== null && stage <= currentStage;
        return (
          <View key={intervalMs} className="flex-1 gap-1.5">
            <View className={`h-1.5 rounded-full ${isReached ? 'bg-chart' : 'bg-fill'}`} />
            <Typography
              variant="micro"
              weight={stage === currentStage ? 'bold' : 'regular'}
              color={stage === currentStage ? 'primary' : 'muted'}
              allowFontScaling={false}
              className="text-center"
            >
              {formatInterval(intervalMs).replace(' ', '\n')}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
