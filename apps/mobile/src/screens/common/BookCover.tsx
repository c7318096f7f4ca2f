import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordBook } from '../../api/generated/types.gen';
import { fitFontSize } from '../../components/fitFontSize';
import { Typography } from '../../components/Typography';
import { CATEGORY_LABELS } from '../../domain/bookCategories';
import { selectCatalog } from '../../store/content/contentSlice';
import { useAppSelector } from '../../store/hooks';
import { COVER_COLORS } from '../../theme/tokens';

const SIZES = {
  regular: { width: 52, height: 68, spineWidth: 4, padding: 6, seriesSize: 10, levelSize: 17 },
  large: { width: 78, height: 102, spineWidth: 6, padding: 9, seriesSize: 15, levelSize: 26 },
};

/** The books of a category take the colours in order, so adjacent covers differ. */
function getCoverColor(book: WordBook, catalog: WordBook[]): string | undefined {
  const bookIndex = catalog
    .filter(({ category }) => category === book.category)
    .findIndex(({ id }) => id === book.id);
  return COVER_COLORS.at(bookIndex % COVER_COLORS.length);
}

interface CoverLineProps {
  text: string;
  maxFontSize: number;
  width: number;
  weight: 'regular' | 'bold';
}

function CoverLine({ text, maxFontSize, width, weight }: CoverLineProps): ReactElement {
  const fontSize = fitFontSize(text, width, { min: 8, max: maxFontSize });
  return (
    <Typography
      color="on-cover"
      weight={weight}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.3) }}
    >
      {text}
    </Typography>
  );
}

interface BookCoverProps {
  book: WordBook;
  size?: keyof typeof SIZES;
}

export function BookCover({ book, size = 'regular' }: BookCoverProps): ReactElement {
  const catalog = useAppSelector(selectCatalog) ?? [];
  const { width, height, spineWidth, padding, seriesSize, levelSize } = SIZES[size];
  const textWidth = width - spineWidth - 2 * padding;
  const series = book.series ?? CATEGORY_LABELS[book.category];
  const level = book.level ?? '词汇';
  return (
    <View
      aria-hidden
      className="flex-row overflow-hidden rounded-l rounded-r-input"
      style={{ width, height, backgroundColor: getCoverColor(book, catalog) }}
    >
      <View className="bg-[#0000002e]" style={{ width: spineWidth }} />
      <View className="flex-1 justify-between" style={{ padding }}>
        <CoverLine text={series} maxFontSize={seriesSize} width={textWidth} weight="regular" />
        <CoverLine text={level} maxFontSize={levelSize} width={textWidth} weight="bold" />
      </View>
    </View>
  );
}
