import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { VirtualList } from '../../components/VirtualList';
import { WordRow } from '../../components/WordRow';
import {
  type ListeningSession,
  listeningStarted,
  wordSelected,
} from '../../store/focus/audioSlice';
import { useAppDispatch } from '../../store/hooks';

interface PlaylistProps {
  session: ListeningSession;
  canPlay: boolean;
}

export function Playlist({ session, canPlay }: PlaylistProps): ReactElement {
  const dispatch = useAppDispatch();
  const [initialIndex] = useState(session.wordIndex);
  const currentBadge = (
    <Badge
      label={session.status === 'playing' ? '播放中' : '已暂停'}
      tone="primary"
      icon={AudioLines}
    />
  );

  function playFromIndex(wordIndex: number): void {
    dispatch(wordSelected(wordIndex));
    if (canPlay) {
      dispatch(listeningStarted());
    }
  }

  return (
    <VirtualList
      data={session.words}
      initialScrollIndex={initialIndex}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <WordRow
          word={item}
          accessory={index === session.wordIndex && currentBadge}
          onPress={() => playFromIndex(index)}
        />
      )}
    />
  );
}
