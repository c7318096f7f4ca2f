import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { JapaneseText } from '../../components/JapaneseText';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  buildKanaRows,
  type KanaCell,
  type KanaGroup,
  type KanaScript,
} from '../../domain/kanaChart';
import { useSpeech } from '../common/useSpeech';

export function KanaGrid({
  group,
  script,
}: {
  group: KanaGroup;
  script: KanaScript;
}): ReactElement {
  const { speakText } = useSpeech();
  const rows = useMemo(() => buildKanaRows(group), [group]);
  const [selectedCell, setSelectedCell] = useState<KanaCell | null>(null);

  function speakCell(cell: KanaCell): void {
    setSelectedCell(cell);
    // A speech engine can read a lone hiragana は or へ as the particle wa or e.
    speakText(cell.katakana);
  }

  return (
    <View className="gap-1.5">
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cell !== null && (
                <KanaTile
                  cell={cell}
                  script={script}
                  isSelected={cell === selectedCell}
                  onPress={() => speakCell(cell)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface KanaTileProps {
  cell: KanaCell;
  script: KanaScript;
  isSelected: boolean;
  onPress: () => void;
}

function KanaTile({ cell, script, isSelected, onPress }: KanaTileProps): ReactElement {
  const captionColor = isSelected ? 'primary' : 'muted';
  const colorClasses = isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface';
  return (
    <Touchable
      aria-label={`${cell[script]} ${cell.romaji}`}
      accessibilityLanguage="ja-JP"
      onPress={onPress}
      fillsContainer
      containerClassName="grow"
      className={`min-h-[50px] flex-row flex-wrap content-center items-center justify-evenly rounded-button border ${colorClasses}`}
    >
      <JapaneseText
        variant="display"
        weight="regular"
        color={isSelected ? 'primary' : 'foreground'}
      >
        {cell[script]}
      </JapaneseText>
      <View className="min-w-5 items-center">
        <JapaneseText variant="micro" color={captionColor}>
          {script === 'hiragana' ? cell.katakana : cell.hiragana}
        </JapaneseText>
        <Typography variant="micro" color={captionColor}>
          {cell.romaji}
        </Typography>
      </View>
    </Touchable>
  );
}
