import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinearProgress } from '../../components/LinearProgress';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen, ScreenBody } from '../../components/Screen';
import { FailureView, StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { downloadBook } from '../../store/content/contentThunks';
import { useAppDispatch } from '../../store/hooks';
import { LockedView } from '../common/LockedView';
import { SearchButton } from '../common/SearchButton';
import { type BookState, useBookState } from '../common/useBookState';
import { BookHeader } from './BookHeader';
import { BookInfoButton } from './BookInfoButton';
import { DownloadedBook } from './DownloadedBook';

export function BookDetailScreen({ route }: StaticScreenProps<{ bookId: string }>): ReactElement {
  const navigation = useNavigation();
  const state = useBookState(route.params.bookId);
  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {state.status !== 'unlisted' && <BookInfoButton book={state.book} />}
        <SearchButton />
      </TopBar>
      <BookContent state={state} />
    </Screen>
  );
}

function BookContent({ state }: { state: BookState }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  if (state.status === 'unlisted') {
    const action = { label: '看看其他词书', onPress: navigation.goBack };
    return <StatusView icon={BookX} title="这本词书已下架" action={action} />;
  }
  if (state.status === 'ready') {
    return <DownloadedBook book={state.book} words={state.words} />;
  }
  return (
    <ScreenBody>
      <BookHeader book={state.book} isDownloaded={false} />
      {state.status === 'downloading' && <DownloadProgress progress={state.progress} />}
      {state.status === 'failed' && (
        <FailureView
          failure={state}
          title="词书下载失败"
          onRetry={() => dispatch(downloadBook(state.book.id))}
        />
      )}
      {state.status === 'locked' && (
        <LockedView title="这是会员词书" message="记录都会保留，开通后即可学习" />
      )}
    </ScreenBody>
  );
}

function DownloadProgress({ progress }: { progress: number }): ReactElement {
  return (
    <View className="gap-2">
      <View className="gap-2.5 rounded-card border border-border bg-surface p-4">
        <Typography variant="heading">{`正在下载 ${Math.round(progress * 100)}%`}</Typography>
        <LinearProgress label="下载进度" progress={progress} />
        <Typography variant="caption" color="muted">
          下载后，没有网络也能学习
        </Typography>
      </View>
      <ListSkeleton />
    </View>
  );
}
