import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { MenuRow, RowGroup } from '../../components/Rows';
import {
  findBestAttempt,
  formatScore,
  getAttemptScore,
  type SubmittedAttempt,
} from '../../domain/paperScore';
import { selectToday } from '../../store/clock/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { formatSubmissionTime } from './paperLabels';

interface AttemptRowsProps {
  attempts: SubmittedAttempt[];
  openAttemptId?: string;
  onSelect: (attemptId: string) => void;
}

export function AttemptRows({ attempts, openAttemptId, onSelect }: AttemptRowsProps): ReactElement {
  const today = useAppSelector(selectToday);
  const bestAttempt = attempts.length > 1 ? findBestAttempt(attempts) : undefined;
  return (
    <RowGroup>
      {attempts.map((attempt) => (
        <MenuRow
          key={attempt.id}
          title={`答对 ${formatScore(getAttemptScore(attempt))} 题`}
          description={formatSubmissionTime(attempt, today)}
          value={attempt.id === openAttemptId ? '当前' : undefined}
          accessory={attempt === bestAttempt && <Badge label="最佳" tone="primary" />}
          onPress={() => onSelect(attempt.id)}
        />
      ))}
    </RowGroup>
  );
}
