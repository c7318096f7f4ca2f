import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '../../components/Button';
import { Icon, type IconSource } from '../../components/Icon';
import { LinearProgress } from '../../components/LinearProgress';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import {
  listeningPaused,
  type ListeningSession,
  listeningStarted,
  wordSkipped,
} from '../../store/focus/audioSlice';
import { useAppDispatch } from '../../store/hooks';
import { PlayerOptions } from './PlayerOptions';

interface PlayerControlsProps {
  session: ListeningSession;
  canPlay: boolean;
}

export function PlayerControls({ session, canPlay }: PlayerControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = session.status === 'playing';
  const position = session.wordIndex + 1;

  return (
    <View className="gap-2 px-4 py-3">
      <LinearProgress label="播放进度" progress={position / session.words.length} />
      <View className="flex-row justify-between gap-3">
        <Typography variant="caption" color="muted" isTabular>
          {`${formatCount(position)} / ${formatCount(session.words.length)}`}
        </Typography>
        <Typography variant="caption" color="muted" className="shrink">
          {isPlaying && '锁屏后也会继续播放'}
          {session.status === 'paused' && '已暂停'}
        </Typography>
      </View>
      <View className="flex-row items-center justify-center gap-8 pb-3">
        <SkipButton icon={SkipBack} label="上一个" onPress={() => dispatch(wordSkipped(-1))} />
        <Touchable
          aria-label={isPlaying ? '暂停' : '播放'}
          disabled={!canPlay}
          onPress={() => dispatch(isPlaying ? listeningPaused() : listeningStarted())}
          className={`size-[72px] items-center justify-center rounded-full ${canPlay ? 'bg-primary' : 'bg-fill'}`}
        >
          <Icon
            source={isPlaying ? Pause : Play}
            size={30}
            color={canPlay ? 'on-primary' : 'outline'}
            isFilled
          />
        </Touchable>
        <SkipButton icon={SkipForward} label="下一个" onPress={() => dispatch(wordSkipped(1))} />
      </View>
      <PlayerOptions />
    </View>
  );
}

function SkipButton({ icon, label, onPress }: ButtonAction & { icon: IconSource }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className="size-14 items-center justify-center">
      <Icon source={icon} size={28} isFilled />
    </Touchable>
  );
}
