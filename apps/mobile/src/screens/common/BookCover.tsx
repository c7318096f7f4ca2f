import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordBook } from '../api/generated/types.gen';
import { CATEGORY_LABELS } from '../domain/bookCategories';
import { COVER_COLORS } from '../theme/tokens';
import { fitFontSize } from './fitFontSize';
import { Typography } from './Typography';

const JLPT_LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1'];

const SIZES = {
  regular: { width: 52, height: 68, spineWidth: 4, padding: 6, seriesSize: 10, levelSize: 17 },
  large: { width: 78, height: 102, spineWidth: 6, padding: 9, seriesSize: 15, levelSize: 26 },
};

/** JLPT levels take the colours in order; any other book keeps one that its id selects. */
function getCoverColor(book: WordBook): string | undefined {
  const levelIndex = JLPT_LEVELS.indexOf(book.level ?? '');
  const idSum = [...book.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_COLORS[levelIndex === -1 ? idSum % COVER_COLORS.length : levelIndex];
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
  const { width, height, spineWidth, padding, seriesSize, levelSize } = SIZES[size];
  const textWidth = width - spineWidth - 2 * padding;
  const series = book.series ?? CATEGORY_LABELS[book.category];
  const level = book.level ?? '词汇';
  return (
    <View
      aria-hidden
      className="flex-row overflow-hidden rounded-l rounded-r-input"
      style={{ width, height, backgroundColor: getCoverColor(book) }}
    >
      <View className="bg-[#0000002e]" style={{ width: spineWidth }} />
      <View className="flex-1 justify-between" style={{ padding }}>
        <CoverLine text={series} maxFontSize={seriesSize} width={textWidth} weight="regular" />
        <CoverLine text={level} maxFontSize={levelSize} width={textWidth} weight="bold" />
      </View>
    </View>
  );
}
