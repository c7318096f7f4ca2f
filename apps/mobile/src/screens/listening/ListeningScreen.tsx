import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { PracticeSource } from '../../domain/practicePool';
import { CurrentWord } from './CurrentWord';
import { ListeningNotice } from './ListeningNotice';
import { ListeningSummary } from './ListeningSummary';
import { PlayerControls } from './PlayerControls';
import { Playlist } from './Playlist';
import { useListeningSession } from './useListeningSession';

export function ListeningScreen({
  route,
}: StaticScreenProps<{ source: PracticeSource }>): ReactElement {
  const navigation = useNavigation();
  const { session, voices, canPlay } = useListeningSession(route.params.source);
  const [isPlaylistVisible, setIsPlaylistVisible] = useState(false);
  const word = session?.words[session.wordIndex];

  if (session?.status === 'finished') {
    return (
      <Screen>
        <TopBar title="随身听" onBack={navigation.goBack} />
        <ListeningSummary session={session} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar title="随身听" onBack={navigation.goBack}>
        <IconButton
          icon={ListMusic}
          label={isPlaylistVisible ? '收起播放列表' : '播放列表'}
          variant={isPlaylistVisible ? 'tinted' : 'plain'}
          onPress={() => setIsPlaylistVisible(!isPlaylistVisible)}
        />
      </TopBar>
      {session !== null && word !== undefined && (
        <>
          <View className="px-4">{voices !== null && <ListeningNotice voices={voices} />}</View>
          {isPlaylistVisible ? (
            <Playlist session={session} canPlay={canPlay} />
          ) : (
            <ScreenBody key={word.id}>
              <CurrentWord word={word} />
            </ScreenBody>
          )}
          <PlayerControls session={session} canPlay={canPlay} />
        </>
      )}
    </Screen>
  );
}
