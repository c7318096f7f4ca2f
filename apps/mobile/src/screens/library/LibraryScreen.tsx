import LibraryBig from 'lucide-react-native/icons/library-big';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import type { BookCategory } from '../../api/generated/types.gen';
import { ChipTabs } from '../../components/ChipTabs';
import { ListSkeleton } from '../../components/ListSkeleton';
import { RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { FailureView, StatusView } from '../../components/StatusView';
import { TabTopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { BOOK_CATEGORIES, CATEGORY_LABELS } from '../../domain/bookCategories';
import { selectBook, selectCatalog } from '../../store/content/contentSlice';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppSelector } from '../../store/hooks';
import { selectActiveBookId } from '../../store/settings/settingsSlice';
import { SearchButton } from '../common/SearchButton';
import { CustomWordsRow } from '../common/ShortcutRows';
import { BookRow } from './BookRow';

const CATEGORY_OPTIONS = BOOK_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function LibraryScreen(): ReactElement {
  const activeBook = useAppSelector((state) => selectBook(state, selectActiveBookId(state)));
  const [category, setCategory] = useState(activeBook?.category ?? 'jlpt');
  return (
    <Screen isTab>
      <TabTopBar title="词库">
        <SearchButton />
      </TabTopBar>
      <View className="px-4 pb-3.5 pt-1">
        <RowGroup>
          <CustomWordsRow />
        </RowGroup>
      </View>
      <ChipTabs options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      <BookList category={category} />
    </Screen>
  );
}

function BookList({ category }: { category: BookCategory }): ReactElement {
  const books = useAppSelector(selectCatalog)?.filter((book) => book.category === category);
  const { error, isFetching, refetch } = useCatalogQuery();

  if (books === undefined) {
    return (
      <ScreenBody>
        {error === null || isFetching ? (
          <ListSkeleton leading="cover" />
        ) : (
          <FailureView failure={toRequestFailure(error)} title="词库加载失败" onRetry={refetch} />
        )}
      </ScreenBody>
    );
  }
  if (books.length === 0) {
    return (
      <ScreenBody>
        <StatusView
          icon={LibraryBig}
          title="这个分类还没有词书"
          message="先看看其他分类吧"
          action={{ label: '刷新', onPress: refetch }}
        />
      </ScreenBody>
    );
  }
  return (
    <VirtualList
      key={category}
      data={books}
      keyExtractor={(book) => book.id}
      renderItem={({ item }) => <BookRow book={item} />}
    />
  );
}
