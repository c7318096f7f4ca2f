import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { ButtonAction } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { MIN_WORD_COUNTS, type PracticeSource } from '../../domain/practicePool';
import { useAppSelector } from '../../store/hooks';
import { selectModeStatuses } from '../../store/practice/practiceSelectors';
import { selectActiveBookId } from '../../store/settings/settingsSlice';
import { selectDailyTask, selectNextReviewText } from '../../store/study/dailyTask';

interface PoolNoticeProps {
  source: PracticeSource;
  /** Called before the link navigates, to close the sheet that holds the notice. */
  onNavigate?: () => void;
}

/** Says why `source` cannot supply a mode; nothing when it supplies all of them. */
export function PoolNotice({ source, onNavigate }: PoolNoticeProps): ReactElement | null {
  const modeStatuses = useAppSelector((state) => selectModeStatuses(state, source));
  const unavailableMode = modeStatuses.find(({ status }) => status !== 'available');

  switch (unavailableMode?.status) {
    case 'tooFewWords':
      return (
        <MinimumNotice
          minWordCount={MIN_WORD_COUNTS[unavailableMode.mode]}
          onNavigate={onNavigate}
        />
      );
    case 'emptyPool':
      return <NothingDueNotice />;
    default:
      return null;
  }
}

/** Links to the screen on which the learner can get more learned words. */
function useStudyLink(): ButtonAction {
  const navigation = useNavigation();
  const { status } = useAppSelector(selectDailyTask);
  const bookId = useAppSelector(selectActiveBookId);

  if (bookId !== null && status === 'pending') {
    return { label: '去学习', onPress: () => navigation.navigate('Study') };
  }
  if (bookId !== null && status === 'goalReached') {
    return { label: '加新词', onPress: () => navigation.navigate('BookDetail', { bookId }) };
  }
  return {
    label: '选词书',
    onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
  };
}

function MinimumNotice({
  minWordCount,
  onNavigate,
}: {
  minWordCount: number;
  onNavigate?: () => void;
}): ReactElement {
  const link = useStudyLink();

  function openLink(): void {
    onNavigate?.();
    link.onPress();
  }

  return (
    <Notice
      icon={BookOpen}
      title={`请先学习至少 ${minWordCount} 个单词`}
      action={{ label: link.label, onPress: openLink }}
    />
  );
}

function NothingDueNotice(): ReactElement {
  const nextReviewText = useAppSelector(selectNextReviewText);
  return (
    <Notice icon={CircleCheck} tone="primary" title="暂无待复习的词" message={nextReviewText} />
  );
}
