import { useState } from 'react';

import type { Grade } from '../../domain/scheduler';
import type { StudyItem } from '../../domain/studyWord';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectStudyQueue } from '../../store/study/studySelectors';
import { recordAnswer, type RecordedAnswer, undoAnswer } from '../../store/study/studyThunks';
import { useForegroundStopwatch } from '../common/useForegroundStopwatch';

interface StudySession {
  /** Undefined when the queue is answered or the learner has ended the session. */
  currentItem: StudyItem | undefined;
  totalCount: number;
  answers: RecordedAnswer[];
  gradeItem: (item: StudyItem, grade: Grade) => void;
  undoLastAnswer: () => void;
  endSession: () => void;
}

/** One group of cards. The queue is fixed on mount, and each answer is stored at once. */
export function useStudySession(): StudySession {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const takeElapsedMs = useForegroundStopwatch();
  const [queue] = useState(() => selectStudyQueue(store.getState()));
  const [answers, setAnswers] = useState<RecordedAnswer[]>([]);
  const [isEnded, setIsEnded] = useState(false);
  const lastAnswer = answers.at(-1);

  function gradeItem({ word }: StudyItem, grade: Grade): void {
    const logId = lastAnswer?.logId ?? null;
    const durationMs = takeElapsedMs();
    const answer = dispatch(recordAnswer({ word, grade, durationMs, kind: 'study', logId }));
    setAnswers([...answers, answer]);
  }

  function undoLastAnswer(): void {
    if (lastAnswer !== undefined) {
      dispatch(undoAnswer(lastAnswer));
      takeElapsedMs();
      setAnswers(answers.slice(0, -1));
      setIsEnded(false);
    }
  }

  return {
    currentItem: isEnded ? undefined : queue[answers.length],
    totalCount: queue.length,
    answers,
    gradeItem,
    undoLastAnswer,
    endSession: () => setIsEnded(true),
  };
}
