import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFailureMessage, toRequestFailure } from '../../api/errors';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { downloadBook } from '../../store/content/contentThunks';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppDispatch } from '../../store/hooks';
import { useBookState } from './useBookState';
import { BookProgressCard } from './BookProgressCard';

/** The active book's progress, or the reason why the book cannot be studied. */
export function ActiveBookPanel({ bookId }: { bookId: string }): ReactElement {
  const navigation = useNavigation();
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
      return (
        <Notice
          icon={Lock}
          tone="warning"
          title="当前词书需要会员"
          message={`《${state.book.title}》的学习记录都还在，开通后就能接着学`}
          action={{ label: '开通', onPress: () => navigation.navigate('Paywall', {}) }}
        />
      );
  }
}

/** The book was chosen on another device and the catalog is outdated, or it has been removed. */
function UnlistedBookPanel(): ReactElement {
  const { error, isFetching, refetch } = useCatalogQuery();
  if (isFetching) {
    return <PanelSkeleton />;
  }
  if (error !== null) {
    return <DownloadNotice code={toRequestFailure(error).code} onRetry={refetch} />;
  }
  return <Notice icon={BookX} title="当前词书已下架" message="学习记录会保留，换一本继续吧" />;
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
