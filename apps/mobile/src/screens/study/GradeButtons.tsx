import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '../../components/Button';
import { formatInterval } from '../../domain/formatting';
import { calculateTransition, type Grade } from '../../domain/scheduler';
import { useTapGuard } from '../common/useTapGuard';

/** The second tap of a double tap lands on a grade button; it must not grade an unread card. */
const GRADE_DELAY_MS = 200;

const GRADE_BUTTONS: { grade: Grade; label: string; variant: ButtonVariant }[] = [
  { grade: 'dontKnow', label: '不认识', variant: 'danger' },
  { grade: 'vague', label: '模糊', variant: 'warning' },
  { grade: 'know', label: '认识', variant: 'primary' },
];

function describeOutcome(stage: number, grade: Grade): string {
  const { state, intervalMs } = calculateTransition(stage, grade);
  return state === 'mastered' ? '已掌握' : `${formatInterval(intervalMs)}后`;
}

interface GradeButtonsProps {
  stage: number;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ stage, onGrade }: GradeButtonsProps): ReactElement {
  const guardTap = useTapGuard(GRADE_DELAY_MS);
  return (
    <>
      {GRADE_BUTTONS.map(({ grade, label, variant }) => (
        <Button
          key={grade}
          label={label}
          caption={describeOutcome(stage, grade)}
          variant={variant}
          onPress={() => guardTap(() => onGrade(grade))}
          flex={1}
        />
      ))}
    </>
  );
}
