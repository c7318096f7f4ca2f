import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordBook } from '../../api/generated/types.gen';
import { Badge, PremiumBadge } from '../../components/Badge';
import { LinearProgress } from '../../components/LinearProgress';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { calculateProgressPercent } from '../../domain/bookProgress';
import { formatCount } from '../../domain/formatting';
import { selectBookProgress, selectIsBookLocked } from '../../store/content/contentSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectActiveBookId } from '../../store/settings/settingsSlice';
import { BookCover } from '../common/BookCover';

export function BookRow({ book }: { book: WordBook }): ReactElement {
  const navigation = useNavigation();
  const isActive = useAppSelector(selectActiveBookId) === book.id;
  const isLocked = useAppSelector((state) => selectIsBookLocked(state, book.id));
  const { learnedCount } = useAppSelector((state) => selectBookProgress(state, book.id));
  const percent = calculateProgressPercent(learnedCount, book.wordCount);

  function openBook(): void {
    const params = { bookId: book.id };
    if (isLocked) {
      navigation.navigate('Paywall', { destination: { name: 'BookDetail', params } });
    } else {
      navigation.navigate('BookDetail', params);
    }
  }

  return (
    <Touchable onPress={openBook} className="flex-row items-center gap-3.5 py-3">
      <BookCover book={book} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <Typography variant="heading" className="flex-1">
            {book.title}
          </Typography>
          {isLocked && <PremiumBadge />}
          {isActive && !isLocked && <Badge label="正在学" tone="primary" />}
        </View>
        <Typography variant="caption" color="muted">
          {`${formatCount(book.wordCount)} 词 · 已学 ${percent}%`}
        </Typography>
        {percent > 0 && <LinearProgress label="词书进度" progress={percent / 100} />}
      </View>
    </Touchable>
  );
}
