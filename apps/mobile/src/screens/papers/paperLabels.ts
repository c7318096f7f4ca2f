import moment from 'moment';

import type { PaperKind } from '../../api/generated/types.gen';
import { formatDate } from '../../domain/formatting';
import type { SubmittedAttempt } from '../../domain/paperScore';

export const KIND_LABELS: Record<PaperKind, string> = { past: '真题', practice: '模拟题' };

export function formatSubmissionTime({ submittedAt }: SubmittedAttempt, today: string): string {
  return `${formatDate(submittedAt, today)} ${moment(submittedAt).format('HH:mm')}`;
}

export function getEndSectionLabel(isLastSection: boolean): string {
  return isLastSection ? '交卷' : '结束本科目';
}
