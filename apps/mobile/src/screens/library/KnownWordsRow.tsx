import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useMemo, useState } from 'react';

import type { Word } from '../../api/generated/types.gen';
import { MenuRow, RowGroup, SwitchRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { getBookPlan } from '../../domain/settings';
import {
  excludeEarlierLessons,
  excludeKnownWords,
  listUnlearnedWords,
} from '../../domain/studyQueue';
import { selectBookProgress, selectWordsById } from '../../store/content/contentSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCards } from '../../store/records/recordSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { saveBookPlan } from '../../store/settings/settingsThunks';
import { selectRemainingWork } from '../../store/study/studySelectors';

interface KnownWordsProps {
  bookId: string;
  words: Word[];
}

export function KnownWordsRow({ bookId, words }: KnownWordsProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const { learnedCount } = useAppSelector((state) => selectBookProgress(state, bookId));
  const { upcomingCount } = useAppSelector((state) => selectRemainingWork(state, bookId));
  const skippedCount = words.length - learnedCount - upcomingCount;
  return (
    <>
      <MenuRow
        icon={ListChecks}
        title="跳过已会的词"
        value={skippedCount === 0 ? '未跳过' : `${formatCount(skippedCount)} 个`}
        onPress={() => setIsVisible(true)}
      />
      <Sheet title="跳过已会的词" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <KnownWordOptions bookId={bookId} words={words} />
        <Typography variant="caption" color="muted">
          跳过的词不会作为新词出现，随时可以改回来
        </Typography>
      </Sheet>
    </>
  );
}

function KnownWordOptions({ bookId, words }: KnownWordsProps): ReactElement {
  const dispatch = useAppDispatch();
  const plan = getBookPlan(useAppSelector(selectSettings), bookId);
  const cards = useAppSelector(selectCards);
  const wordsById = useAppSelector(selectWordsById);
  const unlearnedWords = useMemo(
    () => listUnlearnedWords(bookId, words, cards),
    [bookId, cards, words],
  );
  const knownCount = useMemo(
    () => unlearnedWords.length - excludeKnownWords(unlearnedWords, cards, wordsById).length,
    [cards, unlearnedWords, wordsById],
  );
  const earlierCount =
    unlearnedWords.length - excludeEarlierLessons(unlearnedWords, plan.startLesson).length;
  const lessons = [...new Set(words.flatMap((word) => word.lesson ?? []))];
  const lessonRange = { min: Math.min(...lessons), max: Math.max(...lessons), step: 1 };

  function saveStartLesson(lesson: number): void {
    dispatch(saveBookPlan(bookId, { startLesson: lesson === lessonRange.min ? null : lesson }));
  }

  return (
    <RowGroup>
      {lessons.length > 1 && (
        <MenuRow
          title="从第几课开始"
          description={earlierCount === 0 ? '从头学起' : `跳过 ${formatCount(earlierCount)} 个`}
          accessory={
            <Stepper
              label="起始课"
              value={plan.startLesson ?? lessonRange.min}
              range={lessonRange}
              onChange={saveStartLesson}
            />
          }
        />
      )}
      <SwitchRow
        title="跳过其他词书学过的词"
        description={`写法和读音都相同的有 ${formatCount(knownCount)} 个`}
        isOn={plan.skipsKnownWords}
        onChange={(skipsKnownWords) => dispatch(saveBookPlan(bookId, { skipsKnownWords }))}
      />
    </RowGroup>
  );
}
