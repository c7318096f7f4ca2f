import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WordBook } from '../../api/generated/types.gen';
import { fitFontSize } from '../../components/fitFontSize';
import { LinearProgress } from '../../components/LinearProgress';
import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { selectBookProgress } from '../../store/content/contentSelectors';
import { useAppSelector } from '../../store/hooks';
import { TEXT_STYLES } from '../../theme/tokens';
import { BookCover } from '../common/BookCover';

/** The gutters, the cover and the gap beside it. */
const TITLE_INSET = 126;
const TITLE_SIZE_RANGE = { min: TEXT_STYLES.title.fontSize, max: TEXT_STYLES.display.fontSize };

interface BookHeaderProps {
  book: WordBook;
  isDownloaded: boolean;
}

export function BookHeader({ book, isDownloaded }: BookHeaderProps): ReactElement {
  const { learnedCount, masteredCount } = useAppSelector((state) =>
    selectBookProgress(state, book.id),
  );
  const { width } = useWindowDimensions();
  const fontSize = fitFontSize(book.title, width - TITLE_INSET, TITLE_SIZE_RANGE);
  const counts = [
    `学习中 ${formatCount(learnedCount - masteredCount)}`,
    `已掌握 ${formatCount(masteredCount)}`,
    `未学 ${formatCount(Math.max(0, book.wordCount - learnedCount))}`,
  ];

  return (
    <View className="flex-row items-center gap-4">
      <BookCover book={book} size="large" />
      <View className="flex-1 gap-1.5">
        <Typography
          role="heading"
          variant="display"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
        >
          {book.title}
        </Typography>
        <Typography variant="caption" color="muted">
          {`${formatCount(book.wordCount)} 词${isDownloaded ? ' · 已下载' : ''}`}
        </Typography>
        <LinearProgress label="词书进度" progress={learnedCount / Math.max(1, book.wordCount)} />
        <View className="flex-row flex-wrap gap-x-2.5">
          {counts.map((count) => (
            <Typography key={count} variant="caption" color="muted">
              {count}
            </Typography>
          ))}
        </View>
      </View>
    </View>
  );
}
