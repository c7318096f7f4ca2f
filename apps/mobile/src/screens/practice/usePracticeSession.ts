import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { StudyKind } from '../../api/generated/types.gen';
import type { PracticeSource, RoundWords } from '../../domain/practicePool';
import { type StudyActivity, sumActivities } from '../../domain/studyLog';
import type { StudyWord } from '../../domain/studyWord';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectModeStatuses, selectRoundWords } from '../../store/practice/practiceSelectors';
import { recordAnswer, type RecordedAnswer } from '../../store/study/studyThunks';
import { useForegroundStopwatch } from '../common/useForegroundStopwatch';

const LOG_KINDS = {
  Matching: 'match',
  Spelling: 'spell',
  Challenge: 'challenge',
} satisfies Record<string, StudyKind>;

type GradedMode = keyof typeof LOG_KINDS;

export interface PracticeSession {
  mode: GradedMode;
  source: PracticeSource;
  /** `words`, `answers` and `activity` belong to the current round. */
  words: RoundWords;
  answers: RecordedAnswer[];
  activity: StudyActivity;
  isRoundFinished: boolean;
  startRound: () => void;
  submitAnswer: (word: StudyWord, isCorrect: boolean) => void;
  finishRound: () => void;
}

/** The rounds of one visit to a mode. Each answer is stored at once, in its card and one log. */
export function usePracticeSession(mode: GradedMode, source: PracticeSource): PracticeSession {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const takeElapsedMs = useForegroundStopwatch();
  const sessionAnswers = useRef<RecordedAnswer[]>([]);
  const [words, setWords] = useState(() => selectRoundWords(store.getState(), source, []));
  const [answers, setAnswers] = useState<RecordedAnswer[]>([]);
  const [isRoundFinished, setIsRoundFinished] = useState(false);
  const finishRound = useCallback(() => setIsRoundFinished(true), []);

  // The close button and Android's back button show the result before they leave.
  usePreventRemove(!isRoundFinished && answers.length > 0, finishRound);

  function startRound(): void {
    const answeredWordIds = sessionAnswers.current.map(({ word }) => word.id);
    takeElapsedMs();
    setWords(selectRoundWords(store.getState(), source, answeredWordIds));
    setAnswers([]);
    setIsRoundFinished(false);
  }

  function submitAnswer(word: StudyWord, isCorrect: boolean): void {
    const answer = dispatch(
      recordAnswer({
        word,
        grade: isCorrect ? 'know' : 'dontKnow',
        durationMs: takeElapsedMs(),
        kind: LOG_KINDS[mode],
        logId: sessionAnswers.current.at(-1)?.logId ?? null,
      }),
    );
    sessionAnswers.current.push(answer);
    setAnswers((roundAnswers) => [...roundAnswers, answer]);
  }

  return {
    mode,
    source,
    words,
    answers,
    activity: sumActivities(answers.map((answer) => answer.activity)),
    isRoundFinished,
    startRound,
    submitAnswer,
    finishRound,
  };
}

/** False once the source has no word left for the mode, as when every due word is answered. */
export function useCanStartRound({ mode, source }: PracticeSession): boolean {
  const modeStatuses = useAppSelector((state) => selectModeStatuses(state, source));
  return modeStatuses.some((entry) => entry.mode === mode && entry.status === 'available');
}
