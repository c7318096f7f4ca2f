import Headphones from 'lucide-react-native/icons/headphones';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  MIN_WORD_COUNTS,
  type ModeStatus,
  type PracticeMode,
  type PracticeSource,
} from '../../domain/practicePool';
import { CHALLENGE_DURATION_MS, MATCHING_PAIR_COUNT } from '../../domain/practiceQuestions';
import { SECOND_MS } from '../../domain/time';
import { useAppSelector } from '../../store/hooks';
import { selectBestScore, selectModeStatuses } from '../../store/practice/practiceSelectors';

const MODE_LABELS: Record<PracticeMode, { title: string; icon: IconSource }> = {
  Listening: { title: '随身听', icon: Headphones },
  Matching: { title: '配对', icon: LayoutGrid },
  Spelling: { title: '拼写', icon: Keyboard },
  Challenge: { title: '限时挑战', icon: Zap },
};

function getCaption(mode: PracticeMode, status: ModeStatus, bestScore: number): string {
  const descriptions = {
    Listening: '锁屏也能继续播放',
    Matching: `每轮 ${MATCHING_PAIR_COUNT} 组`,
    Spelling: '看释义，写假名',
    Challenge: `${CHALLENGE_DURATION_MS / SECOND_MS} 秒 · ${bestScore > 0 ? `最高 ${bestScore} 分` : '四选一'}`,
  };
  switch (status) {
    case 'tooFewWords':
      return `需要 ${MIN_WORD_COUNTS[mode]} 个单词`;
    case 'noSpellableWord':
      return '句型不能拼写';
    default:
      return descriptions[mode];
  }
}

interface ModeGridProps {
  source: PracticeSource;
  onSelect: (mode: PracticeMode) => void;
}

/** The four modes. A mode that `source` cannot supply is disabled. */
export function ModeGrid({ source, onSelect }: ModeGridProps): ReactElement {
  const modeStatuses = useAppSelector((state) => selectModeStatuses(state, source));
  const bestScore = useAppSelector(selectBestScore);

  const cards = modeStatuses.map(({ mode, status }) => {
    const isAvailable = status === 'available';
    return (
      <Touchable
        key={mode}
        disabled={!isAvailable}
        onPress={() => onSelect(mode)}
        fillsContainer
        containerClassName="flex-1"
        className="gap-4 rounded-card border border-border bg-surface py-4 pl-4 pr-2"
      >
        <View className={isAvailable ? 'opacity-100' : 'opacity-50'}>
          <IconTile icon={MODE_LABELS[mode].icon} tone={isAvailable ? 'primary' : 'neutral'} />
        </View>
        <View className="gap-0.5">
          <Typography variant="heading" color={isAvailable ? 'foreground' : 'muted'}>
            {MODE_LABELS[mode].title}
          </Typography>
          <Typography variant="caption" color="muted">
            {getCaption(mode, status, bestScore)}
          </Typography>
        </View>
      </Touchable>
    );
  });

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">{cards.slice(0, 2)}</View>
      <View className="flex-row gap-3">{cards.slice(2)}</View>
    </View>
  );
}
