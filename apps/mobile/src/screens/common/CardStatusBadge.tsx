import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { formatDueTime } from '../../domain/formatting';
import { isLearned } from '../../domain/scheduler';
import { selectNowMs } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectCard } from '../../store/study/studySelectors';

/** Mastered, due, or the next review; nothing for a word that is not learned. */
export function CardStatusBadge({ wordId }: { wordId: string }): ReactElement | null {
  const card = useAppSelector((state) => selectCard(state, wordId));
  const nowMs = useAppSelector(selectNowMs);

  if (card === undefined || !isLearned(card)) {
    return null;
  }
  if (card.state === 'mastered') {
    return <Badge label="已掌握" tone="primary" />;
  }
  const isDue = Date.parse(card.dueAt) <= nowMs;
  return <Badge label={isDue ? '待复习' : `${formatDueTime(card.dueAt, nowMs)}复习`} />;
}
