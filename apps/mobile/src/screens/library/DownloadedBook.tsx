import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Word, WordBook } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Rows';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { VirtualList } from '../../components/VirtualList';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveBookId, selectDailyNewGoal } from '../../store/settings/settingsSlice';
import { saveSettings } from '../../store/settings/settingsThunks';
import { selectPlannedGoal, selectStudyQueue } from '../../store/study/studySelectors';
import { WordLink } from '../common/WordLink';
import { BookHeader } from './BookHeader';
import { DailyGoalPanel } from './DailyGoalPanel';
import { ExamPlanRow } from './ExamPlanRow';
import { KnownWordsRow } from './KnownWordsRow';

/** The heading above the first word of the list and of each lesson. */
function getListHeading(word: Word, previousWord: Word | undefined): string | null {
  if (previousWord !== undefined && previousWord.lesson === word.lesson) {
    return null;
  }
  return word.lesson === null ? '单词' : `第 ${word.lesson} 课`;
}

interface DownloadedBookProps {
  book: WordBook;
  words: Word[];
}

export function DownloadedBook({ book, words }: DownloadedBookProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(selectActiveBookId) === book.id;
  const hasQueue = useAppSelector((state) => isActive && selectStudyQueue(state).length > 0);
  const savedGoal = useAppSelector(selectDailyNewGoal);
  const plannedGoal = useAppSelector((state) => selectPlannedGoal(state, book.id));
  // Browsing another book must not change the goal of the active one.
  const [draftGoal, setDraftGoal] = useState(plannedGoal ?? savedGoal);
  const goal = isActive ? savedGoal : draftGoal;

  function changeGoal(dailyNewGoal: number): void {
    setDraftGoal(dailyNewGoal);
    if (isActive) {
      dispatch(saveSettings({ dailyNewGoal }));
    }
  }

  function activateBook(): void {
    dispatch(saveSettings({ activeBookId: book.id, dailyNewGoal: goal }));
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  function renderWord({ item, index }: { item: Word; index: number }): ReactElement {
    const heading = getListHeading(item, words[index - 1]);
    return (
      <View className={heading === null ? 'pt-0' : 'pt-5'}>
        {heading !== null && <Section title={heading} />}
        <WordLink word={item} />
      </View>
    );
  }

  return (
    <>
      <VirtualList
        data={words}
        keyExtractor={(word) => word.id}
        renderItem={renderWord}
        ListHeaderComponent={
          <View className="gap-3 pt-2">
            <BookHeader book={book} isDownloaded />
            <DailyGoalPanel bookId={book.id} goal={goal} onChange={changeGoal} />
            <RowGroup>
              <ExamPlanRow bookId={book.id} onGoalChange={changeGoal} />
              <KnownWordsRow bookId={book.id} words={words} />
            </RowGroup>
          </View>
        }
        ListFooterComponent={
          <Typography variant="micro" color="muted" className="pt-4">
            {book.attribution}
          </Typography>
        }
      />
      <ScreenFooter>
        {isActive ? (
          <Button
            label={hasQueue ? '开始学习' : '今天的任务已完成'}
            isDisabled={!hasQueue}
            onPress={() => navigation.navigate('Study')}
            flex={1}
          />
        ) : (
          <Button label="设为当前词书" onPress={activateBook} flex={1} />
        )}
      </ScreenFooter>
    </>
  );
}
