import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Notice } from '../../components/Notice';
import type { StudyWord } from '../../domain/studyWord';
import { useAppSelector } from '../../store/hooks';
import { selectCard } from '../../store/study/studySelectors';
import { useWrongWordRemoval } from './useWrongWordRemoval';

/** Offers to remove from Wrong Words what a round has answered correctly. */
export function CorrectedWordsNotice({
  correctWords,
}: {
  correctWords: StudyWord[];
}): ReactElement | null {
  const removeWords = useWrongWordRemoval();
  const listedWords = useAppSelector(
    (state) => correctWords.filter((word) => selectCard(state, word.id)?.inWrongList),
    shallowEqual,
  );

  if (listedWords.length === 0) {
    return null;
  }
  return (
    <Notice
      icon={ListChecks}
      tone="primary"
      title={`答对了 ${listedWords.length} 个错词`}
      message="记牢了就可以移除"
      action={{ label: '移除', onPress: () => removeWords(listedWords) }}
    />
  );
}
