import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';

import { LiveText } from '../../components/LiveText';
import { ScreenBody } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { VirtualList } from '../../components/VirtualList';
import { formatCount } from '../../domain/formatting';
import { searchEntries, type SearchEntry } from '../../domain/search';
import { selectSearchIndex } from '../../store/content/searchSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectCard } from '../../store/study/studySelectors';
import { WordLink } from '../common/WordLink';

export function SearchResults({ query }: { query: string }): ReactElement {
  const index = useAppSelector(selectSearchIndex);
  const results = useMemo(() => searchEntries(index, query), [index, query]);

  if (results.length === 0) {
    return (
      <ScreenBody>
        <EmptyResults query={query} indexedCount={index.length} />
      </ScreenBody>
    );
  }
  return (
    <VirtualList
      key={query}
      data={results}
      keyExtractor={({ words }) => words[0].id}
      renderItem={({ item }) => <ResultRow entry={item} />}
      ListHeaderComponent={
        <LiveText variant="caption" color="muted" className="pt-2">
          {`找到 ${formatCount(results.length)} 个`}
        </LiveText>
      }
    />
  );
}

/** Of a word in several books, shows the copy that the learner has studied. */
function ResultRow({ entry: { words } }: { entry: SearchEntry }): ReactElement {
  const studiedWord = useAppSelector((state) => words.find(({ id }) => selectCard(state, id)));
  return <WordLink word={studiedWord ?? words[0]} />;
}

interface EmptyResultsProps {
  query: string;
  indexedCount: number;
}

function EmptyResults({ query, indexedCount }: EmptyResultsProps): ReactElement {
  const navigation = useNavigation();
  if (indexedCount === 0) {
    const openLibrary = (): void =>
      navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    return (
      <StatusView
        icon={LibraryBig}
        title="还没有可以搜索的单词"
        message="打开一本词书，就能搜索里面的词"
        action={{ label: '去词库', onPress: openLibrary }}
      />
    );
  }
  if (query === '') {
    const title = `在 ${formatCount(indexedCount)} 个词中搜索`;
    return <StatusView icon={Search} title={title} message="用简体字也能找到，比如“图书馆”" />;
  }
  return (
    <StatusView
      action={{
        label: '添加到我的单词',
        onPress: () => navigation.navigate('CustomWordForm', { searchQuery: query }),
      }}
      icon={SearchX}
      title="没有找到这个词"
      message="只搜索已下载的词书和我的单词"
    />
  );
}
