import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFailureMessage, toRequestFailure } from '../../api/errors';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { downloadBook } from '../../store/content/contentThunks';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppDispatch } from '../../store/hooks';
import { BookProgressCard } from './BookProgressCard';
import { LockedBookNotice } from './LockedBookNotice';
import { useBookState } from './useBookState';

/** The active book's progress, or the reason why the book cannot be studied. */
export function ActiveBookPanel({ bookId }: { bookId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const state = useBookState(bookId);

  switch (state.status) {
    case 'ready':
      return <BookProgressCard book={state.book} />;
    case 'downloading':
      return <PanelSkeleton />;
    case 'failed':
      return <DownloadNotice code={state.code} onRetry={() => dispatch(downloadBook(bookId))} />;
    case 'unlisted':
      return <UnlistedBookPanel />;
    case 'locked':
      return <LockedBookNotice book={state.book} />;
  }
}

/** The book was chosen on another device and the catalog is outdated, or it has been removed. */
function UnlistedBookPanel(): ReactElement {
  const navigation = useNavigation();
  const { error, isFetching, refetch } = useCatalogQuery();
  if (isFetching) {
    return <PanelSkeleton />;
  }
  if (error !== null) {
    return <DownloadNotice code={toRequestFailure(error).code} onRetry={refetch} />;
  }
  return (
    <Notice
      icon={BookX}
      title="当前词书已下架"
      message="学习记录会保留，换一本继续吧"
      action={{
        label: '选词书',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
      }}
    />
  );
}

function DownloadNotice({ code, onRetry }: { code: string; onRetry: () => void }): ReactElement {
  return (
    <Notice
      icon={CloudOff}
      title="当前词书还没下载"
      message={code === 'offline' ? '联网后即可下载' : getFailureMessage({ code })}
      action={{ label: '重试', onPress: onRetry }}
    />
  );
}

function PanelSkeleton(): ReactElement {
  return (
    <View className="rounded-card border border-border bg-surface px-4 py-1">
      <ListSkeleton leading="cover" rowCount={1} />
    </View>
  );
}
