import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { buildMatchingGrid, type MatchingRow } from '../../domain/practiceQuestions';
import type { StudyWord } from '../../domain/studyWord';
import { useServices } from '../../services/ServicesContext';
import type { ChoiceKind, ChoiceStatus } from './ChoiceCard';
import type { PracticeSession } from './usePracticeSession';
import { useTimeout } from './useTimeout';

/** How long a wrong pair stays red, and a completed grid stays visible. */
const FEEDBACK_DURATION_MS = 600;

interface MatchingGrid {
  rows: MatchingRow[];
  matchedCount: number;
  getCardStatus: (kind: ChoiceKind, word: StudyWord) => ChoiceStatus;
  toggleCard: (kind: ChoiceKind, word: StudyWord) => void;
}

export function useMatchingGrid(session: PracticeSession): MatchingGrid {
  const { getRandom } = useServices();
  const [rows] = useState(() => buildMatchingGrid(session.words, getRandom));
  const [matchedWords, setMatchedWords] = useState<StudyWord[]>([]);
  const [selection, setSelection] = useState<Partial<MatchingRow>>({});
  const [wrongPair, setWrongPair] = useState<MatchingRow | null>(null);

  useTimeout(
    session.finishRound,
    matchedWords.length === rows.length ? FEEDBACK_DURATION_MS : null,
  );

  useTimeout(() => setWrongPair(null), wrongPair === null ? null : FEEDBACK_DURATION_MS);

  function checkPair({ word, meaning }: MatchingRow): void {
    const isCorrect = word === meaning;
    // The card that was tapped first is the question. Its first attempt is its one result.
    const askedWord = selection.word === undefined ? meaning : word;
    if (!session.answers.some((answer) => answer.word === askedWord)) {
      session.submitAnswer(askedWord, isCorrect);
    }
    if (isCorrect) {
      setMatchedWords([...matchedWords, word]);
    } else {
      setWrongPair({ word, meaning });
    }
    AccessibilityInfo.announceForAccessibility(isCorrect ? '配对正确' : '配对错误');
  }

  function toggleCard(kind: ChoiceKind, cardWord: StudyWord): void {
    const nextSelection = {
      ...selection,
      [kind]: selection[kind] === cardWord ? undefined : cardWord,
    };
    const { word, meaning } = nextSelection;
    setWrongPair(null);
    if (word === undefined || meaning === undefined) {
      setSelection(nextSelection);
    } else {
      setSelection({});
      checkPair({ word, meaning });
    }
  }

  function getCardStatus(kind: ChoiceKind, word: StudyWord): ChoiceStatus {
    if (matchedWords.includes(word)) {
      return 'correct';
    }
    if (wrongPair?.[kind] === word) {
      return 'wrong';
    }
    return selection[kind] === word ? 'selected' : 'idle';
  }

  return { rows, matchedCount: matchedWords.length, getCardStatus, toggleCard };
}
